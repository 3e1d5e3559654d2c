import { StyleSheet } from 'react-native';

import { Button } from './Button.js';
import { Spinner } from './Spinner.js';

/** Loads the next page of an infinite `query`. */
export function LoadMoreButton({ label = 'Load more', query }) {
  return (
    <Button
      label={label}
      variant="plain"
      size="small"
      isLoading={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage()}
    />
  );
}

function PagingFooter({ query }) {
  // A spinner that idled below the last row would animate, and use the CPU, indefinitely.
  if (query.isFetchingNextPage) {
    return <Spinner label="Loading more" style={styles.spinner} />;
  }
  return <LoadMoreButton query={query} />;
}

/** Returns the FlatList props that load the next page of an infinite `query` near the end. */
export function createPagingProps(query) {
  if (!query?.hasNextPage) {
    return {};
  }
  return {
    onEndReached: () => query.fetchNextPage({ cancelRefetch: false }),
    onEndReachedThreshold: 2,
    ListFooterComponent: <PagingFooter query={query} />,
  };
}

const styles = StyleSheet.create({ spinner: { padding: 16 } });
