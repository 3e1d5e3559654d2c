import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme/index.js';

export function Logo({ size = 56 }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 56 56">
        <Rect width={56} height={56} rx={14} fill={colors.accent} />
        <Path
          d="M28 11a14 14 0 0 0-14 14c0 10 14 21 14 21s14-11 14-21a14 14 0 0 0-14-14z"
          fill={colors.onAccent}
        />
        <Path
          d="m22 25 4.5 4.5 8-8.5"
          fill="none"
          stroke={colors.accent}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
