import { describeClockDifference, describeEvent, describeReceipt } from './visitHistory.js';

const createTimestamp = (hour, minute) => new Date(2026, 2, 3, hour, minute).toJSON();

test.each([
  ['reassigned', { fromUserName: 'Maya', toUserName: 'Jonas' }, 'Reassigned from Maya to Jonas'],
  ['edited', { fields: ['durationMinutes', 'notes'] }, 'Changed the duration and notes'],
  ['verified', { mismatch: true }, 'Location verified with a remark'],
  ['not_completed', { reason: 'no_access' }, 'Not completed: no access'],
  ['reviewed', { kinds: ['unexpected_answer', 'mismatch'] }, 'Reviewed: failed check, mismatch'],
])('describes a %s event', (kind, details, expected) => {
  expect(describeEvent({ kind, details })).toBe(expected);
});

test.each([
  ['an immediate upload', createTimestamp(9, 6), null, null],
  ['a queued upload', createTimestamp(8, 52), null, 'saved offline, received 09:06'],
  ['an immediate upload from a slow clock', createTimestamp(7, 6), 7200, 'received 09:06'],
])('describes the receipt of %s', (_name, occurredAt, clockDifferenceSeconds, expected) => {
  const receivedAt = createTimestamp(9, 6);

  expect(describeReceipt({ occurredAt, receivedAt, clockDifferenceSeconds })).toBe(expected);
});

test('reports the largest clock difference with its direction', () => {
  const history = [null, 600, -3600].map((clockDifferenceSeconds) => ({
    userName: 'Maya',
    clockDifferenceSeconds,
  }));

  expect(describeClockDifference(history)).toBe('The clock on Maya’s device was 1\u00a0h ahead.');
});
