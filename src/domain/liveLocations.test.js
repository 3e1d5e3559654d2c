import { addLiveEvent, applyLiveChanges, getLiveState } from './liveLocations.js';
import { buildLiveLocation, buildNotSharingUser } from '../../test/factories/locations.js';

const position = buildLiveLocation({ lat: 1, recordedAt: '2027-01-11T10:00:00Z' });
const snapshot = { serverTime: '2027-01-11T10:00:10Z', items: [position], notSharing: [] };

function buildEvent(second, { items = [], notSharing = [] }) {
  return {
    serverTime: `2027-01-11T10:00:${second}Z`,
    userIds: [position.userId],
    items,
    notSharing,
  };
}

const buildMove = (second, lat) => buildEvent(second, { items: [{ ...position, lat }] });
const applyEvents = (...events) =>
  applyLiveChanges(snapshot, events.reduce(addLiveEvent, new Map()));

test('a pushed position replaces the polled one', () => {
  expect(applyEvents(buildMove('11', 2)).items).toEqual([{ ...position, lat: 2 }]);
});

test('an event older than the poll is ignored', () => {
  expect(applyEvents(buildMove('09', 2))).toBe(snapshot);
});

test('an event that arrives after a newer one is ignored', () => {
  expect(applyEvents(buildMove('12', 3), buildMove('11', 2)).items[0].lat).toBe(3);
});

test('a pause moves the person out of the positions', () => {
  const notSharing = [buildNotSharingUser({ userId: position.userId, reason: 'paused' })];

  expect(applyEvents(buildEvent('11', { notSharing }))).toMatchObject({ items: [], notSharing });
});

test.each([
  ['10:15:00', 'travelling'],
  ['10:15:01', 'no_contact'],
])('at %s a position from 10:00 is %s', (time, expectedState) => {
  expect(getLiveState(position, Date.parse(`2027-01-11T${time}Z`))).toBe(expectedState);
});
