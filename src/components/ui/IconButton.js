import { Icon } from './Icon.js';
import { Spinner } from './Spinner.js';
import { Touchable } from './Touchable.js';
import { createStyles } from '../../theme/index.js';

/**
 * @param {object} props
 * @param {string} props.icon
 * @param {string} props.label The accessible name.
 * @param {'plain'|'outlined'|'primary'} [props.variant]
 * @param {'large'|'small'} [props.size] 52 or 44 points square.
 * @param {boolean} [props.isLoading] Shows a spinner and ignores presses.
 */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  size = 'small',
  color = variant === 'primary' ? 'onAccent' : 'text',
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[styles.button, styles[size], styles[variant], isDisabled && styles.disabled, style]}
      activeStyle={styles[`${variant}Active`]}
      {...touchableProps}
    >
      {isLoading ? (
        <Spinner aria-hidden size={16} color={color} />
      ) : (
        <Icon name={icon} color={color} />
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, sizes }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  small: { width: sizes.touch, height: sizes.touch },
  large: { width: sizes.primaryAction, height: sizes.primaryAction },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.inputBorder },
  primary: { backgroundColor: colors.accent },
  primaryActive: { backgroundColor: colors.accentPressed },
  disabled: { opacity: 0.35 },
}));
