// The API answers a change to a record that another device deleted with its tombstone.
const getRecord = (response) => (response.isDeleted ? null : response);

/**
 * Defines the operations on a record that only its owner writes. Payloads:
 *
 * - `create`: the record's fields, with `id`.
 * - `update`: `{record, changes, editedAt?}`. Only `changes` are sent, so that edits from two
 *   devices merge. `record` is shown if the cache no longer holds it.
 * - `remove`: `{record, editedAt?}`.
 */
export function definePersonalRecordOperations({ resource, path, noun }) {
  return {
    create: {
      resource,
      getRecord,
      getRecordId: ({ id }) => id,
      describe: ({ title }) => ({ title: `New ${noun}`, subject: title }),
      apply: (record, payload) => record ?? payload,
      send: (api, payload, sentAt) => api.post(path, { ...payload, sentAt }),
    },
    update: {
      resource,
      getRecord,
      getRecordId: ({ record }) => record.id,
      describe: ({ record, changes }) => ({
        title: `Changed ${noun}`,
        subject: changes.title ?? record.title,
      }),
      apply: (record, payload) => ({ ...(record ?? payload.record), ...payload.changes }),
      send: (api, { record, changes, editedAt }, sentAt) =>
        api.patch(`${path}/${record.id}`, { ...changes, editedAt, sentAt }),
    },
    remove: {
      resource,
      getRecord,
      isDeletion: true,
      getRecordId: ({ record }) => record.id,
      describe: ({ record }) => ({ title: `Deleted ${noun}`, subject: record.title }),
      apply: () => undefined,
      send: (api, { record, editedAt }) =>
        api.delete(`${path}/${record.id}`, { params: { editedAt } }),
    },
  };
}
