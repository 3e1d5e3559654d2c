import { matchesSearch } from '../utils/search.js';

const NO_CONTACT_AFTER_MS = 15 * 60_000;
const nameCollator = new Intl.Collator(undefined, { sensitivity: 'base' });

/**
 * @typedef {import('../services/api/schema').components['schemas']} Schemas
 * @typedef {Schemas['LiveSnapshot']} LiveSnapshot
 * @typedef {Schemas['LiveLocation']} LiveLocation
 * @typedef {{time: number, position?: LiveLocation, notSharing?: Schemas['NotSharingUser']}} LiveChange
 */

/**
 * Returns `changes` with the users of a pushed event. Server processes push independently, so an
 * event can be older than one that arrived before it.
 *
 * @param {Map<string, LiveChange>} changes By user ID.
 * @param {LiveSnapshot & {userIds: string[]}} event
 */
export function addLiveEvent(changes, event) {
  const time = Date.parse(event.serverTime);
  const positions = indexByUserId(event.items);
  const notSharingUsers = indexByUserId(event.notSharing);
  const nextChanges = new Map(changes);
  for (const userId of event.userIds) {
    if (time >= (changes.get(userId)?.time ?? 0)) {
      const change = { position: positions.get(userId), notSharing: notSharingUsers.get(userId) };
      nextChanges.set(userId, { time, ...change });
    }
  }
  return nextChanges;
}

/** Returns the polled `snapshot` with the `changes` that are newer than it. */
export function applyLiveChanges(snapshot, changes) {
  const snapshotTime = Date.parse(snapshot.serverTime);
  const newerChanges = new Map([...changes].filter(([, { time }]) => time > snapshotTime));
  if (newerChanges.size === 0) {
    return snapshot;
  }
  const mergePeople = (people, changeKey) =>
    people
      .filter(({ userId }) => !newerChanges.has(userId))
      .concat([...newerChanges.values()].flatMap((change) => change[changeKey] ?? []));
  return {
    ...snapshot,
    items: mergePeople(snapshot.items, 'position'),
    notSharing: mergePeople(snapshot.notSharing, 'notSharing'),
  };
}

/** Returns the position's `state`, or `no_contact` when it is older than 15 minutes. */
export function getLiveState(position, serverNow) {
  const ageMs = serverNow - Date.parse(position.recordedAt);
  return ageMs > NO_CONTACT_AFTER_MS ? 'no_contact' : position.state;
}

/** Returns the people whose name or current site matches `search`, by name. */
export function filterPeople(people, search) {
  return people
    .filter(({ name, siteName }) => !search || matchesSearch(search, name, siteName))
    .sort(compareNames);
}

/** The ID breaks ties, so that an update never swaps two rows. */
function compareNames(a, b) {
  return nameCollator.compare(a.name, b.name) || (a.userId < b.userId ? -1 : 1);
}

function indexByUserId(people) {
  return new Map(people.map((person) => [person.userId, person]));
}
