import { View } from 'react-native';

import { Icon } from './Icon.js';
import { createStyles, useTheme } from '../../theme/index.js';

/** An icon on a tinted circle. */
export function IconBadge({ icon, tone = 'neutral', size = 40 }) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const backgroundColor = tone === 'neutral' ? colors.divider : tones[tone].background;
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.45)} color={tone} />
    </View>
  );
}

const useStyles = createStyles(({ radius }) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
}));
