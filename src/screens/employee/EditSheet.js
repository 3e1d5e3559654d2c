import { useFormState } from 'react-hook-form';

import { Banner, Button, Sheet, useConfirmDiscard, useIsWide } from '../../components/ui/index.js';

/**
 * A sheet around the fields of a react-hook-form `form`, with Save and Delete. It closes after
 * either succeeds, shows the error if one rejects, and asks before it discards edits.
 */
export function EditSheet({ title, form, onSave, onDelete, onClose, children }) {
  const isWide = useIsWide();
  const confirmDiscard = useConfirmDiscard();
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });

  async function runThenClose(action) {
    try {
      await action();
      onClose();
    } catch (error) {
      form.setError('root', { message: error.message });
    }
  }

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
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
