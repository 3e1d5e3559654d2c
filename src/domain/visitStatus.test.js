import { getDisplayStatus, getLocationFlag, getNextStep, isOpenVisit } from './visitStatus.js';

const NOW = new Date('2027-01-12T10:15:00Z');
const CLOSED_AFTER_START = {
  status: 'in_progress',
  incompleteReason: 'site_closed',
  verification: { userId: 'maya', startedAt: NOW },
};

test.each([
  [{ status: 'planned', scheduledStart: '2027-01-12T10:00:01Z' }, 'planned'],
  [{ status: 'planned', scheduledStart: '2027-01-12T10:00:00Z' }, 'late'],
  [{ status: 'planned', scheduledStart: '2027-01-11T10:00:00Z', isMissed: true }, 'missed'],
  [{ status: 'verified', isMissed: true }, 'verified'],
  [{ status: 'verified', mismatch: true }, 'mismatch'],
  [{ status: 'verified', mismatch: true, locationUnavailable: true }, 'location_unavailable'],
  [{ status: 'in_progress', mismatch: true }, 'in_progress'],
  [{ status: 'in_progress', incompleteReason: 'unsafe' }, 'not_completed'],
  [{ status: 'cancelled', incompleteReason: 'unsafe' }, 'cancelled'],
  [{ status: 'completed', mismatch: true }, 'completed'],
  [{ status: 'completed', isReassigned: true }, 'reassigned'],
])('displays %j as %s', (visit, expected) => {
  expect(getDisplayStatus(visit, NOW)).toBe(expected);
});

test('keeps the mismatch flag after completion', () => {
  expect(getLocationFlag({ status: 'completed', mismatch: true })).toBe('mismatch');
});

test.each([
  [{ status: 'planned' }, true],
  [{ status: 'in_progress' }, true],
  [{ status: 'planned', incompleteReason: 'site_closed' }, false],
  [{ status: 'completed' }, false],
  [{ status: 'cancelled' }, false],
])('decides whether %j is open', (visit, expected) => {
  expect(isOpenVisit(visit)).toBe(expected);
});

test.each([
  [{ status: 'planned' }, 'verify'],
  [{ status: 'verified' }, 'start'],
  [{ status: 'in_progress' }, 'checklist'],
  [{ status: 'completed', submission: {} }, null],
  [{ status: 'planned', isReassigned: true }, null],
  [{ status: 'cancelled', conflict: {}, verification: { startedAt: null } }, null],
  [{ status: 'cancelled', conflict: {}, verification: { startedAt: NOW } }, 'checklist'],
  [{ ...CLOSED_AFTER_START, incompleteReport: { userId: 'admin' } }, 'checklist'],
  [{ ...CLOSED_AFTER_START, incompleteReport: { userId: 'maya' } }, null],
])('finds the next step of %j to be %s', (visit, expected) => {
  expect(getNextStep(visit)).toBe(expected);
});
