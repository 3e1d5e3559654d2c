/** @type {import('./screenList.js').ScreenEntry[]} */
export const EMPLOYEE_SCREENS = [];
