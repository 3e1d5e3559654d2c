import { StyleSheet, View } from 'react-native';

import { createStyles } from '../../theme/index.js';
import { mapValues } from '../../utils/objects.js';

/** A column of children separated by the spacing token `gap`. */
export function Stack({ gap = 'md', style, ...viewProps }) {
  const gapStyle = useGapStyles()[gap];
  return <View style={[gapStyle, style]} {...viewProps} />;
}

/** A vertically centred row of children separated by the spacing token `gap`. */
export function Inline({ gap = 'sm', shouldWrap = false, style, ...viewProps }) {
  const gapStyle = useGapStyles()[gap];
  return (
    <View style={[gapStyle, styles.row, shouldWrap && styles.wrapping, style]} {...viewProps} />
  );
}

const useGapStyles = createStyles(({ spacing }) => mapValues(spacing, (gap) => ({ gap })));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
