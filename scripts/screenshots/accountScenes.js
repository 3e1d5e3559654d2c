const { disconnectNetwork } = require('./employeeSteps.js');
const { APPEARANCE_STATES } = require('./states.js');
const { click, fill, waitForText } = require('./steps.js');
const ACCOUNTS = require('../../dev/accounts.json');
const { submitLogin } = require('../../e2e/support/browser.js');

const EMAIL_LABEL = 'Company e-mail';

/** Resolves to the link in the mail that `sendMail(clients)` causes. */
function createMailUrl(sendMail) {
  return async (clients) => {
    await sendMail(clients);
    return /href="(http[^"]+)"/.exec((await clients.server.listMail()).at(-1).html)[1];
  };
}

const RESET_URL = createMailUrl(({ admin }) =>
  admin.post('/auth/forgot', { email: 'jonas.berg@example.com' }),
);

const INVITATION_URL = createMailUrl(({ admin }) =>
  admin.post('/auth/invite', { invitees: [{ email: 'ada.moss@example.com', name: 'Ada Moss' }] }),
);

const holdAuthRequests = (page) => page.route(/\/api\/auth\/(login|password)/, () => {});
const acceptPassword = (page) =>
  page.route('**/api/auth/password', (route) => route.fulfill({ status: 204 }));
const rejectTokens = (page) =>
  page.route(/\/api\/(?!auth\/login|dev\/)/, (route) =>
    route.fulfill({ status: 401, json: { code: 'invalid_token', message: '', fields: {} } }),
  );
const signInAsEmployee = (page) =>
  submitLogin(
    page,
    ACCOUNTS.find(({ role }) => role === 'employee'),
  );
const ENTER_LOGIN = [fill(EMAIL_LABEL, 'nobody@example.com'), fill('Password', 'incorrect')];

const SAVE_PASSWORD = [
  fill('Current password', 'incorrect'),
  fill('New password', 'four calm green fields'),
  click('Save password'),
];

/** Returns a step that reloads the page with `handleRoute` answering the link's request. */
function reloadLink(handleRoute) {
  return async (page) => {
    await page.route(/\/api\/auth\/(?!refresh)/, handleRoute);
    await page.reload();
  };
}

const SIGNED_OUT_SCENES = [
  { name: 'login', url: '/login', states: ['default', 'dark', 'large-text'] },
  { name: 'login-errors', url: '/login', steps: [click('Sign in')] },
  {
    name: 'login-refused',
    url: '/login',
    steps: [...ENTER_LOGIN, click('Sign in'), (page) => page.getByRole('alert').first().waitFor()],
  },
  {
    name: 'login-submit',
    url: '/login',
    steps: [holdAuthRequests, ...ENTER_LOGIN, click('Sign in')],
    states: ['saving'],
  },
  {
    name: 'login-offline',
    url: '/login',
    steps: [disconnectNetwork, ...ENTER_LOGIN, click('Sign in')],
  },
  { name: 'forgot-password-errors', url: '/forgot-password', steps: [click('Send reset link')] },
  { name: 'forgot-password', url: '/forgot-password', states: ['default', 'large-text'] },
  {
    name: 'forgot-password-sent',
    url: '/forgot-password',
    steps: [
      fill(EMAIL_LABEL, 'nobody@example.com'),
      click('Send reset link'),
      waitForText('Check your e-mail'),
    ],
  },
  { name: 'reset-password', url: RESET_URL },
  { name: 'reset-password-expired', url: '/reset-password?code=expired' },
  {
    name: 'reset-password-link',
    url: '/reset-password?code=any',
    steps: [reloadLink(() => {})],
    states: ['loading'],
  },
  {
    name: 'reset-password-offline',
    url: '/reset-password?code=any',
    steps: [reloadLink((route) => route.abort()), waitForText('Retry')],
  },
  { name: 'invitation', url: INVITATION_URL, states: ['default', 'dark', 'large-text'] },
  { name: 'invitation-errors', url: INVITATION_URL, steps: [click('Join')] },
  { name: 'invitation-expired', url: '/accept-invitation?code=expired' },
  {
    name: 'login-session-ended',
    url: '/login',
    steps: [rejectTokens, signInAsEmployee, waitForText('Your session ended.')],
  },
];

const SIGNED_IN_SCENES = [
  { name: 'profile', url: '/profile', states: APPEARANCE_STATES },
  { name: 'deletion-request', url: '/profile', steps: [click('Request deletion of my data')] },
  { name: 'password', url: '/profile/password', states: ['default', 'dark', 'large-text'] },
  {
    name: 'password-submit',
    url: '/profile/password',
    steps: [holdAuthRequests, ...SAVE_PASSWORD],
    states: ['saving'],
  },
  {
    name: 'password-changed',
    url: '/profile',
    steps: [acceptPassword, click('Change password'), ...SAVE_PASSWORD],
    states: ['saved'],
  },
  {
    name: 'password-offline',
    url: '/profile/password',
    steps: [disconnectNetwork, ...SAVE_PASSWORD],
  },
  { name: 'password-errors', url: '/profile/password', steps: [click('Save password')] },
  { name: 'privacy', url: '/privacy', states: APPEARANCE_STATES },
  { name: 'not-found', url: '/no-such-page' },
];

/** @type {import('./capture.js').Scene[]} */
const ACCOUNT_SCENES = [
  ...SIGNED_OUT_SCENES.map((scene) => ({ ...scene, role: null })),
  ...SIGNED_IN_SCENES.map((scene) => ({ ...scene, role: 'employee' })),
].map((scene) => ({ ...scene, name: `account-${scene.name}` }));

module.exports = { ACCOUNT_SCENES };
