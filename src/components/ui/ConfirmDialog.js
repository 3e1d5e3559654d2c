import { Button } from './Button.js';
import { Sheet } from './Sheet.js';
import { Text } from './Text.js';
import { useIsWide } from './useIsWide.js';

/** The dialog behind `useConfirm`. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onAnswer,
}) {
  const shouldGrow = !useIsWide();
  return (
    <Sheet
      title={title}
      hostsConfirmations={false}
      onClose={() => onAnswer(false)}
      footer={
        <>
          <Button
            label={cancelLabel}
            variant="secondary"
            shouldGrow={shouldGrow}
            onPress={() => onAnswer(false)}
          />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            shouldGrow={shouldGrow}
            onPress={() => onAnswer(true)}
          />
        </>
      }
    >
      {Boolean(message) && <Text color="textSecondary">{message}</Text>}
    </Sheet>
  );
}
