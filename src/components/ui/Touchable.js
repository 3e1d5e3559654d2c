import { Pressable } from 'react-native';

import { createStyles } from '../../theme/index.js';

/** A Pressable that applies `activeStyle` (by default a grey fill) while pressed or hovered. */
export function Touchable({ role = 'button', isDisabled, style, activeStyle, ...pressableProps }) {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({ pressed, hovered }) => [
        style,
        (pressed || hovered) && !isDisabled && (activeStyle ?? styles.active),
      ]}
      {...pressableProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  active: { backgroundColor: colors.pressed },
}));
