import { createContext, useContext } from 'react';

/** Provided by OverlayProvider. */
export const OverlayContext = createContext(null);

export function useOverlays() {
  return useContext(OverlayContext);
}

/**
 * Returns `confirm(options)`, which resolves to whether the user agreed.
 * @returns {(options: {title: string, message?: string, confirmLabel: string,
 *   cancelLabel?: string, isDestructive?: boolean}) => Promise<boolean>}
 */
export function useConfirm() {
  return useOverlays().confirm;
}
