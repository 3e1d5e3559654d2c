import { getDefinition } from './operations/index.js';

/**
 * Returns `records` as they will be once `operations` are delivered. Records that an operation
 * creates are appended, so callers filter and sort the result. Each affected record gains
 * `syncStatus`: `failed` if the server rejected one of its operations, otherwise `pending`.
 *
 * @param {object[]} records
 * @param {import('./operationStorage.js').Operation[]} operations Those of the records' resource.
 */
export function applyPendingOperations(records, operations) {
  if (operations.length === 0) {
    return records;
  }
  const recordsById = new Map(records.map((record) => [record.id, record]));
  for (const { type, recordId, payload, failure, userId } of operations) {
    const record = recordsById.get(recordId);
    const nextRecord = getDefinition(type).apply(record, payload, userId);
    if (nextRecord) {
      const hasFailed = failure !== null || record?.syncStatus === 'failed';
      recordsById.set(recordId, { ...nextRecord, syncStatus: hasFailed ? 'failed' : 'pending' });
    } else {
      recordsById.delete(recordId);
    }
  }
  return [...recordsById.values()];
}
