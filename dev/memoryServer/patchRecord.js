import { HttpError } from './HttpError.js';

/** Applies an admin's edit, which carries the record's `updatedAt` and may archive it. */
export function patchRecord(collection, id, { updatedAt, isArchived, ...changes }) {
  if (updatedAt !== collection.get(id).updatedAt) {
    throw new HttpError(409, 'stale_record', 'Someone else has just changed this.');
  }
  const now = new Date().toJSON();
  const archiveChanges = isArchived !== undefined && { archivedAt: isArchived ? now : null };
  return collection.update(id, { ...changes, ...archiveChanges, updatedAt: now });
}
