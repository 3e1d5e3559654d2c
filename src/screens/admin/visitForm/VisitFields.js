import { RecurrenceFields } from './RecurrenceFields.js';
import { SitesField } from './SitesField.js';
import { useAssigneeItems } from '../../../components/planning/pickerSources.js';
import { StartFields } from '../../../components/planning/StartFields.js';
import {
  FormField,
  FormTextField,
  SearchPicker,
  SegmentedControl,
  SelectField,
  Stack,
} from '../../../components/ui/index.js';
import { TEXT_LIMITS, validateLength } from '../../../domain/limits.js';
import { MAX_BULK_SIZE } from '../../../domain/planning.js';
import { formatDuration } from '../../../utils/format.js';

const DURATIONS_MINUTES = [10, 15, 20, 30, 45, 60, 90, 120, 180, 240, 360, 480];
const SCOPE_OPTIONS = [
  { value: 'visit', label: 'This visit' },
  { value: 'series', label: 'This and following' },
];

function listDurationOptions(currentMinutes) {
  return [...new Set([...DURATIONS_MINUTES, currentMinutes])]
    .sort((first, second) => first - second)
    .map((value) => ({ value, label: formatDuration(value) }));
}

/** The active templates, and the edited visit's own even if it has been archived. */
function listTemplateOptions(templates, visit) {
  const options = templates.map(({ id, name }) => ({ value: id, label: name }));
  const isMissing = visit && !templates.some(({ id }) => id === visit.templateId);
  return isMissing ? [{ value: visit.templateId, label: visit.templateName }, ...options] : options;
}

function validateSites(sites) {
  if (sites.length === 0) {
    return 'Choose a site';
  }
  return sites.length <= MAX_BULK_SIZE || `Choose at most ${MAX_BULK_SIZE} sites`;
}

/** `visit` is the edited visit, if any; `plannedVisits` are the times that `values` produce. */
export function VisitFields({ form, values, visit, plannedVisits, templates, isFollowUp }) {
  const { control, resetField } = form;
  const isSeriesScope = values.scope === 'series';
  // Once a visit has started, only its notes can change.
  const isDisabled = visit?.status === 'in_progress';
  return (
    <Stack gap="lg">
      {visit?.series && !isDisabled && (
        <FormField
          component={SegmentedControl}
          control={control}
          name="scope"
          // A series cannot change its site.
          rules={{ onChange: () => resetField('sites') }}
          label="Apply changes to"
          options={SCOPE_OPTIONS}
        />
      )}
      <FormField
        component={SitesField}
        control={control}
        name="sites"
        rules={{ validate: validateSites }}
        visits={plannedVisits}
        isMultiple={!visit && !isFollowUp}
        isDisabled={isDisabled || isSeriesScope}
      />
      <FormField
        component={SearchPicker}
        control={control}
        name="assignee"
        rules={{ required: 'Choose a person' }}
        label="Person"
        placeholder="Search people"
        emptyMessage="Invite an employee first."
        useItems={useAssigneeItems}
        hasAvatars
        isDisabled={isDisabled}
      />
      <FormField component={StartFields} control={control} name="start" isDisabled={isDisabled} />
      <FormField
        component={SelectField}
        control={control}
        name="durationMinutes"
        label={values.sites.length > 1 ? 'Duration at each site' : 'Duration'}
        options={listDurationOptions(values.durationMinutes)}
        isDisabled={isDisabled}
      />
      <FormField
        component={SelectField}
        control={control}
        name="templateId"
        rules={{ required: 'Choose a checklist' }}
        label="Checklist"
        options={listTemplateOptions(templates, visit)}
        isDisabled={isDisabled}
      />
      {(visit ? isSeriesScope : !isFollowUp) && (
        <RecurrenceFields control={control} values={values} isSeries={isSeriesScope} />
      )}
      <FormTextField
        control={control}
        name="notes"
        rules={{ validate: (text) => validateLength(text, TEXT_LIMITS.visitNotes) }}
        label="Notes"
        hint="Optional. The employee sees them with the visit."
        multiline
      />
    </Stack>
  );
}
