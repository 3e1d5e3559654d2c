import { useServices } from './ServicesContext';

/**
 * Returns the signed-in user's API client, or one without a token when signed out.
 *
 * @returns {import('../services/api/api').Api}
 */
export function useApi() {
  return useServices().api;
}
