const {
  disconnectNetwork,
  holdChanges,
  refuseChanges,
  TEXT_STATES,
} = require('./employeeSteps.js');
const { APPEARANCE_STATES, LIST_STATES } = require('./states.js');
const { click, fill, waitForText } = require('./steps.js');
const { VISIT_SCENES } = require('./visitScenes.js');

const blockBasemap = async (page) => {
  await page.route('**/api/dev/town', (route) => route.abort());
  await page.reload();
};

const OPEN_SHARING = click('Location sharing', 'switch');
const OPEN_TASK = click(/^Send mileage/);
const OPEN_PROFILE = (page) =>
  page
    .getByLabel(/^Profile/)
    .first()
    .click();
const CHOOSE_SITE = [click(/^Site/), click(/Riverside Pharmacy/)];
const ADD_TASK = [fill('Add a task', 'Return the spare scanner'), click('Add task')];
const ADD_TASK_OFFLINE = [holdChanges, disconnectNetwork, ...ADD_TASK];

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
  { name: 'today-office-work', url: '/today', steps: [click('Start office work'), click('Back')] },
  { name: 'planner', url: '/planner', states: LIST_STATES },
  { name: 'planner-without-map', url: '/planner', steps: [blockBasemap] },
  { name: 'visits', url: '/visits', states: LIST_STATES },
  { name: 'visits-no-results', url: '/visits?status=in_progress' },
  { name: 'plan-visit', url: '/visits/new', states: LIST_STATES },
  { name: 'plan-visit-errors', url: '/visits/new', steps: [click('Add visit')] },
  { name: 'plan-visit-sites', url: '/visits/new', steps: [click(/^Site/)] },
  {
    name: 'plan-visit-no-results',
    url: '/visits/new',
    steps: [click(/^Site/), (page) => page.getByLabel('Search', { exact: true }).fill('zzz')],
  },
  {
    name: 'plan-visit-leave',
    url: '/visits/new',
    steps: [...CHOOSE_SITE, click(/^(Back|Close)$/)],
  },
  {
    name: 'plan-visit-waiting',
    url: '/visits/new',
    steps: [holdChanges, ...CHOOSE_SITE, click('Add visit')],
  },
  { name: 'office-log', url: '/office-log', states: LIST_STATES },
  { name: 'office-log-errors', url: '/office-log', steps: [click(/^Save/)] },
  { name: 'office-log-running', url: '/today', steps: [click('Start office work')] },
  {
    name: 'office-log-waiting',
    url: '/office-log',
    steps: [holdChanges, disconnectNetwork, fill('Title', 'Weekly report'), click(/^Save/)],
  },
  {
    name: 'office-log-sheet',
    url: '/office-log',
    steps: [click(/Office work ·/)],
    states: TEXT_STATES,
  },
  { name: 'tasks', url: '/tasks', states: LIST_STATES },
  { name: 'task-sheet', url: '/tasks', steps: [OPEN_TASK], states: TEXT_STATES },
  { name: 'task-errors', url: '/tasks', steps: [OPEN_TASK, fill('Title', ''), click('Save')] },
  { name: 'task-deleted', url: '/tasks', steps: [holdChanges, OPEN_TASK, click('Delete')] },
  { name: 'tasks-waiting', url: '/tasks', steps: ADD_TASK_OFFLINE },
  {
    name: 'tasks-refused',
    url: '/tasks',
    steps: [refuseChanges, ...ADD_TASK, waitForText('couldn’t be sent')],
  },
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
  { name: 'activity-calendar', url: '/activity', steps: [click(/^Choose a date/)] },
  { name: 'sync', url: '/sync' },
  {
    name: 'sync-waiting',
    url: '/tasks',
    steps: [...ADD_TASK_OFFLINE, OPEN_PROFILE, click(/^Sync/)],
    states: TEXT_STATES,
  },
  {
    name: 'sign-out-unsent',
    url: '/tasks',
    steps: [...ADD_TASK_OFFLINE, OPEN_PROFILE, click('Sign out')],
  },
];

// Each of VISIT_SCENES plans a visit, so they follow the scenes that list the day.
/** @type {import('./capture.js').Scene[]} */
const EMPLOYEE_SCENES = [...DAY_SCENES, ...VISIT_SCENES].map((scene) => ({
  role: 'employee',
  ...scene,
  name: `employee-${scene.name}`,
}));

module.exports = { EMPLOYEE_SCENES };
