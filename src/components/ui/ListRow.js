import { View } from 'react-native';

import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { useFontScale } from './useIsWide.js';
import { createStyles } from '../../theme/index.js';

// `trailing` moves under the texts when it would leave them less than this width.
const MIN_TEXT_WIDTH = 124;
// With enlarged text only an icon or a checkbox stays beside them.
const ENLARGED_TEXT_WIDTH = '72%';

/**
 * @param {object} props
 * @param {import('react').ReactNode} props.title
 * @param {import('react').ReactNode} [props.subtitle]
 * @param {string} [props.icon] A leading Feather icon.
 * @param {import('react').ReactNode} [props.leading] Non-interactive, such as an avatar.
 * @param {import('react').ReactNode} [props.trailing] Non-interactive, such as a status chip.
 * @param {import('react').ReactNode} [props.leadingAction] A control outside the pressable area.
 * @param {import('react').ReactNode} [props.action] A trailing control outside the pressable area.
 * @param {boolean} [props.hasChevron] Defaults to true for a pressable row with nothing trailing.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  leadingAction,
  action,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !action,
  isSelected = false,
  titleColor,
  subtitleColor,
  numberOfLines = 2,
  children,
  style,
  ...bodyProps
}) {
  const styles = useStyles();
  const isEnlarged = useFontScale() >= 1.5;
  const flexBasis = isEnlarged ? ENLARGED_TEXT_WIDTH : MIN_TEXT_WIDTH;
  const lineCount = isEnlarged ? 2 * numberOfLines : numberOfLines;
  const Body = onPress ? Touchable : View;
  return (
    <View style={[styles.row, isSelected && styles.selected, style]}>
      {leadingAction && <View style={styles.leadingAction}>{leadingAction}</View>}
      <Body
        style={[styles.body, leadingAction && styles.bodyAfterAction]}
        {...(onPress && { onPress })}
        {...bodyProps}
      >
        {icon && <Icon name={icon} size={18} color={titleColor} />}
        {leading}
        <View style={styles.content}>
          <View style={[styles.texts, { flexBasis }]}>
            <Text variant="bodyStrong" color={titleColor} numberOfLines={lineCount}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="secondary" color={subtitleColor} numberOfLines={lineCount}>
                {subtitle}
              </Text>
            )}
            {children}
          </View>
          {trailing}
        </View>
        {hasChevron && <Icon name="chevron-right" size={18} />}
      </Body>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  selected: { backgroundColor: colors.accentSoft },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.primaryAction,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    outlineOffset: -2,
  },
  bodyAfterAction: { paddingLeft: spacing.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  leadingAction: { paddingLeft: 6 },
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: spacing.md },
}));
