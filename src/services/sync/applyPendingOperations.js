import { getDefinition } from './operations/index.js';

// Keeps a result's identity while its inputs are unchanged, so that memoized rows skip rendering.
const lastResults = new WeakMap();

function applyOperation(record, operation) {
  const lastResult = lastResults.get(operation);
  if (lastResult && lastResult.input === record) {
    return lastResult.output;
  }
  const { type, payload, failure, userId } = operation;
  const nextRecord = getDefinition(type).apply(record, payload, userId);
  const hasFailed = failure !== null || record?.syncStatus === 'failed';
  const output = nextRecord && { ...nextRecord, syncStatus: hasFailed ? 'failed' : 'pending' };
  lastResults.set(operation, { input: record, output });
  return output;
}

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
  for (const operation of operations) {
    const record = applyOperation(recordsById.get(operation.recordId), operation);
    if (record) {
      recordsById.set(operation.recordId, record);
    } else {
      recordsById.delete(operation.recordId);
    }
  }
  return [...recordsById.values()];
}
