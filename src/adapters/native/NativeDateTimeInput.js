import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { device } from './device.js';
import {
  Button,
  Icon,
  Sheet,
  Text,
  Touchable,
  useInputBoxStyles,
} from '../../components/ui/index.js';
import { createStyles, useTheme } from '../../theme/index.js';
import { formatShortDate, formatTime } from '../../utils/format.js';
import { mergeDateTime } from '../common/mergeDateTime.js';

const MODES = {
  date: { icon: 'calendar', placeholder: 'Choose a date', format: formatShortDate },
  time: { icon: 'clock', placeholder: 'Choose a time', format: formatTime },
};

/**
 * Android shows its own dialog; iOS has none, so its picker opens in a sheet.
 *
 * @param {import('../contract.js').DateTimeInputProps} props
 */
export function NativeDateTimeInput({
  mode,
  value,
  onChange,
  accessibilityLabel,
  minimumDate,
  maximumDate,
  hasError = false,
  isDisabled = false,
}) {
  const styles = useStyles();
  const boxStyles = useInputBoxStyles();
  const { colors } = useTheme();
  const [sheetSelection, setSheetSelection] = useState(null);
  const { icon, placeholder, format } = MODES[mode];
  const text = value ? format(value) : placeholder;
  const pickerProps = { mode, ...(mode === 'date' && { minimumDate, maximumDate }) };

  function confirmSelection(selection) {
    setSheetSelection(null);
    onChange(mergeDateTime(mode, value, selection));
  }

  function openPicker() {
    Keyboard.dismiss();
    const initialSelection = value ?? new Date();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...pickerProps,
        value: initialSelection,
        is24Hour: device.uses24HourClock(),
        onValueChange: (_event, selection) => confirmSelection(selection),
      });
    } else {
      setSheetSelection(initialSelection);
    }
  }

  return (
    <>
      <Touchable
        aria-label={accessibilityLabel}
        aria-valuetext={text}
        isDisabled={isDisabled}
        onPress={openPicker}
        style={[boxStyles.box, hasError && boxStyles.invalid, isDisabled && boxStyles.disabled]}
      >
        <Icon name={icon} size={17} />
        <Text variant="input" color={value ? 'text' : 'caption'} isTabular style={styles.text}>
          {text}
        </Text>
      </Touchable>
      {sheetSelection && (
        <Sheet
          isOpen
          title={accessibilityLabel}
          onClose={() => setSheetSelection(null)}
          footer={<Button label="Done" onPress={() => confirmSelection(sheetSelection)} />}
        >
          <DateTimePicker
            {...pickerProps}
            value={sheetSelection}
            display={mode === 'date' ? 'inline' : 'spinner'}
            accentColor={colors.accentText}
            onValueChange={(_event, selection) => setSheetSelection(selection)}
            style={styles.picker}
          />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStyles(() => ({
  text: { flex: 1 },
  picker: { alignSelf: 'center' },
}));
