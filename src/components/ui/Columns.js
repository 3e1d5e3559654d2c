import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePageContext } from './PageContext.js';
import { Stack } from './Stack.js';
import { useIsWide } from './useIsWide.js';

/** Returns whether the page is wide enough for columns, which a side panel never is. */
export function useHasColumns() {
  const { isPanel } = usePageContext();
  return useIsWide() && !isPanel;
}

/** Puts its children in equal columns where they fit, and otherwise one below the other. */
export function Columns({ children }) {
  const hasColumns = useHasColumns();
  return (
    <Stack gap={hasColumns ? 'xl' : 'md'} style={hasColumns && styles.row}>
      {Children.map(children, (child) => (
        <View style={hasColumns && styles.column}>{child}</View>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  column: { flex: 1 },
});
