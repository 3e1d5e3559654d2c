import { Inline, StatusDot, Text } from '../../../components/ui/index.js';
import { useIsOnline } from '../../../context/SyncContext.js';

export function LiveIndicator({ query, isWorkingTime }) {
  const isOnline = useIsOnline();
  if (!isOnline || query.isError) {
    return null;
  }
  return (
    <Inline>
      <StatusDot tone={isWorkingTime ? 'success' : 'neutral'} />
      <Text variant="label">{isWorkingTime ? 'Live' : 'Outside working hours'}</Text>
    </Inline>
  );
}
