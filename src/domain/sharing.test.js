import { getSharingStatus, mergeWorkingPeriods } from './sharing.js';

const monday = { start: '2027-01-11T00:00:00Z', end: '2027-01-12T00:00:00Z' };
const tuesday = { start: '2027-01-12T00:00:00Z', end: '2027-01-13T00:00:00Z' };
const friday = { start: '2027-01-15T00:00:00Z', end: '2027-01-16T00:00:00Z' };
const conditions = { isEnabled: true, hasPermission: true, workingPeriods: [monday, friday] };

test('working periods that touch become one', () => {
  expect(mergeWorkingPeriods([monday, tuesday, friday])).toEqual([
    { start: monday.start, end: tuesday.end },
    friday,
  ]);
});

test.each([
  [{ isEnabled: null }, monday.start, { kind: 'off' }],
  [{ isEnabled: false }, monday.start, { kind: 'paused' }],
  [{ hasPermission: false }, monday.start, { kind: 'permissionNeeded' }],
  [{}, monday.start, { kind: 'sharing', changesAt: monday.end }],
  [{}, monday.end, { kind: 'outsideHours', changesAt: friday.start }],
  [{}, friday.end, { kind: 'hoursUnknown' }],
])('with %j at %s the status is %j', (overrides, time, expectedStatus) => {
  expect(getSharingStatus({ ...conditions, ...overrides }, Date.parse(time))).toEqual(
    expectedStatus,
  );
});
