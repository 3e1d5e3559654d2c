import { useFormState } from 'react-hook-form';

import { Banner } from './Banner.js';
import { Button } from './Button.js';
import { Sheet } from './Sheet.js';
import { useCloseGuard } from './useLeaveGuard.js';

/**
 * A sheet around the fields of a react-hook-form `form`. It asks before it discards edits.
 * `secondaryButton` replaces the button that closes it.
 */
export function FormSheet({
  form,
  submitLabel,
  closeLabel = 'Cancel',
  secondaryButton,
  onSubmit,
  onClose,
  children,
  ...sheetProps
}) {
  const { errors, isDirty, isSubmitting } = useFormState({ control: form.control });
  const requestClose = useCloseGuard(isDirty, onClose);

  return (
    <Sheet
      {...sheetProps}
      onClose={requestClose}
      footer={
        <>
          {secondaryButton ?? (
            <Button
              label={closeLabel}
              variant="secondary"
              shouldGrowOnPhone
              onPress={requestClose}
            />
          )}
          <Button
            label={submitLabel}
            shouldGrowOnPhone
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
