const { FORM_SCENES } = require('./adminFormScenes.js');
const {
  createPersonUrl,
  createRecordUrl,
  createVisitUrl,
  getInvitedPersonUrl,
} = require('./adminUrls.js');
const { APPEARANCE_STATES, LIST_STATES, RECORD_STATES } = require('./states.js');

const NO_MATCH = 'search=zzz';

const SCENES = [
  { name: 'overview', url: '/admin/overview', states: LIST_STATES },
  { name: 'needs-attention', url: '/admin/needs-attention', states: LIST_STATES },
  { name: 'live-map', url: '/admin/live-map', states: LIST_STATES },
  { name: 'live-map-no-results', url: `/admin/live-map?${NO_MATCH}` },
  {
    name: 'live-map-person',
    url: createPersonUrl('/admin/live-map?userId=:id'),
    states: APPEARANCE_STATES,
  },
  { name: 'agenda', url: '/admin/agenda', states: LIST_STATES },
  { name: 'agenda-week', url: '/admin/agenda?view=week', states: APPEARANCE_STATES },
  { name: 'agenda-no-results', url: `/admin/agenda?${NO_MATCH}` },
  { name: 'visits', url: '/admin/visits', states: LIST_STATES },
  { name: 'visits-no-results', url: `/admin/visits?${NO_MATCH}` },
  {
    name: 'visit-mismatch',
    url: createVisitUrl('/admin/visits/:id', 'mismatch=true'),
    states: RECORD_STATES,
  },
  { name: 'visit-planned', url: createVisitUrl('/admin/visits/:id', 'status=planned') },
  { name: 'sites', url: '/admin/sites', states: LIST_STATES },
  { name: 'sites-map', url: '/admin/sites?view=map' },
  { name: 'sites-no-results', url: `/admin/sites?${NO_MATCH}` },
  { name: 'site', url: createRecordUrl('/admin/sites/:id', '/sites'), states: RECORD_STATES },
  { name: 'checklists', url: '/admin/checklists', states: LIST_STATES },
  { name: 'people', url: '/admin/people', states: LIST_STATES },
  { name: 'people-no-results', url: `/admin/people?${NO_MATCH}` },
  { name: 'person', url: createPersonUrl('/admin/people/:id'), states: RECORD_STATES },
  { name: 'person-invited', url: getInvitedPersonUrl, states: APPEARANCE_STATES },
  {
    name: 'person-activity',
    url: createPersonUrl('/admin/people/:id/activity'),
    states: RECORD_STATES,
  },
  { name: 'reports', url: '/admin/reports', states: LIST_STATES },
  { name: 'reports-people', url: '/admin/reports?view=people', states: APPEARANCE_STATES },
  { name: 'reports-sites', url: '/admin/reports?view=sites' },
  { name: 'reports-distances', url: '/admin/reports?view=distances', states: APPEARANCE_STATES },
  { name: 'reports-no-results', url: `/admin/reports?view=people&${NO_MATCH}` },
  { name: 'settings', url: '/admin/settings', states: RECORD_STATES },
  { name: 'more', url: '/admin/more', states: APPEARANCE_STATES, widths: [320, 390, 820] },
];

/** @type {import('./capture.js').Scene[]} */
const ADMIN_SCENES = [...SCENES, ...FORM_SCENES].map((scene) => ({
  role: 'admin',
  ...scene,
  name: `admin-${scene.name}`,
}));

module.exports = { ADMIN_SCENES };
