import { View } from 'react-native';

import { createStyles } from '../../theme/index.js';
import { Icon, Text, Touchable } from '../ui/index.js';

/** Large single-choice buttons, in a row or a column. Pressing the chosen one clears it. */
export function OptionInput({ label, options, value, onChange, isRow = false }) {
  const styles = useStyles();

  function renderOption(option) {
    const isSelected = option.value === value;
    const color = isSelected ? 'accent' : 'text';
    return (
      <Touchable
        key={option.label}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(isSelected ? null : option.value)}
        style={[styles.option, isRow && styles.rowOption, isSelected && styles.selected]}
        activeStyle={isSelected ? styles.selected : undefined}
      >
        {isSelected && <Icon name="check" size={18} color="accent" />}
        {!isSelected && !isRow && <Icon name="circle" size={18} />}
        <Text weight={isRow ? 'semibold' : 'medium'} color={color} style={styles.label}>
          {option.label}
        </Text>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, isRow && styles.row]}>
      {options.map(renderOption)}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  group: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  rowOption: { flex: 1, justifyContent: 'center', minHeight: sizes.primaryAction },
  selected: { borderColor: colors.accentText, backgroundColor: colors.accentSoft },
  label: { flexShrink: 1 },
}));
