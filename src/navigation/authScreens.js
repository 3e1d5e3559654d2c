/**
 * The screens of a signed-out user; the first is the default.
 * @type {import('./screenList.js').ScreenEntry[]}
 */
export const AUTH_SCREENS = [];

/**
 * The targets of e-mailed links, which open whether or not someone is signed in.
 * @type {import('./screenList.js').ScreenEntry[]}
 */
export const LINK_SCREENS = [];
