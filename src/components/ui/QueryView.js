import { ErrorState } from './EmptyState.js';
import { SkeletonList } from './Skeleton.js';

/**
 * Renders `children(query.data)` whenever there is data, even stale; otherwise the offline, error
 * or loading state of the TanStack query.
 */
export function QueryView({ query, skeleton = <SkeletonList />, children = () => null }) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error?.code === 'network_error') {
    return (
      <ErrorState
        icon="wifi-off"
        tone="warning"
        title="You’re offline"
        message="This will load when you reconnect."
        onRetry={query.refetch}
      />
    );
  }
  if (query.isError) {
    // Only a response from the API (it has a status) carries a message written for users.
    const message = query.error?.status ? query.error.message : undefined;
    return <ErrorState message={message} onRetry={query.refetch} />;
  }
  return skeleton;
}
