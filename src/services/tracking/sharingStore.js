import { createId } from '../../utils/ids.js';
import { createUserStorage } from '../userStorage.js';

/**
 * @typedef {object} SharingPeriod
 * @property {string} id
 * @property {string} startedAt
 * @property {string | null} endedAt
 * @property {'paused' | 'permission_needed' | 'signed_out' | null} endReason
 */

/**
 * @typedef {object} SharingRecord
 * @property {boolean | null} isEnabled The switch. Null until the user first turns it on.
 * @property {SharingPeriod | null} latestPeriod
 * @property {SharingPeriod[]} unsentPeriods Oldest first.
 */

const RECORD_KEY = 'record';
const INITIAL_RECORD = { isEnabled: null, latestPeriod: null, unsentPeriods: [] };

/** Persists one user's switch and the periods by which the server judges this device's pings. */
export function createSharingStore({ storage, locks }, userId) {
  const records = createUserStorage(storage, userId, 'sharing');

  /** @returns {Promise<SharingRecord>} */
  async function read() {
    return (await records.read(RECORD_KEY)) ?? INITIAL_RECORD;
  }

  /** @returns {Promise<SharingRecord>} */
  function update(transform) {
    return locks.runExclusive(`sharing/${userId}`, async () => {
      const record = await read();
      const nextRecord = transform(record);
      if (nextRecord !== record) {
        await records.write(RECORD_KEY, nextRecord);
      }
      return nextRecord;
    });
  }

  return {
    read,
    setEnabled: (isEnabled) => update((record) => ({ ...record, isEnabled })),
    openPeriod: () => update(openPeriod),
    endPeriod: (endReason) => update((record) => endPeriod(record, endReason)),
    /** Queues an open period again, to learn whether the server has ended it. */
    resendOpenPeriod: () =>
      update((record) => (hasOpenPeriod(record) ? putPeriod(record, record.latestPeriod) : record)),
    confirmPeriod: (sentPeriod, savedPeriod) =>
      update((record) => confirmPeriod(record, sentPeriod, savedPeriod)),
  };
}

function hasOpenPeriod(record) {
  return record.latestPeriod?.endedAt === null;
}

function createPeriod() {
  return { id: createId(), startedAt: new Date().toISOString(), endedAt: null, endReason: null };
}

function putPeriod(record, period) {
  const otherPeriods = record.unsentPeriods.filter(({ id }) => id !== period.id);
  return { ...record, latestPeriod: period, unsentPeriods: [...otherPeriods, period] };
}

function openPeriod(record) {
  if (!hasOpenPeriod(record)) {
    return putPeriod(record, createPeriod());
  }
  const wasClockSetBack = Date.parse(record.latestPeriod.startedAt) > Date.now();
  return wasClockSetBack
    ? putPeriod(record, { ...record.latestPeriod, startedAt: new Date().toISOString() })
    : record;
}

/** Without an open period, an empty one carries the new `endReason` to the server. */
function endPeriod(record, endReason) {
  if (record.isEnabled === null || record.latestPeriod?.endReason === endReason) {
    return record;
  }
  const period = hasOpenPeriod(record) ? record.latestPeriod : createPeriod();
  const endedAt = hasOpenPeriod(record) ? new Date().toISOString() : period.startedAt;
  return putPeriod(record, { ...period, endedAt, endReason });
}

function confirmPeriod(record, sentPeriod, savedPeriod) {
  const isEndedByServer =
    hasOpenPeriod(record) && record.latestPeriod.id === savedPeriod.id && savedPeriod.endedAt;
  return {
    ...record,
    latestPeriod: isEndedByServer ? savedPeriod : record.latestPeriod,
    // A period that changed during its upload stays queued.
    unsentPeriods: record.unsentPeriods.filter(
      (period) => JSON.stringify(period) !== JSON.stringify(sentPeriod),
    ),
  };
}
