import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { Stack } from './Stack.js';
import { useIsWide } from './useIsWide.js';

/** Puts its children in equal columns on wide windows, and otherwise one below the other. */
export function Columns({ children }) {
  const isWide = useIsWide();
  return (
    <Stack gap={isWide ? 'xl' : 'md'} style={isWide && styles.row}>
      {Children.map(children, (child) => (
        <View style={isWide && styles.column}>{child}</View>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  column: { flex: 1 },
});
