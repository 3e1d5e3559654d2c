const {
  disconnectNetwork,
  holdChanges,
  refuseChanges,
  TEXT_STATES,
} = require('./employeeSteps.js');
const { APPEARANCE_STATES, RECORD_STATES } = require('./states.js');
const { click, fill, waitForText } = require('./steps.js');
const { VISIT_URLS } = require('./visitUrls.js');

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
const SIGN = [click(/^Sign: /), drawSignature];
const TAKE_PHOTO = [click(/^Add photo/), click('Take photo')];
const ANSWER = [click('Yes', 'radio'), fill('Fridge temperature', '12,5')];
const SUBMIT_OFFLINE = [holdChanges, ...ANSWER, disconnectNetwork, click('Submit')];
const SUBMIT_REFUSED = [
  refuseChanges,
  ...ANSWER,
  click('Submit'),
  waitForText('This wasn’t sent.'),
];

const VISIT_SCENES = [
  {
    name: 'today-waiting',
    url: VISIT_URLS.checklist,
    steps: [...SUBMIT_OFFLINE, click('Back to Today')],
  },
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
  { name: 'visit-unknown', url: '/visits/00000000-0000-4000-8000-000000000000' },
  { name: 'visit-not-completed', url: VISIT_URLS.notCompleted },
  { name: 'visit-completed', url: VISIT_URLS.completed, states: APPEARANCE_STATES },
  { name: 'visit-conflict', url: VISIT_URLS.conflict },
  { name: 'checklist-not-started', url: VISIT_URLS.unstartedChecklist },
  { name: 'checklist', url: VISIT_URLS.checklist, states: RECORD_STATES },
  {
    name: 'checklist-started',
    url: VISIT_URLS.checklist,
    steps: [fill('Fridge temperature', '4.5'), click('Yes', 'radio'), click('Eye level', 'radio')],
  },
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
  { name: 'checklist-camera', url: VISIT_URLS.checklist, steps: [click(/^Add photo/)] },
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
    steps: SUBMIT_OFFLINE,
  },
  {
    name: 'completion-sending',
    url: VISIT_URLS.checklist,
    steps: [holdChanges, ...ANSWER, click('Submit')],
  },
  { name: 'completion-refused', url: VISIT_URLS.checklist, steps: SUBMIT_REFUSED },
  {
    name: 'sync-failed',
    url: VISIT_URLS.checklist,
    steps: [...SUBMIT_REFUSED, click('Review')],
    states: APPEARANCE_STATES,
  },
  {
    name: 'sync-discard',
    url: VISIT_URLS.checklist,
    steps: [...SUBMIT_REFUSED, click('Review'), click(/^Discard /)],
  },
];

module.exports = { VISIT_SCENES };
