import { useFormState } from 'react-hook-form';

import { Banner, Button, Sheet, useCloseGuard, useIsWide } from '../../components/ui/index.js';

/**
 * A sheet around the fields of a react-hook-form `form`, with Save and Delete. It closes after
 * either succeeds, shows the error if one rejects, and asks before it discards edits.
 */
export function EditSheet({ title, form, onSave, onDelete, onClose, children }) {
  const isWide = useIsWide();
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const requestClose = useCloseGuard(isDirty, onClose);

  async function runThenClose(action) {
    try {
      await action();
      onClose();
    } catch (error) {
      form.setError('root', { message: error.message });
    }
  }

  return (
    <Sheet
      title={title}
      onClose={requestClose}
      footer={
        <>
          <Button
            label="Delete"
            icon="trash-2"
            variant="dangerOutline"
            onPress={() => runThenClose(onDelete)}
          />
          <Button
            label="Save"
            shouldGrow={!isWide}
            isLoading={isSubmitting}
            onPress={form.handleSubmit((values) => runThenClose(() => onSave(values)))}
          />
        </>
      }
    >
      {children}
      {errors.root && <Banner tone="danger" message={errors.root.message} />}
    </Sheet>
  );
}
