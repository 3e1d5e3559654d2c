import { Pressable } from 'react-native';

import { createStyles } from '../../theme/index.js';

const SPACE_ACTIVATED_ROLES = new Set(['checkbox', 'radio', 'switch', 'tab', 'menuitem']);

/** A Pressable that applies `activeStyle` (by default a grey fill) while pressed or hovered. */
export function Touchable({ role = 'button', isDisabled, style, activeStyle, ...pressableProps }) {
  const styles = useStyles();

  // React Native for Web activates only the button role with the space key.
  function activateOnSpace(event) {
    if (event.nativeEvent.key === ' ' && !isDisabled) {
      event.preventDefault();
      pressableProps.onPress(event);
    }
  }

  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      onKeyDown={SPACE_ACTIVATED_ROLES.has(role) ? activateOnSpace : undefined}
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
