import { HttpError } from './HttpError.js';

/** Records by ID, in insertion order. */
function createCollection() {
  const records = new Map();

  function get(id) {
    if (!records.has(id)) {
      throw new HttpError(404, 'not_found', "This doesn't exist any more.");
    }
    return records.get(id);
  }

  function put(record) {
    records.set(record.id, record);
    return record;
  }

  return {
    get,
    put,
    find: (id) => records.get(id),
    list: (predicate = () => true) => [...records.values()].filter(predicate),
    update: (id, changes) => put({ ...get(id), ...changes }),
    remove: (id) => records.delete(id),
  };
}

/** Returns an object that creates a collection the first time that its name is read. */
export function createDatabase() {
  return new Proxy({}, { get: (collections, name) => (collections[name] ??= createCollection()) });
}

/** Returns `items` as the only page of a list response. */
export function createPage(items) {
  return { items, nextCursor: null };
}

/** Whether `timestamp` is in the query's half-open `from`/`to` range. Either bound is optional. */
export function isInRange(timestamp, { from, to }) {
  const time = new Date(timestamp);
  return (!from || time >= new Date(from)) && (!to || time < new Date(to));
}
