import { useForm } from 'react-hook-form';

import { isAnswered } from '../../domain/checklistAnswers.js';
import { TEXT_LIMITS, validateLength } from '../../domain/limits.js';
import { INCOMPLETE_REASONS } from '../../domain/visitStatus.js';
import { useChecklistDraft } from '../../hooks/visits/checklistDraft.js';
import { useVisitSteps } from '../../hooks/visits/visitSteps.js';
import { PhotoInput } from '../photos/PhotoInput.js';
import {
  Banner,
  Button,
  ChoiceChips,
  createSubmitHandler,
  Field,
  FormField,
  FormTextField,
  Sheet,
  Stack,
} from '../ui/index.js';

const REASON_OPTIONS = Object.entries(INCOMPLETE_REASONS).map(([value, label]) => ({
  value,
  label,
}));

function ReasonField({ error, ...chipProps }) {
  return (
    <Field label="Reason" error={error}>
      <ChoiceChips label="Reason" options={REASON_OPTIONS} {...chipProps} />
    </Field>
  );
}

function PhotoField({ value, onChange }) {
  return (
    <Field label="Photo (optional)">
      <PhotoInput
        title="What stopped the visit"
        photoKeys={value}
        maxCount={1}
        onChange={onChange}
      />
    </Field>
  );
}

/** Reports that the visit cannot be completed. The form keeps its content while it is closed. */
export function IncompleteReportSheet({ visit, subtitle, isOpen, onClose }) {
  const { reportIncompleteVisit } = useVisitSteps();
  const { answers, discardDraft } = useChecklistDraft(visit.id);
  const form = useForm({ defaultValues: { reason: null, note: '', photoKeys: [] } });
  const { control, formState } = form;

  const sendReport = createSubmitHandler(form, async ({ reason, note, photoKeys }) => {
    await reportIncompleteVisit(visit, { reason, note, photoKey: photoKeys[0] ?? null });
    await discardDraft();
    onClose();
  });

  return (
    <Sheet
      isOpen={isOpen}
      title="Can’t complete this visit"
      subtitle={subtitle}
      onClose={onClose}
      footer={
        <>
          <Button shouldGrowOnPhone label="Cancel" variant="secondary" onPress={onClose} />
          <Button
            shouldGrowOnPhone
            label="Send report"
            isLoading={formState.isSubmitting}
            onPress={sendReport}
          />
        </>
      }
    >
      <Stack gap="lg">
        {Object.values(answers).some(isAnswered) && (
          <Banner tone="warning" message="Sending this deletes your checklist answers so far." />
        )}
        <FormField
          component={ReasonField}
          control={control}
          name="reason"
          rules={{ required: 'Choose a reason' }}
        />
        <FormTextField
          multiline
          control={control}
          name="note"
          label="Note (optional)"
          characterLimit={TEXT_LIMITS.incompleteNote.max}
          rules={{ validate: (note) => validateLength(note, TEXT_LIMITS.incompleteNote) }}
        />
        <FormField component={PhotoField} control={control} name="photoKeys" />
        {formState.errors.root && <Banner tone="danger" message={formState.errors.root.message} />}
      </Stack>
    </Sheet>
  );
}
