import { createElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** Unlike the preset's mock, it calls `onDismiss` after `visible` becomes false, as iOS does. */
export function ModalMock({ visible = true, onDismiss, ...props }) {
  const reportDismissal = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (!visible && Platform.OS === 'ios') {
      reportDismissal();
    }
  }, [visible]);
  return visible ? createElement('Modal', props) : null;
}
