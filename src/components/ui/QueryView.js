import { Fragment } from 'react';

import { ErrorState } from './EmptyState.js';
import { SkeletonList } from './Skeleton.js';

function QueryError({ query: { error, refetch } }) {
  if (error?.code === 'network_error') {
    return (
      <ErrorState
        icon="wifi-off"
        tone="warning"
        title="You’re offline"
        message="This will load when you reconnect."
        onRetry={refetch}
      />
    );
  }
  // Only a response from the API (it has a status) carries a message written for users.
  return <ErrorState message={error?.status ? error.message : undefined} onRetry={refetch} />;
}

/**
 * Renders `children(query.data)` whenever there is data, even stale; otherwise the loading state
 * of the TanStack query, or its offline or error state inside `errorContainer`.
 */
export function QueryView({
  query,
  skeleton = <SkeletonList />,
  errorContainer: ErrorContainer = Fragment,
  children = () => null,
}) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isError || query.error) {
    return (
      <ErrorContainer>
        <QueryError query={query} />
      </ErrorContainer>
    );
  }
  return skeleton;
}
