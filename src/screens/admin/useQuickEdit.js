import { showErrorToast, showToast } from '../../components/ui/index.js';

/** Saves one change to a record through `mutation`, and reports the outcome in a toast. */
export function useQuickEdit(mutation) {
  async function saveChanges({ id, updatedAt }, changes, { message, undoChanges }) {
    try {
      const savedRecord = await mutation.mutateAsync({ id, updatedAt, ...changes });
      const undoSave = () => saveChanges(savedRecord, undoChanges, { message: 'Undone' });
      showToast({ message, ...(undoChanges && { actionLabel: 'Undo', onAction: undoSave }) });
    } catch (error) {
      showErrorToast(error);
    }
  }

  return {
    saveChanges,
    archive: (record) =>
      saveChanges(
        record,
        { isArchived: true },
        { message: `${record.name} archived`, undoChanges: { isArchived: false } },
      ),
    restore: (record) =>
      saveChanges(record, { isArchived: false }, { message: `${record.name} restored` }),
  };
}
