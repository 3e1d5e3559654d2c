import { countCharacters, countJsonBytes } from '../utils/text.js';

/** Text lengths that the server accepts, in code points after trimming. */
export const TEXT_LIMITS = {
  organizationName: { min: 1, max: 120 },
  userName: { min: 1, max: 120 },
  visitNotes: { min: 0, max: 2000 },
  mismatchRemark: { min: 5, max: 500 },
  textAnswer: { min: 0, max: 5000 },
  answerNote: { min: 0, max: 500 },
  incompleteNote: { min: 0, max: 500 },
  officeLogTitle: { min: 1, max: 120 },
  officeLogDescription: { min: 0, max: 1000 },
  taskTitle: { min: 1, max: 200 },
  taskNotes: { min: 0, max: 2000 },
  siteName: { min: 1, max: 200 },
  siteAddress: { min: 0, max: 500 },
  siteContactName: { min: 0, max: 200 },
  siteContactPhone: { min: 0, max: 50 },
  siteAccessNotes: { min: 0, max: 2000 },
  siteExternalId: { min: 0, max: 100 },
  templateName: { min: 1, max: 120 },
  itemLabel: { min: 1, max: 200 },
  itemHelpText: { min: 0, max: 500 },
  itemOption: { min: 1, max: 100 },
  itemUnit: { min: 0, max: 20 },
};

export const SITE_RADIUS_M = { min: 10, max: 5000, default: 150 };
export const PING_RETENTION_DAYS = { min: 1, max: 3650 };
export const MAX_TEMPLATE_ITEMS = 200;
export const MAX_ITEM_OPTIONS = 30;
export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
export const MAX_INVITEE_COUNT = 500;
export const MAX_PHOTOS_PER_ITEM = 5;
// The API takes 1 MB of JSON, which includes the submission's other fields.
const MAX_ANSWERS_BYTES = 1_000_000;

/** Returns the message for a text outside `limit`, or undefined: a react-hook-form `validate`. */
export function validateLength(text, limit, requiredMessage = 'Fill this in') {
  const length = countCharacters(text);
  if (length > limit.max) {
    return `Use at most ${limit.max.toLocaleString()} characters`;
  }
  if (length < limit.min) {
    return limit.min === 1 ? requiredMessage : `Use at least ${limit.min} characters`;
  }
  return undefined;
}

/** Returns the message for a submission's `answers` that exceed one request, or undefined. */
export function validateAnswersSize(answers) {
  return countJsonBytes(answers) > MAX_ANSWERS_BYTES
    ? 'These answers are over the limit of 1 MB. Shorten the longest ones to submit.'
    : undefined;
}
