import { TEXT_LIMITS, validateLength } from './limits.js';
import { parseNumberInput } from './numberInput.js';
import { trimToNull } from '../utils/text.js';

/**
 * An answer while it is edited. A number item's `value` is the text as typed.
 *
 * @typedef {{value?: string | boolean | null, photoKeys?: string[], note?: string}} DraftAnswer
 * @typedef {Record<string, DraftAnswer>} DraftAnswers Keyed by item ID.
 */

const MISSING_MESSAGES = { photo: 'Add a photo to submit', signature: 'Add a signature to submit' };

/** "No" and 0 are answers; whitespace is not. */
export function isAnswered(answer) {
  if (answer?.photoKeys?.length > 0) {
    return true;
  }
  const value = answer?.value ?? null;
  return typeof value === 'string' ? trimToNull(value) !== null : value !== null;
}

/** Returns the API value of a draft answer, or null if it is blank or does not parse. */
export function parseAnswerValue(item, answer) {
  const value = answer?.value ?? null;
  if (typeof value !== 'string') {
    return value;
  }
  return item.type === 'number' ? (parseNumberInput(value).value ?? null) : trimToNull(value);
}

/** Whether an API value differs from the item's expected answer or lies outside its range. */
export function isUnexpectedValue(item, value) {
  if ((value ?? null) === null) {
    return false;
  }
  if (item.type === 'number') {
    return value < (item.min ?? -Infinity) || value > (item.max ?? Infinity);
  }
  return value !== (item.expectedAnswer ?? value);
}

function validateNumber(text) {
  const { error, candidates } = parseNumberInput(text);
  if (error === 'ambiguous') {
    return `Did you mean ${candidates.join(' or ')}?`;
  }
  return error && 'Enter a number, such as 12.5';
}

/** Returns the message that blocks Submit, or undefined. An unexpected answer never blocks it. */
export function validateAnswer(item, answer) {
  if (!isAnswered(answer)) {
    return item.required ? (MISSING_MESSAGES[item.type] ?? 'Answer this to submit') : undefined;
  }
  const valueError =
    (item.type === 'number' && validateNumber(answer.value)) ||
    (item.type === 'text' && validateLength(answer.value, TEXT_LIMITS.textAnswer));
  return valueError || validateLength(getNote(item, answer), TEXT_LIMITS.answerNote);
}

/** A note explains an unexpected answer, so it is dropped once the answer is corrected. */
function getNote(item, answer) {
  return isUnexpectedValue(item, parseAnswerValue(item, answer)) ? trimToNull(answer.note) : null;
}

/** Converts valid draft answers to the API's answers, in item order and without blank ones. */
export function buildSubmissionAnswers(items, answers) {
  return items
    .filter((item) => isAnswered(answers[item.id]))
    .map((item) => {
      const answer = answers[item.id];
      if (item.type === 'photo') {
        return { itemId: item.id, photoKeys: answer.photoKeys };
      }
      const note = getNote(item, answer);
      return { itemId: item.id, value: parseAnswerValue(item, answer), ...(note && { note }) };
    });
}

/** The inverse of `buildSubmissionAnswers`. It keeps only the photos in `keptPhotoKeys`. */
export function buildDraftAnswers(submissionAnswers, keptPhotoKeys) {
  return Object.fromEntries(
    submissionAnswers.map(({ itemId, value, note, photoKeys }) => [
      itemId,
      photoKeys
        ? { photoKeys: photoKeys.filter((key) => keptPhotoKeys.includes(key)) }
        : { value: typeof value === 'number' ? String(value) : value, note },
    ]),
  );
}

/** Returns the photo keys of a list of draft or submitted answers. */
export function collectPhotoKeys(answers) {
  return answers.flatMap((answer) => answer.photoKeys ?? []);
}

/** Returns "2 to 8", "at least 2", "at most 8", or null for an item without a range. */
export function formatRange({ min = null, max = null }) {
  if (min !== null && max !== null) {
    return `${min} to ${max}`;
  }
  if (min !== null) {
    return `at least ${min}`;
  }
  return max === null ? null : `at most ${max}`;
}

export function formatAnswerValue(item, value) {
  if (item.type === 'bool') {
    return value ? 'Yes' : 'No';
  }
  return item.unit ? `${value} ${item.unit}` : String(value);
}

/** Returns the expected answer or range of an item, such as "Yes" or "2 to 8 °C". */
export function formatExpectation(item) {
  return item.type === 'number'
    ? formatAnswerValue(item, formatRange(item))
    : formatAnswerValue(item, item.expectedAnswer);
}
