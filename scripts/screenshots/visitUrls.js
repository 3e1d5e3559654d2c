const { randomUUID } = require('node:crypto');

const { roundToNearestMinutes } = require('date-fns');

const { createFactory } = require('../../e2e/support/factory.js');

const EVERY_ITEM_TYPE = [
  { label: 'Is the display stocked?', type: 'bool', required: true, expectedAnswer: true },
  { label: 'Fridge temperature', type: 'number', required: true, unit: '°C', min: 2, max: 8 },
  { label: 'Shelf position', type: 'choice', options: ['Eye level', 'Top', 'Bottom'] },
  { label: 'Photo of the shelf', type: 'photo', helpText: 'Include the whole display.' },
  { label: 'Anything else to report?', type: 'text' },
  { label: 'Manager’s signature', type: 'signature' },
];

const MANY_ITEMS = Array.from({ length: 45 }, (_, index) => ({
  label: `Is aisle ${index + 1} clear?`,
  type: 'bool',
}));

async function createVisit({ admin, employee }, items) {
  const template = await admin.post('/templates', { name: 'Shop audit', items });
  return admin.post('/visits', {
    id: randomUUID(),
    assigneeId: (await employee.get('/users/me')).id,
    siteId: (await admin.get('/sites', { search: 'Riverside' })).items[0].id,
    templateId: template.id,
    templateVersion: template.version,
    scheduledStart: roundToNearestMinutes(new Date(), { nearestTo: 15 }),
    notes: 'Ask for the duty manager.',
  });
}

/** Returns a scene's `url`, which plans a visit and applies `advanceVisit` to it. */
function createVisitUrl({ suffix = '', items = EVERY_ITEM_TYPE, advanceVisit } = {}) {
  return async (clients) => {
    const visit = await createVisit(clients, items);
    await advanceVisit?.(clients, visit);
    return `/visits/${visit.id}${suffix}`;
  };
}

function startVisit({ server, employee }, visit) {
  return createFactory(server).startVisit({ api: employee }, visit);
}

async function completeVisit({ server, employee }, visit) {
  const { items } = await employee.get(`/templates/${visit.templateId}/versions/1`);
  const answers = [
    { itemId: items[0].id, value: true },
    { itemId: items[1].id, value: 12.5, note: 'The door was left open.' },
  ];
  await createFactory(server).completeVisit({ api: employee }, visit, { answers });
}

async function completeCancelledVisit(clients, visit) {
  await clients.admin.post(`/visits/${visit.id}/cancellation`, { updatedAt: visit.updatedAt });
  await completeVisit(clients, visit);
}

function reportClosedSite({ employee }, visit) {
  const report = { reason: 'site_closed', note: 'Closed until Monday.', reportedAt: new Date() };
  return employee.post(`/visits/${visit.id}/incomplete-report`, report);
}

const VISIT_URLS = {
  planned: createVisitUrl(),
  unstartedChecklist: createVisitUrl({ suffix: '/checklist' }),
  checklist: createVisitUrl({ suffix: '/checklist', advanceVisit: startVisit }),
  longChecklist: createVisitUrl({
    suffix: '/checklist',
    items: MANY_ITEMS,
    advanceVisit: startVisit,
  }),
  completed: createVisitUrl({ advanceVisit: completeVisit }),
  completion: createVisitUrl({ suffix: '/completed', advanceVisit: completeVisit }),
  conflict: createVisitUrl({ advanceVisit: completeCancelledVisit }),
  notCompleted: createVisitUrl({ advanceVisit: reportClosedSite }),
};

module.exports = { VISIT_URLS };
