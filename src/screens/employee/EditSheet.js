import { Button, createSubmitHandler, FormSheet } from '../../components/ui/index.js';

/** A form sheet with Save and Delete. It closes after either succeeds. */
export function EditSheet({ form, onSave, onDelete, onClose, ...sheetProps }) {
  const saveRecord = createSubmitHandler(form, async (values) => {
    await onSave(values);
    onClose();
  });

  async function deleteRecord() {
    try {
      await onDelete();
      onClose();
    } catch (error) {
      form.setError('root', { message: error.message });
    }
  }

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      submitLabel="Save"
      secondaryButton={
        <Button label="Delete" icon="trash-2" variant="dangerOutline" onPress={deleteRecord} />
      }
      onSubmit={saveRecord}
      onClose={onClose}
    />
  );
}
