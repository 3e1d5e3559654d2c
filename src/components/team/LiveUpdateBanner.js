import { useIsOnline } from '../../context/SyncContext.js';
import { createStyles } from '../../theme/index.js';
import { formatTime } from '../../utils/format.js';
import { Banner } from '../ui/index.js';

/** Says that the positions are out of date, if they are. Takes the result of `useLiveLocations`. */
export function LiveUpdateBanner({ query, updatedAt }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  if (!query.data || (isOnline && !query.isError)) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="wifi-off"
      title={`Offline – last update ${formatTime(updatedAt)}`}
      actionLabel={isOnline ? 'Retry' : undefined}
      onAction={() => query.refetch()}
      style={styles.banner}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
}));
