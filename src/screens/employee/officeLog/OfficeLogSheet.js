import { useForm } from 'react-hook-form';

import { showErrorToast, showToast } from '../../../components/ui/index.js';
import { useOfficeLogActions } from '../../../hooks/officeLogs.js';
import { pickChanges } from '../../../utils/objects.js';
import { EditSheet } from '../EditSheet.js';
import { OfficeLogFields, readLogFields } from './OfficeLogFields.js';

/** Edits or deletes one of today's logs. */
export function OfficeLogSheet({ log, onClose }) {
  const { createLog, updateLog, deleteLog } = useOfficeLogActions();
  const defaultValues = {
    title: log.title,
    description: log.description ?? '',
    start: new Date(log.start),
    end: new Date(log.end),
  };
  const form = useForm({ defaultValues });
  const originalFields = readLogFields(defaultValues);

  async function saveLog(values) {
    const fields = readLogFields(values);
    const changes = pickChanges(originalFields, fields);
    // The two times travel together: merged with another device's edit, one could pass the other.
    const period = (changes.start || changes.end) && { start: fields.start, end: fields.end };
    if (Object.keys(changes).length > 0) {
      await updateLog(log, { ...changes, ...period });
    }
  }

  async function deleteWithUndo() {
    await deleteLog(log);
    const onAction = () => createLog(originalFields).catch(showErrorToast);
    showToast({ message: 'Log deleted', actionLabel: 'Undo', onAction });
  }

  return (
    <EditSheet
      title="Edit log"
      form={form}
      onSave={saveLog}
      onDelete={deleteWithUndo}
      onClose={onClose}
    >
      <OfficeLogFields control={form.control} logId={log.id} />
    </EditSheet>
  );
}
