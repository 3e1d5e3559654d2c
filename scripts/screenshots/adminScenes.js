const { APPEARANCE_STATES, LIST_STATES, RECORD_STATES } = require('./states.js');
const { chooseFile, click, fill } = require('./steps.js');

const NO_MATCH = 'search=zzz';
const SITES_CSV = `Name,Address,Latitude,Longitude
Station Kiosk,2 Station Road,52.243,-0.905
Canal Stores,9 Towpath Walk,91,-0.911`;

/** Returns a scene's `url`: `pattern` with `:id` replaced by the first record of `listPath`. */
function createRecordUrl(pattern, listPath) {
  return async ({ admin }) => pattern.replace(':id', (await admin.get(listPath)).items[0].id);
}

const MISMATCH_URL = createRecordUrl(
  '/admin/visits/:id',
  '/visits?mismatch=true&sort=-scheduledStart',
);
const PLANNED_URL = createRecordUrl(
  '/admin/visits/:id',
  '/visits?status=planned&sort=-scheduledStart',
);
const PERSON_LIST = '/users?search=jonas';
const CHOOSE_SITES_FILE = chooseFile('Choose a file', 'sites.csv', SITES_CSV);
const SELECT_VISIT = [click('Select'), click(/./, 'checkbox')];

const SCENES = [
  { name: 'overview', url: '/admin/overview', states: LIST_STATES },
  { name: 'needs-attention', url: '/admin/needs-attention', states: LIST_STATES },
  { name: 'live-map', url: '/admin/live-map', states: LIST_STATES },
  { name: 'live-map-no-results', url: `/admin/live-map?${NO_MATCH}` },
  {
    name: 'live-map-person',
    url: createRecordUrl('/admin/live-map?userId=:id', PERSON_LIST),
    states: APPEARANCE_STATES,
  },
  { name: 'agenda', url: '/admin/agenda', states: LIST_STATES },
  { name: 'agenda-week', url: '/admin/agenda?view=week', states: APPEARANCE_STATES },
  { name: 'agenda-no-results', url: `/admin/agenda?${NO_MATCH}` },
  { name: 'agenda-selection', url: '/admin/agenda', steps: SELECT_VISIT },
  { name: 'agenda-move', url: '/admin/agenda', steps: [...SELECT_VISIT, click('Move')] },
  { name: 'agenda-reassign', url: '/admin/agenda', steps: [...SELECT_VISIT, click('Reassign')] },
  { name: 'visits', url: '/admin/visits', states: LIST_STATES },
  { name: 'visits-no-results', url: `/admin/visits?${NO_MATCH}` },
  { name: 'visit-mismatch', url: MISMATCH_URL, states: RECORD_STATES },
  { name: 'visit-planned', url: PLANNED_URL },
  { name: 'visit-form', url: '/admin/visits/edit', states: LIST_STATES },
  { name: 'visit-form-errors', url: '/admin/visits/edit', steps: [click('Plan visit')] },
  { name: 'visit-form-sites', url: '/admin/visits/edit', steps: [click('Sites: Search sites')] },
  { name: 'sites', url: '/admin/sites', states: LIST_STATES },
  { name: 'sites-map', url: '/admin/sites?view=map' },
  { name: 'sites-no-results', url: `/admin/sites?${NO_MATCH}` },
  { name: 'site', url: createRecordUrl('/admin/sites/:id', '/sites'), states: RECORD_STATES },
  { name: 'site-form', url: '/admin/sites/edit', states: APPEARANCE_STATES },
  { name: 'site-form-errors', url: '/admin/sites/edit', steps: [click('Save site')] },
  { name: 'import', url: '/admin/sites/import', states: APPEARANCE_STATES },
  { name: 'import-columns', url: '/admin/sites/import', steps: [CHOOSE_SITES_FILE] },
  {
    name: 'import-preview',
    url: '/admin/sites/import',
    steps: [CHOOSE_SITES_FILE, click('Continue')],
  },
  { name: 'checklists', url: '/admin/checklists', states: LIST_STATES },
  {
    name: 'checklist-editor',
    url: createRecordUrl('/admin/checklists/edit?templateId=:id', '/templates'),
    states: RECORD_STATES,
  },
  {
    name: 'checklist-editor-errors',
    url: '/admin/checklists/edit',
    steps: [click('Save checklist')],
  },
  { name: 'people', url: '/admin/people', states: LIST_STATES },
  { name: 'people-no-results', url: `/admin/people?${NO_MATCH}` },
  {
    name: 'people-invite-errors',
    url: '/admin/people',
    steps: [click(/^Invite/), fill('E-mail addresses', 'ada'), click(/^Send/)],
  },
  { name: 'person', url: createRecordUrl('/admin/people/:id', PERSON_LIST), states: RECORD_STATES },
  {
    name: 'person-activity',
    url: createRecordUrl('/admin/people/:id/activity', PERSON_LIST),
    states: RECORD_STATES,
  },
  { name: 'reports', url: '/admin/reports', states: LIST_STATES },
  { name: 'reports-people', url: '/admin/reports?view=people', states: APPEARANCE_STATES },
  { name: 'reports-distances', url: '/admin/reports?view=distances', states: APPEARANCE_STATES },
  { name: 'reports-dates', url: '/admin/reports', steps: [click(/^Dates/)] },
  { name: 'settings', url: '/admin/settings', states: RECORD_STATES },
  { name: 'more', url: '/admin/more', states: APPEARANCE_STATES, widths: [320, 390, 820] },
];

/** @type {import('./capture.js').Scene[]} */
const ADMIN_SCENES = SCENES.map((scene) => ({
  role: 'admin',
  ...scene,
  name: `admin-${scene.name}`,
}));

module.exports = { ADMIN_SCENES };
