import { Button } from './Button.js';
import { Sheet } from './Sheet.js';
import { Text } from './Text.js';
import { useOverlayDismissal } from './useOverlayDismissal.js';

/** The dialog behind `useConfirm`. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onAnswer,
}) {
  const { dismissOverlay, onDismissed } = useOverlayDismissal();
  const submitAnswer = (isConfirmed) => dismissOverlay(() => onAnswer(isConfirmed));
  return (
    <Sheet
      title={title}
      hostsConfirmations={false}
      onClose={() => submitAnswer(false)}
      onDismissed={onDismissed}
      footer={
        <>
          <Button
            label={cancelLabel}
            variant="secondary"
            shouldGrowOnPhone
            onPress={() => submitAnswer(false)}
          />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            shouldGrowOnPhone
            onPress={() => submitAnswer(true)}
          />
        </>
      }
    >
      {Boolean(message) && <Text color="textSecondary">{message}</Text>}
    </Sheet>
  );
}
