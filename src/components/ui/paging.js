import { StyleSheet } from 'react-native';

import { Button } from './Button.js';
import { Spinner } from './Spinner.js';

function PagingFooter({ query }) {
  // A spinner that idled below the last row would animate, and use the CPU, indefinitely.
  if (query.isFetchingNextPage) {
    return <Spinner label="Loading more" style={styles.spinner} />;
  }
  return (
    <Button label="Load more" variant="plain" size="small" onPress={() => query.fetchNextPage()} />
  );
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
