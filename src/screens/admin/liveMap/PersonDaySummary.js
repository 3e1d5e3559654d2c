import { Banner, Divider, ListRow, NumberStrip, Text } from '../../../components/ui/index.js';
import { isOpenVisit } from '../../../domain/visitStatus.js';
import { createStyles } from '../../../theme/index.js';
import { formatCount, formatKilometers, formatTime } from '../../../utils/format.js';

function formatProgress(visits) {
  const countedVisits = visits.filter(({ status }) => status !== 'cancelled');
  const completedCount = visits.filter(({ status }) => status === 'completed').length;
  return `${completedCount} of ${countedVisits.length}`;
}

/** The figures of `usePersonDay`. */
export function PersonDaySummary({ day, onOpenActivity }) {
  const styles = useStyles();
  const { path, visits, hasFailed, refetch } = day;
  const nextVisit = visits?.find((visit) => visit.status === 'planned' && isOpenVisit(visit));

  return (
    <>
      <Divider />
      {hasFailed && (
        <Banner
          tone="warning"
          message="Today’s path and visits didn’t load."
          actionLabel="Retry"
          onAction={refetch}
          style={styles.banner}
        />
      )}
      <NumberStrip
        hasCard={false}
        style={styles.numbers}
        items={[
          { label: 'Visits', value: visits && formatProgress(visits) },
          { label: 'Today', value: formatKilometers(path?.distanceM) },
          { label: 'Next visit', value: formatTime(nextVisit?.scheduledStart) },
        ]}
      />
      <Divider />
      <ListRow
        icon="activity"
        title="Open activity"
        trailing={path && <Text variant="secondary">{formatCount(path.stops.length, 'stop')}</Text>}
        hasChevron
        onPress={onOpenActivity}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  banner: { margin: spacing.md, marginBottom: 0 },
  numbers: { paddingVertical: spacing.md },
}));
