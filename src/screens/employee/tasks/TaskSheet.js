import { addDays } from 'date-fns';
import { useForm } from 'react-hook-form';

import {
  ChoiceChips,
  DateField,
  FormField,
  FormTextField,
  showErrorToast,
  showToast,
  Stack,
} from '../../../components/ui/index.js';
import { TEXT_LIMITS, validateLength } from '../../../domain/limits.js';
import { useTaskActions } from '../../../hooks/tasks.js';
import { parseDateKey, toDateKey } from '../../../utils/dates.js';
import { pickChanges } from '../../../utils/objects.js';
import { trimToNull } from '../../../utils/text.js';
import { EditSheet } from '../EditSheet.js';

const DUE_DATE_SHORTCUTS = { Today: 0, Tomorrow: 1, 'In a week': 7 };
// A browser's date input reports the years 2, 20 and 202 while 2027 is being typed.
const DUE_DATE_RULES = { pattern: { value: /^2[01]\d\d-/, message: 'Check the year' } };

/** `value` is a `yyyy-MM-dd` string or null. */
function DueDateInput({ value, error, onChange }) {
  const options = Object.entries(DUE_DATE_SHORTCUTS).map(([label, dayCount]) => ({
    label,
    value: toDateKey(addDays(Date.now(), dayCount)),
  }));
  return (
    <Stack gap="sm">
      <DateField
        isClearable
        label="Due date"
        value={parseDateKey(value)}
        error={error}
        onChange={(date) => onChange(date && toDateKey(date))}
      />
      <ChoiceChips label="Due date shortcuts" options={options} value={value} onChange={onChange} />
    </Stack>
  );
}

export function TaskSheet({ task, onClose }) {
  const { createTask, updateTask, deleteTask } = useTaskActions();
  const form = useForm({
    defaultValues: { title: task.title, notes: task.notes ?? '', dueDate: task.dueDate },
  });

  async function saveTask({ title, notes, dueDate }) {
    const changes = pickChanges(task, { title: title.trim(), notes: trimToNull(notes), dueDate });
    if (Object.keys(changes).length > 0) {
      await updateTask(task, changes);
    }
  }

  async function deleteWithUndo() {
    await deleteTask(task);
    const onAction = () => createTask(task).catch(showErrorToast);
    showToast({ message: 'Task deleted', actionLabel: 'Undo', onAction });
  }

  return (
    <EditSheet
      title="Edit task"
      form={form}
      onSave={saveTask}
      onDelete={deleteWithUndo}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        rules={{ validate: (text) => validateLength(text, TEXT_LIMITS.taskTitle, 'Enter a title') }}
      />
      <FormTextField
        multiline
        control={form.control}
        name="notes"
        label="Notes"
        characterLimit={TEXT_LIMITS.taskNotes.max}
        rules={{ validate: (text) => validateLength(text, TEXT_LIMITS.taskNotes) }}
      />
      <FormField
        component={DueDateInput}
        control={form.control}
        name="dueDate"
        rules={DUE_DATE_RULES}
      />
    </EditSheet>
  );
}
