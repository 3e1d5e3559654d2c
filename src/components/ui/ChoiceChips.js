import { ScrollView, View } from 'react-native';

import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { createStyles } from '../../theme/index.js';
import { formatNumber } from '../../utils/format.js';

/**
 * @param {object} props
 * @param {string} props.label The accessible name of the group.
 * @param {{value: any, label: string, count?: number, accessibilityLabel?: string}[]} props.options
 * @param {any} props.value The selected value, or an array of values when `isMultiple`.
 * @param {boolean} [props.isScrollable] Scrolls in one line instead of wrapping.
 * @param {boolean} [props.isDense] Fits seven short options in one line of a phone.
 */
export function ChoiceChips({
  label,
  options,
  value,
  onChange,
  isMultiple,
  isScrollable,
  isDense,
  style,
}) {
  const styles = useStyles();

  function renderChip(option) {
    const isSelected = isMultiple ? value.includes(option.value) : value === option.value;
    const toggleValue = () =>
      isSelected ? value.filter((item) => item !== option.value) : [...value, option.value];
    return (
      <Touchable
        key={String(option.value)}
        role={isMultiple ? 'checkbox' : 'radio'}
        aria-checked={isSelected}
        aria-label={option.accessibilityLabel}
        onPress={() => onChange(isMultiple ? toggleValue() : option.value)}
        style={[styles.chip, isDense && styles.denseChip, isSelected && styles.selected]}
        activeStyle={isSelected ? styles.selected : undefined}
      >
        <Text variant="label" weight="semibold" color={isSelected ? 'accent' : 'text'}>
          {option.label}
          {option.count !== undefined && ` ${formatNumber(option.count)}`}
        </Text>
      </Touchable>
    );
  }

  const group = (
    <View
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, !isScrollable && styles.wrapping, isDense && styles.denseGroup, style]}
    >
      {options.map(renderChip)}
    </View>
  );
  if (!isScrollable) {
    return group;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {group}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  group: { flexDirection: 'row', gap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  denseGroup: { gap: 2 },
  denseChip: { paddingHorizontal: spacing.sm },
  selected: { borderColor: colors.accentText, backgroundColor: colors.accentSoft },
}));
