import { View } from 'react-native';

import { Text } from './Text.js';
import { createStyles, useTheme } from '../../theme/index.js';
import { formatInitials } from '../../utils/format.js';

function hashName(name) {
  return [...name].reduce((hash, character) => (hash * 37 + character.codePointAt(0)) % 9973, 0);
}

/** Decorative initials on a colour derived from `name`; grey when `isMuted`. */
export function Avatar({ name, size = 36, isMuted = false }) {
  const styles = useStyles();
  const { avatarColors, tones } = useTheme();
  const color = isMuted ? tones.neutral : avatarColors[hashName(name) % avatarColors.length];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: color.background }]}
    >
      <Text
        weight="semibold"
        color={color.text}
        allowFontScaling={false}
        style={{ fontSize: Math.round(size * 0.37) }}
      >
        {formatInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ radius }) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
}));
