import { createContext, useContext } from 'react';

export const AdaptersContext = createContext(null);

/** @returns {import('../adapters/contract.js').Adapters} */
export function useAdapters() {
  return useContext(AdaptersContext);
}
