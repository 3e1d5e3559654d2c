import { max, startOfMinute, startOfToday, subMinutes } from 'date-fns';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { readLogFields } from './OfficeLogFields.js';
import { createSubmitHandler, showToast } from '../../../components/ui/index.js';
import { useOfficeLogActions, useOfficeLogDraft } from '../../../hooks/officeLogs.js';
import { ignoreError } from '../../../utils/async.js';

const DEFAULT_DURATION_MINUTES = 30;

function createFormValues({ title = '', description = '', start } = {}) {
  const defaultStart = max([startOfToday(), subMinutes(Date.now(), DEFAULT_DURATION_MINUTES)]);
  return {
    title,
    description,
    start: start ? new Date(start) : startOfMinute(defaultStart),
    end: null,
  };
}

/** The form of a new log. It is saved as a draft on every change, so leaving it loses nothing. */
export function useNewLogForm() {
  const { draft, saveDraft, removeDraft } = useOfficeLogDraft();
  const { createLog } = useOfficeLogActions();
  const form = useForm({ defaultValues: createFormValues(draft) });
  const { subscribe, reset, setError } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, values: { title, description, start } }) {
          // A reset has no `name`.
          if (name) {
            saveDraft((previous) => ({
              title,
              description,
              start: previous?.start && start.toISOString(),
            })).catch((error) => setError('root', { message: error.message }));
          }
        },
      }),
    [subscribe, saveDraft, setError],
  );

  async function clearForm() {
    reset(createFormValues());
    await removeDraft().catch(ignoreError);
  }

  const saveLog = createSubmitHandler(form, async (values) => {
    await createLog(readLogFields(values));
    await clearForm();
    showToast({ message: 'Log saved' });
  });

  return { form, runningSince: draft?.start, saveLog, clearForm };
}
