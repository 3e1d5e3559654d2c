import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useConfirm } from './OverlayContext.js';

/** Returns a function that resolves to whether the user agrees to discard their edits. */
function useConfirmDiscard() {
  const confirm = useConfirm();
  return () =>
    confirm({
      title: 'Discard your changes?',
      message: 'What you entered has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
}

/**
 * Asks before the screen is removed while `isDirty`. Call the returned `allowLeave` before
 * navigating away after a save.
 */
export function useLeaveGuard(isDirty) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeaveAllowed.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isLeaveAllowed.current = true;
  }, []);
}

/** Returns a function that calls `onClose`, after asking while `isDirty`. */
export function useCloseGuard(isDirty, onClose) {
  const confirmDiscard = useConfirmDiscard();
  return async function requestClose() {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  };
}
