import { format, parse } from 'date-fns';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { SettingsSection } from './SettingsSection.js';
import { WEEKDAY_OPTIONS } from '../../../components/planning/weekdayOptions.js';
import {
  ChoiceChips,
  Field,
  FormField,
  FormTextField,
  Inline,
  SearchPicker,
  Text,
  TimeField,
  useFontScale,
  useIsWide,
} from '../../../components/ui/index.js';
import { TEXT_LIMITS, validateLength } from '../../../domain/limits.js';
import { describeOvernightHours, validateRetentionDays } from '../../../domain/organizationForm.js';
import { useTimeZones } from '../../../hooks/organization.js';
import { matchesSearch } from '../../../utils/search.js';

const MIN_TIME_WIDTH = 130;
const WALL_TIME_PATTERN = 'HH:mm';
// A day without a daylight-saving change, on which every wall time exists.
const REFERENCE_DAY = new Date(2001, 0, 15);

const createZoneItem = (id) => ({ id, name: id.replace(/_/g, ' ').replace(/\//g, ' / ') });

function useZoneItems(search) {
  const query = useTimeZones();
  const items = (query.data?.items ?? []).map(createZoneItem);
  return { query, items: items.filter(({ id, name }) => matchesSearch(search, id, name)) };
}

function TimeZoneField({ value, onChange, error }) {
  return (
    <SearchPicker
      label="Time zone"
      hint="Used for working hours, recurring visits, missed visits and reports."
      useItems={useZoneItems}
      value={createZoneItem(value)}
      error={error}
      onChange={(item) => onChange(item.id)}
    />
  );
}

function WorkingDaysField({ error, ...chipProps }) {
  return (
    <Field label="Working days" error={error}>
      <ChoiceChips
        isMultiple
        isDense={!useIsWide()}
        label="Working days"
        options={WEEKDAY_OPTIONS}
        {...chipProps}
      />
    </Field>
  );
}

function WallTimeField({ value, onChange, ...fieldProps }) {
  return (
    <TimeField
      value={value ? parse(value, WALL_TIME_PATTERN, REFERENCE_DAY) : null}
      onChange={(date) => onChange(date ? format(date, WALL_TIME_PATTERN) : '')}
      {...fieldProps}
    />
  );
}

export function SettingsFields({ control, onSubmit }) {
  const [workStart, workEnd] = useWatch({ control, name: ['workStart', 'workEnd'] });
  const fontScale = useFontScale();
  const timeProps = {
    component: WallTimeField,
    control,
    rules: { required: 'Choose a time' },
    style: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TIME_WIDTH * fontScale },
  };

  return (
    <>
      <SettingsSection
        title="Organization"
        description="Its name appears in invitations and on visit reports."
      >
        <FormTextField
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
          rules={{
            validate: (name) => validateLength(name, TEXT_LIMITS.organizationName, 'Enter a name'),
          }}
          onSubmitEditing={onSubmit}
        />
        <FormField component={TimeZoneField} control={control} name="timeZone" />
      </SettingsSection>
      <SettingsSection
        title="Working hours"
        description="When your team shares its location. Planning a visit at another time shows a warning."
      >
        <FormField
          component={WorkingDaysField}
          control={control}
          name="workingDays"
          rules={{ required: 'Choose at least one day' }}
        />
        <Inline gap="md" shouldWrap style={styles.times}>
          <FormField {...timeProps} name="workStart" label="Start" />
          <FormField {...timeProps} name="workEnd" label="End" />
        </Inline>
        <Text variant="secondary">
          Nobody’s location is recorded outside these hours.{' '}
          {describeOvernightHours(workStart, workEnd)}
        </Text>
      </SettingsSection>
      <SettingsSection
        title="Location history"
        description="How far back Activity can show where someone travelled."
      >
        <FormTextField
          control={control}
          name="pingRetentionDays"
          label="Keep travel paths for"
          suffix="days"
          hint="Older positions are deleted. Daily distances stay."
          inputMode="numeric"
          rules={{ validate: validateRetentionDays }}
          onSubmitEditing={onSubmit}
        />
      </SettingsSection>
    </>
  );
}

const styles = StyleSheet.create({ times: { alignItems: 'flex-start' } });
