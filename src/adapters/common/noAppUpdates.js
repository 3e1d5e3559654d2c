/**
 * For builds without a service worker, where no update is ever waiting.
 *
 * @type {import('../contract.js').AppUpdates}
 */
export const noAppUpdates = { subscribe: () => () => {}, apply: async () => {} };
