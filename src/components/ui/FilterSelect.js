import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useInputBoxStyles } from './Field.js';
import { Icon } from './Icon.js';
import { SelectField } from './SelectField.js';
import { Text } from './Text.js';
import { createStyles } from '../../theme/index.js';

/** The system's dropdown, invisible, above a box that shows its value in the app's style. */
function SystemDropdown({ label, options, value, onChange, style }) {
  const styles = useStyles();
  const boxStyles = useInputBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  const selectedIndex = options.findIndex((option) => option.value === value);
  return (
    <View style={[boxStyles.box, boxStyles.compact, isFocused && boxStyles.focused, style]}>
      <Text
        aria-hidden
        variant="label"
        weight="semibold"
        color="text"
        numberOfLines={1}
        style={styles.text}
      >
        {options[selectedIndex]?.label}
      </Text>
      <Icon name="chevron-down" size={18} />
      <View style={styles.pickerLayer}>
        <Picker
          accessibilityLabel={label}
          mode="dropdown"
          selectedValue={String(selectedIndex)}
          onValueChange={(index) => onChange(options[index].value)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.picker}
        >
          {options.map((option, index) => (
            <Picker.Item key={option.label} label={option.label} value={String(index)} />
          ))}
        </Picker>
      </View>
    </View>
  );
}

/** A compact toolbar filter over `options` (`{value, label}`). `label` is its accessible name. */
export function FilterSelect(props) {
  // The iOS picker is an inline wheel, too tall for a toolbar.
  return Platform.OS === 'ios' ? (
    <SelectField isLabelHidden isCompact {...props} />
  ) : (
    <SystemDropdown {...props} />
  );
}

const useStyles = createStyles(({ typography }) => ({
  text: { flexGrow: 1, flexShrink: 1 },
  pickerLayer: { ...StyleSheet.absoluteFill, overflow: 'hidden', opacity: 0 },
  picker: { flex: 1, fontFamily: typography.input.fontFamily, fontSize: typography.input.fontSize },
}));
