import { useFormState } from 'react-hook-form';

import { Banner, Button, Sheet, useCloseGuard, useIsWide } from '../../../components/ui/index.js';

/** A sheet around the fields of a react-hook-form `form`. It asks before it discards edits. */
export function FormSheet({
  form,
  submitLabel,
  closeLabel = 'Cancel',
  onSubmit,
  onClose,
  children,
  ...sheetProps
}) {
  const shouldGrow = !useIsWide();
  const { errors, isDirty, isSubmitting } = useFormState({ control: form.control });
  const requestClose = useCloseGuard(isDirty, onClose);

  return (
    <Sheet
      {...sheetProps}
      onClose={requestClose}
      footer={
        <>
          <Button label={closeLabel} variant="secondary" onPress={requestClose} />
          <Button
            label={submitLabel}
            shouldGrow={shouldGrow}
            isLoading={isSubmitting}
            onPress={onSubmit}
          />
        </>
      }
    >
      {errors.root && <Banner tone="danger" message={errors.root.message} />}
      {children}
    </Sheet>
  );
}
