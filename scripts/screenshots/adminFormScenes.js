const { createPersonUrl, createRecordUrl, createVisitUrl } = require('./adminUrls.js');
const { APPEARANCE_STATES, LIST_STATES, RECORD_STATES, SAVE_STATES } = require('./states.js');
const { chooseFile, click, fill, waitForText } = require('./steps.js');

const SITES_CSV = `Name,Address,Latitude,Longitude
Station Kiosk,2 Station Road,52.243,-0.905
Canal Stores,9 Towpath Walk,91,-0.911`;
const DIALOG_STATES = ['default', 'large-text'];
const UNSAVED_STATES = ['saving', 'save-failed'];

const TEMPLATE_URL = createRecordUrl('/admin/checklists/edit?templateId=:id', '/templates');
const SITE_FORM_URL = createRecordUrl('/admin/sites/edit?siteId=:id', '/sites');
const PERSON_URL = createPersonUrl('/admin/people/:id');
const PLANNED_URL = createVisitUrl('/admin/visits/:id', 'status=planned');

const CHOOSE_SITES_FILE = chooseFile('Choose a file', 'sites.csv', SITES_CSV);
const PREVIEW_IMPORT = [CHOOSE_SITES_FILE, click('Continue')];
const SELECT_VISIT = [click('Select'), click(/./, 'checkbox')];
const chooseAction = (name) => [click('More actions'), click(name, 'menuitem')];

/** Makes the server refuse a bulk cancellation, as when another admin has changed the visits. */
function sendStaleCancellations(page) {
  return page.route('**/bulk-cancellation', (route) => {
    const { visits } = route.request().postDataJSON();
    const staleVisits = visits.map((visit) => ({ ...visit, updatedAt: new Date(0) }));
    return route.continue({ postData: { visits: staleVisits } });
  });
}

let fillCount = 0;

/** Returns a step that enters a new text on each run, so that a saved form has changes again. */
function fillUnique(name, createText) {
  return (page) => fill(name, createText((fillCount += 1)))(page);
}

