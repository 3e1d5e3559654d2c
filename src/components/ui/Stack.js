import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/index.js';

/** A column of children separated by the spacing token `gap`. */
export function Stack({ gap = 'md', style, ...viewProps }) {
  const { spacing } = useTheme();
  return <View style={[{ gap: spacing[gap] }, style]} {...viewProps} />;
}

/** A vertically centred row of children separated by the spacing token `gap`. */
export function Inline({ gap = 'sm', shouldWrap = false, style, ...viewProps }) {
  return (
    <Stack gap={gap} style={[styles.row, shouldWrap && styles.wrapping, style]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
