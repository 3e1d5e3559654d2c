import { useMutation, useQuery } from '@tanstack/react-query';

import { useApi } from '../context/ApiContext.js';
import { useAuth } from '../context/AuthContext.js';

const REDEMPTION_PATHS = {
  invitation: '/auth/accept-invitation',
  password_reset: '/auth/reset',
};

/** Returns a function that asks for a reset mail. It resolves the same for every address. */
export function useRequestPasswordReset() {
  const api = useApi();
  return (email) => api.post('/auth/forgot', { email });
}

/** Returns a function that takes `{currentPassword, newPassword}`. */
export function useChangePassword() {
  const api = useApi();
  return (passwords) => api.post('/auth/password', passwords);
}

/**
 * Returns a `query` of the account that a mailed link belongs to, which fails with status 410 for
 * a used or expired link, and `redeemLink`, which sets the password and signs in.
 *
 * @param {keyof typeof REDEMPTION_PATHS} purpose
 */
export function useAccountLink(purpose, code) {
  const api = useApi();
  const { user, signIn, signOut } = useAuth();
  const query = useQuery({
    queryKey: ['accountLinks', purpose, code],
    queryFn: ({ signal }) => api.post('/auth/check-link', { purpose, code }, { signal }),
    gcTime: 0,
    meta: { persist: false },
  });

  async function redeemLink(values) {
    if (user) {
      // Signing in over a session would leave it open on the server, with its live position.
      await signOut();
    }
    await signIn({ code, ...values }, REDEMPTION_PATHS[purpose]);
  }

  return { query, redeemLink };
}

/** A mutation that requests (`true`) or withdraws (`false`) the deletion of the user's account. */
export function useDeletionRequest() {
  const api = useApi();
  const { updateUser } = useAuth();
  return useMutation({
    mutationFn: (isRequested) => api[isRequested ? 'put' : 'delete']('/users/me/deletion-request'),
    onSuccess: updateUser,
  });
}
