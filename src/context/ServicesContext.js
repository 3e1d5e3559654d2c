import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns the result of `createUserServices`; only `api` and `queryClient` when signed out. */
export function useServices() {
  return useContext(ServicesContext);
}
