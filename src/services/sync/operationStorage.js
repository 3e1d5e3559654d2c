import { createUserStorage } from '../userStorage.js';

/**
 * @typedef {object} Operation
 * @property {string} id
 * @property {string} userId The author.
 * @property {number} formatVersion
 * @property {number} sequence Position in the queue; increases even if the clock is set back.
 * @property {string} type A key of the operation registry.
 * @property {string} resource The first element of the query keys that the operation affects.
 * @property {string} recordId
 * @property {object} payload
 * @property {string} createdAt
 * @property {string[]} uploadedPhotoKeys
 * @property {{code: string, message: string} | null} failure Set when the server rejected it.
 */

export const OPERATION_FORMAT_VERSION = 1;

export function createOperationStorage(storage, userId) {
  return createUserStorage(storage, userId, 'operations');
}