/** The admin's forms and dialogs. Those that save come last in a run, since they change the seed. */
const FORM_SCENES = [
  { name: 'active-staff', url: '/admin/overview', steps: [click(/Active staff/)] },
  {
    name: 'needs-attention-selection',
    url: '/admin/needs-attention',
    steps: SELECT_VISIT,
    states: DIALOG_STATES,
  },
  { name: 'agenda-date', url: '/admin/agenda', steps: [click(/^Choose a date/)] },
  { name: 'agenda-menu', url: '/admin/agenda', steps: [click(/^Actions for/)] },
  { name: 'agenda-selection', url: '/admin/agenda', steps: SELECT_VISIT, states: DIALOG_STATES },
  {
    name: 'agenda-move',
    url: '/admin/agenda',
    steps: [...SELECT_VISIT, click('Move')],
    states: DIALOG_STATES,
  },
  { name: 'agenda-reassign', url: '/admin/agenda', steps: [...SELECT_VISIT, click('Reassign')] },
  {
    name: 'agenda-bulk-failure',
    url: '/admin/agenda',
    steps: [
      sendStaleCancellations,
      ...SELECT_VISIT,
      click('Cancel visits'),
      click('Cancel visit'),
      waitForText('could not change'),
    ],
    states: DIALOG_STATES,
  },
  { name: 'visit-cancel', url: PLANNED_URL, steps: chooseAction('Cancel visit') },
  { name: 'visit-incomplete', url: PLANNED_URL, steps: chooseAction('Can’t complete') },
  { name: 'visit-form', url: '/admin/visits/edit', states: LIST_STATES },
  { name: 'visit-form-errors', url: '/admin/visits/edit', steps: [click('Plan visit')] },
  { name: 'visit-form-sites', url: '/admin/visits/edit', steps: [click('Sites: Search sites')] },
  {
    name: 'site-archive',
    url: createRecordUrl('/admin/sites/:id', '/sites'),
    steps: chooseAction('Archive'),
  },
  { name: 'site-form', url: '/admin/sites/edit', states: APPEARANCE_STATES },
  { name: 'site-form-edit', url: SITE_FORM_URL, states: ['loading', 'error', 'offline'] },
  { name: 'site-form-errors', url: '/admin/sites/edit', steps: [click('Save site')] },
  {
    name: 'site-form-leave',
    url: '/admin/sites/edit',
    steps: [fill('Name', 'Station Kiosk'), click('Back')],
    states: DIALOG_STATES,
  },
  { name: 'import', url: '/admin/sites/import', states: [...APPEARANCE_STATES, 'offline'] },
  {
    name: 'import-file-error',
    url: '/admin/sites/import',
    steps: [chooseFile('Choose a file', 'sites.csv', '')],
  },
  {
    name: 'import-columns',
    url: '/admin/sites/import',
    steps: [CHOOSE_SITES_FILE],
    states: DIALOG_STATES,
  },
  {
    name: 'import-preview',
    url: '/admin/sites/import',
    steps: PREVIEW_IMPORT,
    states: DIALOG_STATES,
  },
  { name: 'checklist-editor', url: TEMPLATE_URL, states: RECORD_STATES },
  {
    name: 'checklist-editor-errors',
    url: '/admin/checklists/edit',
    steps: [click('Save checklist')],
  },
  { name: 'checklist-history', url: TEMPLATE_URL, steps: [click('Version history')] },
  {
    name: 'checklist-version',
    url: TEMPLATE_URL,
    steps: [click('Version history'), click(/^Version \d/)],
  },
  {
    name: 'people-invite-errors',
    url: '/admin/people',
    steps: [click('Invite'), click(/^Send/)],
    states: DIALOG_STATES,
  },
  {
    name: 'people-invite-refused',
    url: '/admin/people',
    steps: [
      click('Invite'),
      fill('E-mail addresses', 'jonas.berg@example.com\nada'),
      click(/^Send/),
    ],
  },
  { name: 'person-edit', url: PERSON_URL, steps: [click('Name and role')] },
  {
    name: 'person-deactivate',
    url: PERSON_URL,
    steps: chooseAction('Deactivate'),
    states: ['default', 'large-text', 'long-names'],
  },
  {
    name: 'person-delete',
    url: PERSON_URL,
    steps: [...chooseAction('Delete account'), click('Delete for good')],
  },
  { name: 'reports-dates', url: '/admin/reports', steps: [click(/^Dates/)] },
  {
    name: 'reports-daily-distances',
    url: '/admin/reports?view=distances',
    steps: [(page) => page.getByText('Jonas Berg').click()],
    states: DIALOG_STATES,
  },
  { name: 'reports-export', url: '/admin/reports', steps: [click('Export CSV')] },
  {
    name: 'settings-errors',
    url: '/admin/settings',
    steps: [fill('Name', ''), click('Save settings')],
  },
  {
    name: 'visit-review',
    url: createVisitUrl('/admin/visits/:id', 'mismatch=true'),
    steps: [click('Mark as reviewed')],
    states: UNSAVED_STATES,
  },
  {
    name: 'visit-save',
    url: createVisitUrl('/admin/visits/edit?visitId=:id', 'status=planned'),
    steps: [fillUnique(/^Notes/, (number) => `Use gate ${number}`), click('Save')],
    states: SAVE_STATES,
  },
  {
    name: 'site-save',
    url: SITE_FORM_URL,
    steps: [fillUnique('Address', (number) => `${number} Bridge Street`), click('Save site')],
    states: SAVE_STATES,
  },
  {
    name: 'import-save',
    url: '/admin/sites/import',
    steps: [...PREVIEW_IMPORT, click('Import 1 site')],
    states: SAVE_STATES,
  },
  {
    name: 'checklist-save',
    url: TEMPLATE_URL,
    steps: [fillUnique('Checklist name', (number) => `Audit ${number}`), click('Save checklist')],
    states: SAVE_STATES,
  },
  {
    name: 'people-invite',
    url: '/admin/people',
    steps: [
      click('Invite'),
      fillUnique('E-mail addresses', (number) => `ada.byron${number}@example.com`),
      click(/^Send/),
    ],
    states: SAVE_STATES,
  },
  {
    name: 'settings-save',
    url: '/admin/settings',
    steps: [fillUnique('Name', (number) => `Millbrook Depot ${number}`), click('Save settings')],
    states: SAVE_STATES,
  },
];

module.exports = { FORM_SCENES };
