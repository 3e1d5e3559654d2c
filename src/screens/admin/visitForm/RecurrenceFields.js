import { differenceInCalendarDays, format } from 'date-fns';

import { getEffectiveWeekdays } from './formValues.js';
import { WEEKDAY_OPTIONS } from '../../../components/planning/weekdayOptions.js';
import {
  ChoiceChips,
  DateField,
  Field,
  FormField,
  SegmentedControl,
  SelectField,
} from '../../../components/ui/index.js';

const FREQUENCY_OPTIONS = [
  { value: 'none', label: 'Once' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
];
const INTERVALS = [1, 2, 3, 4, 5, 6, 8, 12];

function listIntervalOptions({ frequency, interval }) {
  const unit = frequency === 'weekly' ? 'week' : 'month';
  return [...new Set([...INTERVALS, interval])].map((value) => ({
    value,
    label: value === 1 ? `Every ${unit}` : `Every ${value} ${unit}s`,
  }));
}

function validateEnd(endsOn, { start }) {
  return (
    !endsOn ||
    differenceInCalendarDays(endsOn, start) >= 0 ||
    'The end can’t be before the first visit'
  );
}

/** How the visit repeats. An existing series (`isSeries`) cannot become a single visit. */
export function RecurrenceFields({ control, values, isSeries }) {
  const isWeekly = values.frequency === 'weekly';
  return (
    <>
      <Field label="Repeat">
        <FormField
          component={SegmentedControl}
          control={control}
          name="frequency"
          label="Repeat"
          options={FREQUENCY_OPTIONS.slice(isSeries ? 1 : 0)}
        />
      </Field>
      {isWeekly && (
        <FormField
          component={ChoiceChips}
          control={control}
          name="weekdays"
          label="Weekdays"
          isMultiple
          isDense
          options={WEEKDAY_OPTIONS}
          value={getEffectiveWeekdays(values)}
        />
      )}
      {values.frequency !== 'none' && (
        <>
          <FormField
            component={SelectField}
            control={control}
            name="interval"
            label="How often"
            hint={!isWeekly && `On the ${format(values.start, 'do')} of the month.`}
            options={listIntervalOptions(values)}
          />
          <FormField
            component={DateField}
            control={control}
            name="endsOn"
            rules={{ validate: validateEnd }}
            label="Last day"
            hint="Optional. Visits appear in the agenda four weeks ahead."
            isClearable
          />
        </>
      )}
    </>
  );
}
