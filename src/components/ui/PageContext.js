import { createContext, useContext } from 'react';

/**
 * What the navigator tells the page scaffolds about the current screen.
 * @typedef {object} PageContextValue
 * @property {() => void} [onBack] Set when there is a screen to return to.
 * @property {{name: string, onPress: () => void}} [account] Set where the header shows the avatar.
 * @property {boolean} [isPanel] The screen is displayed as a side panel.
 * @property {boolean} [hasTabBar] A tab bar below the screen owns the bottom inset.
 */

/** @type {import('react').Context<PageContextValue>} */
export const PageContext = createContext({});

export function usePageContext() {
  return useContext(PageContext);
}
