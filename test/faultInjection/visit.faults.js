import { createFactory } from '../../e2e/support/factory.js';
import { startServer } from '../../e2e/support/server.js';
import { createId } from '../../src/utils/ids.js';
import { savePhotos } from '../factories/operations.js';
import { injectFaults } from '../faults.js';
import { createDevice } from './device.js';
import { FAULT_CASES } from './faultCases.js';

const STEP_PATHS = {
  create: '/visits',
  verify: '/verification',
  start: '/start',
  photos: '/photos',
  submit: '/submissions',
};
const ITEMS = [
  { id: 'stocked', label: 'Is the display stocked?', type: 'bool', required: true },
  { id: 'shelf', label: 'Photo of the shelf', type: 'photo', required: true },
];

let server;
let factory;
let accounts;
let site;

beforeAll(async () => {
  server = await startServer();
  factory = createFactory(server);
  accounts = {
    admin: await factory.getAdmin(),
    author: await factory.createUser(),
    colleague: await factory.createUser(),
  };
  site = await factory.createSite();
});

afterAll(() => server.stop());

function listOperations({ visitId, template }, answers) {
  const now = new Date().toJSON();
  const step = { visitId, siteName: site.name };
  const fix = { lat: site.lat, lng: site.lng, accuracyM: 10, siteVersion: site.version };
  const checklist = { templateId: template.id, templateVersion: template.version };
  return [
    ['createVisit', { id: visitId, site, scheduledStart: now, ...checklist }],
    ['verifyVisit', { ...step, ...fix, verifiedAt: now }],
    ['startVisit', { ...step, startedAt: now }],
    ['submitChecklist', { ...step, id: createId(), answers, submittedAt: now }],
  ];
}

/** Sends the queue, lets the user recover from a fault, and retries without the backoff delay. */
async function synchronizeQueue(run) {
  await run.device.services.queue.sendNow();
  const { recover } = run;
  run.recover = null;
  await recover?.();
  await run.device.services.queue.sendNow();
}

async function performVisit(run, answers, isOnline) {
  const { network } = run.device.adapters;
  network.setOnline(isOnline);
  for (const [type, payload] of listOperations(run, answers)) {
    await run.device.services.queue.enqueue(type, payload);
    if (isOnline) {
      await synchronizeQueue(run);
    }
  }
  network.setOnline(true);
  await synchronizeQueue(run);
}

describe.each([
  ['sent step by step', true],
  ['done offline', false],
])('a visit %s', (_, isOnline) => {
  describe.each(Object.keys(STEP_PATHS))('at the %s step', (step) => {
    test.each(Object.keys(FAULT_CASES))('survives %s', async (faultName) => {
      const { admin, author } = accounts;
      const device = await createDevice(server.url, author);
      const template = await factory.createTemplate({ name: createId(), items: ITEMS });
      const run = { ...accounts, device, template, step, visitId: createId() };
      const photoKeys = await savePhotos(device.adapters, author.id, 3);
      const answers = [
        { itemId: 'stocked', value: false },
        { itemId: 'shelf', photoKeys },
      ];
      const fault = FAULT_CASES[faultName](run);
      // The queue retries whatever an interceptor throws, so a failed assertion is kept for later.
      const unexpectedErrors = [];
      const observedFault = async (config, send) => {
        try {
          return await fault(config, send);
        } catch (error) {
          unexpectedErrors.push(...(error.isAxiosError ? [] : [error]));
          throw error;
        }
      };
      const faults = step === 'photos' ? [null, observedFault] : [observedFault];
      const remainingFaults = injectFaults(device.adapters, STEP_PATHS[step], faults);

      await performVisit(run, answers, isOnline);

      expect([...remainingFaults, ...unexpectedErrors]).toEqual([]);
      expect(device.services.queue.getState()).toEqual([]);
      const visit = await admin.api.get(`/visits/${run.visitId}`);
      expect(visit.submissions).toMatchObject([{ userId: author.id, answers }]);
      expect(visit.verifications).toMatchObject([{ userId: author.id, mismatch: false }]);
      expect(visit.hasConflict).toBe(Boolean(run.hasAdminChange));
      expect(visit.status === 'completed').toBe(!run.hasAdminChange);
      for (const photoKey of photoKeys) {
        const config = { responseType: 'arraybuffer' };
        const photo = await device.services.api.get(`/photos/${photoKey}`, config);
        expect(photo.byteLength).toBeGreaterThan(0);
      }
    });
  });
});
