import { format, isValid, parseISO } from 'date-fns';
import { useState } from 'react';
import { View } from 'react-native';

import { Icon, useInputBoxStyles } from '../../components/ui/index.js';
import { useTheme } from '../../theme/index.js';
import { mergeDateTime } from '../common/mergeDateTime.js';
import './dateTimeInput.css';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

// Typing the year 2027 passes through 0002, 0020 and 0202, which must not be reported.
const EARLIEST_DATE = new Date(1970, 0, 1);
// The API refuses later years, and a queued task would learn that only when it is sent.
const LATEST_DATE = new Date(2199, 11, 31);

/** @param {import('../contract.js').DateTimeInputProps} props */
export function WebDateTimeInput({
  mode,
  value,
  onChange,
  accessibilityLabel,
  minimumDate,
  maximumDate,
  hasError = false,
  isDisabled = false,
}) {
  const boxStyles = useInputBoxStyles();
  const { colors, typography } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // Holds incomplete or out-of-range text, which React would otherwise replace while it is typed.
  const [invalidText, setInvalidText] = useState(null);
  const formatValue = (date) => (date ? format(date, VALUE_FORMATS[mode]) : '');

  function handleChange({ target }) {
    const selection = parseISO(mode === 'date' ? target.value : `1970-01-01T${target.value}`);
    const isComplete = target.value !== '' && target.validity.valid && isValid(selection);
    setInvalidText(isComplete ? null : target.value);
    if (isComplete) {
      onChange(mergeDateTime(mode, value, selection));
    }
  }

  function handleBlur() {
    setIsFocused(false);
    setInvalidText(null);
  }

  return (
    <View
      style={[
        boxStyles.box,
        isFocused && boxStyles.focused,
        hasError && boxStyles.invalid,
        isDisabled && boxStyles.disabled,
      ]}
    >
      <Icon name={mode === 'date' ? 'calendar' : 'clock'} size={17} />
      <input
        className="date-time-input"
        type={mode}
        aria-label={accessibilityLabel}
        aria-invalid={hasError}
        disabled={isDisabled}
        value={invalidText ?? formatValue(value)}
        {...(mode === 'date' && {
          min: formatValue(minimumDate ?? EARLIEST_DATE),
          max: formatValue(maximumDate ?? LATEST_DATE),
        })}
        onChange={handleChange}
        onClick={({ currentTarget }) => currentTarget.showPicker?.()}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={{
          color: value ? colors.text : colors.caption,
          fontFamily: typography.input.fontFamily,
          fontSize: typography.input.fontSize,
        }}
      />
    </View>
  );
}
