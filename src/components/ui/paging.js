import { StyleSheet } from 'react-native';

import { Button } from './Button.js';
import { Spinner } from './Spinner.js';

function PagingFooter({ query }) {
  return query.isFetchNextPageError && !query.isFetching ? (
    <Button label="Load more" variant="plain" size="small" onPress={() => query.fetchNextPage()} />
  ) : (
    <Spinner label="Loading more" style={styles.spinner} />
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
