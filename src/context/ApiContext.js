import { useServices } from './ServicesContext.js';

/**
 * Returns the signed-in user's API client, or one without a token when signed out.
 *
 * @returns {import('../services/api/api.js').Api}
 */
export function useApi() {
  return useServices().api;
}
