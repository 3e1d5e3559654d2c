const SESSION_PATH = /^\/api\/(auth\/(?!invite$)|users\/me|dev\/|socket\.io)/;
const NAME_PROPERTY = /"(name|address|title|(?:site|assignee|user|template)Name)": ?"([^"\\]+)"/g;
const LONG_SUFFIX = 'Featherstonehaugh-Wolfeschlegelstein of Upper Northamptonshire';

const isDataUrl = ({ pathname }) => pathname.startsWith('/api/') && !SESSION_PATH.test(pathname);
const hasNames = (url) => isDataUrl(url) || url.pathname === '/api/users/me';

async function lengthenNames(route) {
  const response = await route.fetch();
  if (!response.headers()['content-type']?.includes('json')) {
    return route.fulfill({ response });
  }
  const body = (await response.text()).replace(NAME_PROPERTY, `"$1":"$2 ${LONG_SUFFIX}"`);
  return route.fulfill({ response, body });
}

/** Returns a `prepare` that passes each request that changes data to `handleWrite`. */
function interceptWrites(handleWrite) {
  return (page) =>
    page.route(isDataUrl, (route, request) => {
      const isRead = request.method() === 'GET' || request.url().endsWith('/preview');
      return isRead ? route.fallback() : handleWrite(route);
    });
}

/**
 * The conditions under which a scene is captured. `prepare(page)` runs before the page loads and
 * `finish(page)` after the scene's steps. `skipsAudit` omits axe where only the layout changes.
 * `isTransient` repeats the steps at each width, because a toast soon hides.
 */
const STATES = {
  default: {},
  dark: { prepare: (page) => page.emulateMedia({ colorScheme: 'dark' }) },
  'large-text': { fontScale: 2, skipsAudit: true },
  'long-names': { skipsAudit: true, prepare: (page) => page.route(hasNames, lengthenNames) },
  empty: { isEmptyOrganization: true },
  loading: { isPending: true, lacksData: true, prepare: (page) => page.route(isDataUrl, () => {}) },
  error: {
    lacksData: true,
    prepare: (page) => page.route(isDataUrl, (route) => route.fulfill({ status: 500 })),
    expectedError: /status of 500/,
  },
  offline: { finish: (page) => page.context().setOffline(true) },
  saving: { isPending: true, prepare: interceptWrites(() => {}) },
  'save-failed': {
    isTransient: true,
    prepare: interceptWrites((route) => route.fulfill({ status: 500 })),
    expectedError: /status of 500/,
  },
  saved: { isTransient: true },
};

const APPEARANCE_STATES = ['default', 'dark', 'large-text', 'long-names'];
const RECORD_STATES = [...APPEARANCE_STATES, 'loading', 'error', 'offline'];
const LIST_STATES = [...RECORD_STATES, 'empty'];
// For a scene whose last step submits a form.
const SAVE_STATES = ['saving', 'save-failed', 'saved'];

module.exports = { APPEARANCE_STATES, LIST_STATES, RECORD_STATES, SAVE_STATES, STATES };
