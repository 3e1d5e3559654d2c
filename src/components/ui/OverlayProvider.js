import { useCallback, useMemo, useState } from 'react';

import { ConfirmDialog } from './ConfirmDialog.js';
import { OverlayContext } from './OverlayContext.js';
import { ToastHost } from './Toast.js';

/** Hosts confirmations and toasts, and tracks the overlays that are open. */
export function OverlayProvider({ children }) {
  const [overlayIds, setOverlayIds] = useState([]);
  const [request, setRequest] = useState(null);

  const registerOverlay = useCallback((overlayId) => {
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, []);

  const confirm = useCallback(
    (options) =>
      new Promise((resolve) => {
        const onAnswer = (isConfirmed) => {
          setRequest(null);
          resolve(isConfirmed);
        };
        setRequest({ ...options, onAnswer });
      }),
    [],
  );

  // iOS presents a modal above another only when it is nested, so the top overlay renders it.
  const value = useMemo(
    () => ({
      confirm,
      registerOverlay,
      topOverlayId: overlayIds[overlayIds.length - 1],
      confirmDialog: request && <ConfirmDialog {...request} />,
    }),
    [confirm, registerOverlay, overlayIds, request],
  );

  return (
    <OverlayContext.Provider value={value}>
      {children}
      {overlayIds.length === 0 && value.confirmDialog}
      <ToastHost />
    </OverlayContext.Provider>
  );
}
