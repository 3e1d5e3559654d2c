import { createVisit } from './createVisit.js';
import { createOfficeLog, deleteOfficeLog, updateOfficeLog } from './officeLog.js';
import { reportIncompleteVisit } from './reportIncompleteVisit.js';
import { startVisit } from './startVisit.js';
import { submitChecklist } from './submitChecklist.js';
import { createTask, deleteTask, updateTask } from './task.js';
import { verifyVisit } from './verifyVisit.js';

/**
 * @typedef {object} OperationDefinition
 * @property {string} resource The first element of the query keys that it affects.
 * @property {(payload: object) => string} getRecordId Operations on one record are sent in order.
 * @property {(payload: object) => {title: string, subject: string}} describe For the Sync screen.
 * @property {(record: object | undefined, payload: object, userId: string) => object | undefined}
 *   apply Returns the record as it will be after delivery; undefined when there is none.
 * @property {(api: import('../../api/api.js').Api, payload: object, sentAt: string) => Promise<object>}
 *   send Must be idempotent. The response must echo `payload.id`, or else the record's ID.
 * @property {(response: object) => object | null} [getRecord] When the response is not the record.
 * @property {(payload: object) => string[]} [getPhotoKeys] Photos to upload first.
 * @property {boolean} [isDeletion] It then replaces rejected operations on its record.
 */

// The keys are stored on devices as each operation's `type`: renaming one strands queued work.
const DEFINITIONS = {
  createVisit,
  verifyVisit,
  startVisit,
  submitChecklist,
  reportIncompleteVisit,
  createOfficeLog,
  updateOfficeLog,
  deleteOfficeLog,
  createTask,
  updateTask,
  deleteTask,
};

export function isKnownType(type) {
  return Object.hasOwn(DEFINITIONS, type);
}

/** @returns {OperationDefinition} */
export function getDefinition(type) {
  if (!isKnownType(type)) {
    throw new Error(`Unknown operation type: ${type}`);
  }
  return DEFINITIONS[type];
}

export function listPhotoKeys({ type, payload }) {
  return getDefinition(type).getPhotoKeys?.(payload) ?? [];
}

export function describeOperation({ type, payload }) {
  return getDefinition(type).describe(payload);
}
