const { APPEARANCE_STATES, LIST_STATES, RECORD_STATES } = require('./states.js');
const { click, fill, waitForText } = require('./steps.js');
const { VISIT_URLS } = require('./visitUrls.js');

const TEXT_STATES = ['default', 'large-text'];

/** Answers each POST with `handleRoute`, so that the server is unchanged when the steps run again. */
function interceptChanges(handleRoute) {
  return (page) =>
    page.route(/\/api\/(visits|submissions|photos|tasks)/, (route) =>
      route.request().method() === 'POST' ? handleRoute(route) : route.fallback(),
    );
}

const holdChanges = interceptChanges(() => {});
const refuseChanges = interceptChanges((route) =>
  route.fulfill({
    status: 403,
    json: { code: 'forbidden', message: 'You no longer have this visit.', fields: {} },
  }),
);
const disconnectNetwork = (page) => page.context().setOffline(true);
const blockBasemap = async (page) => {
  await page.route('**/api/dev/town', (route) => route.abort());
  await page.reload();
};

async function drawSignature(page) {
  const pad = page.getByTestId('signature-pad');
  await pad.hover({ position: { x: 40, y: 60 } });
  const { x, y } = await pad.boundingBox();
  await page.mouse.down();
  for (let index = 0; index < 24; index += 1) {
    await page.mouse.move(x + 30 + index * 8 + 14 * Math.cos(index), y + 60 + 24 * Math.sin(index));
  }
  await page.mouse.up();
}

const VERIFY = click('Verify location');
const OPEN_SHARING = click('Location sharing', 'switch');
const SIGN = [click(/^Sign: /), drawSignature];
const TAKE_PHOTO = [click(/^Add photo/), click('Take photo')];
const ANSWER = [click('Yes', 'radio'), fill('Fridge temperature', '12,5')];
const SUBMIT_REFUSED = [
  refuseChanges,
  ...ANSWER,
  click('Submit'),
  waitForText('This wasn’t sent.'),
];

const DAY_SCENES = [
  { name: 'today', url: '/today', states: LIST_STATES },
  { name: 'sharing-explanation', url: '/today', steps: [OPEN_SHARING], states: TEXT_STATES },
  { name: 'today-sharing', url: '/today', steps: [OPEN_SHARING, click('Turn on sharing')] },
  {
    name: 'today-sharing-denied',
    url: '/today',
    position: 'denied',
    steps: [OPEN_SHARING, click('Turn on sharing')],
  },
  { name: 'planner', url: '/planner', states: LIST_STATES },
  { name: 'planner-without-map', url: '/planner', steps: [blockBasemap] },
  { name: 'visits', url: '/visits', states: LIST_STATES },
  { name: 'plan-visit', url: '/visits/new', states: LIST_STATES },
  { name: 'plan-visit-errors', url: '/visits/new', steps: [click('Add visit')] },
  { name: 'plan-visit-sites', url: '/visits/new', steps: [click(/^Site/)] },
  { name: 'office-log', url: '/office-log', states: LIST_STATES },
  { name: 'office-log-errors', url: '/office-log', steps: [click(/^Save/)] },
  { name: 'tasks', url: '/tasks', states: LIST_STATES },
  { name: 'task-sheet', url: '/tasks', steps: [click(/^Send mileage/)], states: TEXT_STATES },
  { name: 'team-map', url: '/team-map', states: LIST_STATES },
  {
    name: 'team-map-person',
    url: '/team-map',
    steps: [click(/Jonas Berg/)],
    states: APPEARANCE_STATES,
  },
  {
    name: 'team-map-no-results',
    url: '/team-map',
    steps: [(page) => page.getByLabel('Find a teammate').fill('zzz')],
  },
  { name: 'activity', url: '/activity', states: LIST_STATES },
  { name: 'sync', url: '/sync' },
];

// Each of these plans a visit, so they follow the scenes that list the day.
const VISIT_SCENES = [
  { name: 'visit', url: VISIT_URLS.planned, states: RECORD_STATES },
  { name: 'visit-no-fix', url: VISIT_URLS.planned, position: 'noFix', steps: [VERIFY] },
  {
    name: 'visit-verified',
    url: VISIT_URLS.planned,
    position: 'nearby',
    steps: [holdChanges, VERIFY, waitForText('You’re at the site')],
  },
  {
    name: 'visit-mismatch',
    url: VISIT_URLS.planned,
    position: 'farAway',
    steps: [VERIFY, click('The pin is wrong', 'radio')],
    states: APPEARANCE_STATES,
  },
  { name: 'visit-denied', url: VISIT_URLS.planned, position: 'denied', steps: [VERIFY] },
  {
    name: 'visit-cannot-complete',
    url: VISIT_URLS.planned,
    steps: [click('More actions'), click('Can’t complete', 'menuitem'), click('Send report')],
    states: APPEARANCE_STATES,
  },
  { name: 'visit-not-completed', url: VISIT_URLS.notCompleted },
  { name: 'visit-completed', url: VISIT_URLS.completed, states: APPEARANCE_STATES },
  { name: 'visit-conflict', url: VISIT_URLS.conflict },
  { name: 'checklist', url: VISIT_URLS.checklist, states: RECORD_STATES },
  {
    name: 'checklist-errors',
    url: VISIT_URLS.checklist,
    steps: [click('No', 'radio'), click('Submit')],
    states: TEXT_STATES,
  },
  {
    name: 'checklist-answered',
    url: VISIT_URLS.checklist,
    steps: [...ANSWER, click('Top', 'radio'), ...TAKE_PHOTO, ...SIGN, click('Done')],
    states: APPEARANCE_STATES,
  },
  {
    name: 'checklist-signature',
    url: VISIT_URLS.checklist,
    steps: SIGN,
    states: APPEARANCE_STATES,
  },
  {
    name: 'checklist-photo',
    url: VISIT_URLS.checklist,
    steps: [...TAKE_PHOTO, click(/^View photo/), click('Zoom in')],
  },
  {
    name: 'checklist-pages',
    url: VISIT_URLS.longChecklist,
    steps: [click('Next page')],
    states: TEXT_STATES,
  },
  { name: 'completion', url: VISIT_URLS.completion, states: APPEARANCE_STATES },
  {
    name: 'completion-offline',
    url: VISIT_URLS.checklist,
    steps: [holdChanges, ...ANSWER, disconnectNetwork, click('Submit')],
  },
  { name: 'completion-refused', url: VISIT_URLS.checklist, steps: SUBMIT_REFUSED },
  {
    name: 'sync-failed',
    url: VISIT_URLS.checklist,
    steps: [...SUBMIT_REFUSED, click('Review')],
    states: APPEARANCE_STATES,
  },
];

/** @type {import('./capture.js').Scene[]} */
const EMPLOYEE_SCENES = [...DAY_SCENES, ...VISIT_SCENES].map((scene) => ({
  role: 'employee',
  ...scene,
  name: `employee-${scene.name}`,
}));

module.exports = { EMPLOYEE_SCENES };
