import { Icon } from './Icon.js';
import { Spinner } from './Spinner.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { useIsWide } from './useIsWide.js';
import { createStyles } from '../../theme/index.js';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  plain: 'accent',
  danger: 'onAccent',
  dangerOutline: 'danger',
  floating: 'text',
};

/**
 * @param {object} props
 * @param {string} props.label
 * @param {keyof typeof LABEL_COLORS} [props.variant]
 * @param {'large'|'small'} [props.size] 52 or 44 points high. Phones default to large.
 * @param {string} [props.icon] A Feather icon name.
 * @param {boolean} [props.isLoading] Shows a spinner and ignores presses.
 * @param {boolean} [props.isDisabled]
 * @param {boolean} [props.shouldGrow] Fills the free width of a row.
 * @param {boolean} [props.shouldGrowOnPhone] The same, except in a wide window.
 */
export function Button({
  label,
  variant = 'primary',
  size,
  icon,
  isLoading = false,
  isDisabled = false,
  shouldGrow = false,
  shouldGrowOnPhone = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const isWide = useIsWide();
  const isLarge = size ? size === 'large' : !isWide && variant !== 'floating';
  const labelColor = isDisabled ? 'caption' : LABEL_COLORS[variant];
  const iconColor = variant === 'floating' ? 'accent' : labelColor;
  return (
    <Touchable
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        isLarge && styles.large,
        styles[variant],
        isDisabled && variant !== 'plain' && styles.disabled,
        (shouldGrow || (shouldGrowOnPhone && !isWide)) && styles.growing,
        style,
      ]}
      activeStyle={styles[`${variant}Active`]}
      {...touchableProps}
    >
      {isLoading && <Spinner aria-hidden size={16} color={iconColor} />}
      {icon && !isLoading && <Icon name={icon} size={isLarge ? 18 : 16} color={iconColor} />}
      <Text color={labelColor} align="center" style={isLarge ? styles.largeLabel : styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones, fonts, radius, shadows, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.touch,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  large: { minHeight: sizes.primaryAction },
  growing: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1, fontFamily: fonts.semibold, fontSize: 14 },
  largeLabel: { flexShrink: 1, fontFamily: fonts.semibold, fontSize: 16 },
  primary: { backgroundColor: colors.accent },
  primaryActive: { backgroundColor: colors.accentPressed },
  secondary: { backgroundColor: colors.card, borderColor: colors.inputBorder },
  plainActive: { backgroundColor: colors.accentSoft },
  danger: { backgroundColor: colors.danger },
  dangerActive: { backgroundColor: colors.dangerPressed },
  dangerOutline: { backgroundColor: colors.card, borderColor: colors.inputBorder },
  dangerOutlineActive: { backgroundColor: tones.danger.background },
  floating: {
    backgroundColor: colors.card,
    borderColor: colors.inputBorder,
    borderRadius: radius.round,
    boxShadow: shadows.floating,
  },
  disabled: { backgroundColor: colors.pressed, borderColor: colors.border },
}));
