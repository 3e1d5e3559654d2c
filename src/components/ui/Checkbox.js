import { View } from 'react-native';

import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { createStyles } from '../../theme/index.js';

/** The box alone, for a row that is itself the control. `value` is a boolean or 'mixed'. */
export function CheckboxIndicator({ value, isRound = false }) {
  const styles = useStyles();
  const checkedStyle = isRound ? styles.roundChecked : styles.checked;
  return (
    <View style={[styles.box, isRound && styles.round, value && checkedStyle]}>
      {Boolean(value) && (
        <Icon name={value === 'mixed' ? 'minus' : 'check'} size={14} color="onAccent" />
      )}
    </View>
  );
}

/** `isRound` draws the green circle of a to-do item. */
export function Checkbox({ label, isLabelHidden, value, onChange, isRound, style }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value ?? false}
      onPress={() => onChange(value !== true)}
      style={[styles.control, isLabelHidden && styles.centered, style]}
      activeStyle={styles.active}
    >
      <CheckboxIndicator value={value} isRound={isRound} />
      {!isLabelHidden && <Text style={styles.label}>{label}</Text>}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones, radius, sizes }) => ({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    borderRadius: radius.control,
  },
  centered: { justifyContent: 'center' },
  active: { opacity: 0.75 },
  label: { flexShrink: 1 },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 20,
    height: 20,
    borderRadius: radius.small,
    borderWidth: 1.5,
    borderColor: tones.neutral.dot,
    backgroundColor: colors.card,
  },
  round: { width: 24, height: 24, borderRadius: radius.round },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  roundChecked: { borderColor: tones.success.dot, backgroundColor: tones.success.dot },
}));
