import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from '../../domain/signature.js';
import { useTheme } from '../../theme/index.js';

/** Draws a signature's SVG path at the width of its container. */
export function SignatureImage({ path, label, style }) {
  const { colors } = useTheme();

  return (
    <View accessible role="img" aria-label={label} style={[styles.frame, style]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`}>
        <Path
          d={path}
          fill="none"
          stroke={colors.text}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // Touches reach the parent, so that their coordinates are relative to it.
  frame: { width: '100%', aspectRatio: SIGNATURE_WIDTH / SIGNATURE_HEIGHT, pointerEvents: 'none' },
});
