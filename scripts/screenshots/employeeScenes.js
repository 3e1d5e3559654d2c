const { APPEARANCE_STATES, LIST_STATES, RECORD_STATES } = require('./states.js');
const { click } = require('./steps.js');

async function getNextVisitUrl({ employee }) {
  const query = { from: new Date(Date.now() - 3_600_000).toISOString(), status: 'open' };
  return `/visits/${(await employee.get('/visits', query)).items[0].id}`;
}

const SCENES = [
  { name: 'login', role: null, url: '/login', states: APPEARANCE_STATES },
  { name: 'today', url: '/today', states: LIST_STATES },
  { name: 'visits', url: '/visits', states: LIST_STATES },
  { name: 'tasks', url: '/tasks', states: LIST_STATES },
  { name: 'team-map', url: '/team-map', states: LIST_STATES },
  { name: 'activity', url: '/activity', states: LIST_STATES },
  { name: 'planner', url: '/planner', states: LIST_STATES },
  { name: 'office-log', url: '/office-log', states: LIST_STATES },
  { name: 'profile', url: '/profile', states: APPEARANCE_STATES },
  { name: 'visit', url: getNextVisitUrl, states: RECORD_STATES },
  // The scenes from here on advance the next visit, so their order matters.
  {
    name: 'visit-verified',
    url: getNextVisitUrl,
    steps: [click('Verify location')],
    widths: [390],
  },
  { name: 'checklist', url: getNextVisitUrl, steps: [click('Start')], widths: [390] },
];

/** @type {import('./capture.js').Scene[]} */
const EMPLOYEE_SCENES = SCENES.map((scene) => ({
  role: 'employee',
  ...scene,
  name: `employee-${scene.name}`,
}));

module.exports = { EMPLOYEE_SCENES };
