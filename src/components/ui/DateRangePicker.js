import { differenceInCalendarDays } from 'date-fns';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from './Button.js';
import { ChoiceChips } from './ChoiceChips.js';
import { DateField } from './DateTimeFields.js';
import { InputButton } from './InputButton.js';
import { Sheet } from './Sheet.js';
import { toDateKey } from '../../utils/dates.js';
import { formatDateRange, formatShortDate } from '../../utils/format.js';

const getRangeKey = ({ from, to }) => [from, to].map((day) => day && toDateKey(day)).join();

function describeRange({ from, to }) {
  if (from && to) {
    return formatDateRange(from, to);
  }
  return from ? `From ${formatShortDate(from)}` : `Until ${formatShortDate(to)}`;
}

function validateRange({ from, to }, maxDayCount) {
  if (!from || !to) {
    return maxDayCount ? 'Choose both days' : undefined;
  }
  const dayCount = differenceInCalendarDays(to, from) + 1;
  if (dayCount < 1) {
    return 'The last day can’t be before the first';
  }
  return dayCount > maxDayCount ? `Choose at most ${maxDayCount} days` : undefined;
}

function DateRangeSheet({ label, value, presets, selectedPreset, maxDayCount, onApply, onClose }) {
  const [range, setRange] = useState(value);
  const error = validateRange(range, maxDayCount);
  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={
        <Button
          label="Apply"
          shouldGrowOnPhone
          isDisabled={Boolean(error)}
          onPress={() => onApply(range)}
        />
      }
    >
      <ChoiceChips
        label="Common ranges"
        options={presets.map((preset) => ({ value: preset.label, label: preset.label }))}
        value={selectedPreset?.label}
        onChange={(presetLabel) => onApply(presets.find((preset) => preset.label === presetLabel))}
      />
      <DateField
        label="First day"
        isClearable={!maxDayCount}
        value={range.from}
        onChange={(from) => setRange({ ...range, from })}
      />
      <DateField
        label="Last day"
        isClearable={!maxDayCount}
        value={range.to}
        error={error}
        onChange={(to) => setRange({ ...range, to })}
      />
    </Sheet>
  );
}

/**
 * A toolbar filter for an inclusive range of days; a null bound is open.
 * @param {object} props
 * @param {{from: Date|null, to: Date|null}} props.value
 * @param {{label: string, from: Date|null, to: Date|null}[]} props.presets Includes the unbounded
 *   range, if one is allowed.
 * @param {number} [props.maxDayCount] Requires both bounds, and limits the length of the range.
 */
export function DateRangePicker({ label, value, presets, maxDayCount, onChange, style }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedPreset = presets.find((preset) => getRangeKey(preset) === getRangeKey(value));

  function applyRange({ from, to }) {
    setIsOpen(false);
    onChange({ from, to });
  }

  return (
    <View style={style}>
      <InputButton
        label={label}
        text={selectedPreset?.label ?? describeRange(value)}
        isCompact
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateRangeSheet
          {...{ label, value, presets, selectedPreset, maxDayCount }}
          onApply={applyRange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
