import { SharingCard } from '../../../components/sharing/SharingCard.js';
import { ProgressBar, Stack, Text } from '../../../components/ui/index.js';
import { isOpenVisit } from '../../../domain/visitStatus.js';
import { createStyles } from '../../../theme/index.js';
import { formatCount } from '../../../utils/format.js';

/**
 * How many of today's visits are done, above the location sharing status. Cancelled and not
 * completed visits count on neither side.
 */
export function DayProgress({ visits }) {
  const styles = useStyles();
  const doneCount = visits.filter((visit) => visit.submission).length;
  const totalCount = doneCount + visits.filter(isOpenVisit).length;

  const progress = totalCount > 0 && (
    <Stack gap="sm" style={styles.progress}>
      <Text weight="semibold">{`${doneCount} of ${formatCount(totalCount, 'visit')} done`}</Text>
      <ProgressBar
        isSegmented
        label="Visits done"
        tone="success"
        value={doneCount}
        max={totalCount}
      />
    </Stack>
  );
  return <SharingCard isCompact header={progress} />;
}

const useStyles = createStyles(({ spacing }) => ({
  progress: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
}));
