import { validateAnswer } from './checklistAnswers.js';
import { MAX_ITEM_OPTIONS, TEXT_LIMITS, validateLength } from './limits.js';
import { parseNumberInput } from './numberInput.js';
import { createId } from '../utils/ids.js';
import { trimToNull } from '../utils/text.js';

/**
 * A checklist item while it is edited. `options` has one option a line, and `min` and `max` are the
 * text as typed. Settings of other types are kept, so that changing the type back loses nothing.
 *
 * @typedef {{id: string, label: string, type: string, required: boolean, helpText: string,
 *   options: string, expectedAnswer: boolean | string | null, unit: string, min: string,
 *   max: string}} ItemValues
 */

export const ITEM_TYPES = {
  bool: { label: 'Yes or no', icon: 'check-square' },
  choice: { label: 'Single choice', icon: 'list' },
  number: { label: 'Number', icon: 'hash' },
  text: { label: 'Text', icon: 'align-left' },
  photo: { label: 'Photo', icon: 'camera' },
  signature: { label: 'Signature', icon: 'edit-3' },
};

/** @returns {ItemValues} The values of an API item, or of a new item that has only a `type`. */
export function createItemValues(item) {
  return {
    id: item.id ?? createId(),
    label: item.label ?? '',
    type: item.type,
    required: item.required ?? true,
    helpText: item.helpText ?? '',
    options: (item.options ?? []).join('\n'),
    expectedAnswer: item.expectedAnswer ?? null,
    unit: item.unit ?? '',
    min: String(item.min ?? ''),
    max: String(item.max ?? ''),
  };
}

export function createTemplateValues({ name, items }) {
  return { name, items: items.map(createItemValues) };
}

function splitOptions(text) {
  return text.split('\n').map(trimToNull).filter(Boolean);
}

/** Returns the values that the item's expected answer can take. */
export function listPossibleAnswers({ type, options }) {
  if (type === 'bool') {
    return [true, false];
  }
  return type === 'choice' ? [...new Set(splitOptions(options))] : [];
}

/** Converts `ItemValues` to an API item, without the settings that its type does not have. */
export function buildItem(values) {
  const { id, type, required, expectedAnswer } = values;
  const possibleAnswers = listPossibleAnswers(values);
  const parseBound = (text) => (type === 'number' ? (parseNumberInput(text).value ?? null) : null);
  return {
    id,
    type,
    required,
    label: values.label.trim(),
    helpText: trimToNull(values.helpText),
    options: type === 'choice' ? possibleAnswers : [],
    expectedAnswer: possibleAnswers.includes(expectedAnswer) ? expectedAnswer : null,
    unit: type === 'number' ? trimToNull(values.unit) : null,
    min: parseBound(values.min),
    max: parseBound(values.max),
  };
}

function validateOptions(text) {
  const options = splitOptions(text);
  if (options.length < 2 || options.length > MAX_ITEM_OPTIONS) {
    return `Enter 2 to ${MAX_ITEM_OPTIONS} options, one on each line`;
  }
  const repeatedOption = options.find((option, index) => options.indexOf(option) !== index);
  if (repeatedOption) {
    return `“${repeatedOption}” is listed twice`;
  }
  const isTooLong = options.some((option) => validateLength(option, TEXT_LIMITS.itemOption));
  return isTooLong ? `Keep each option to ${TEXT_LIMITS.itemOption.max} characters` : undefined;
}

function validateNumberSettings(values) {
  const validateBound = (value) => validateAnswer({ type: 'number' }, { value });
  const { min, max } = buildItem(values);
  const isReversed = min !== null && max !== null && max < min;
  return {
    unit: validateLength(values.unit, TEXT_LIMITS.itemUnit),
    min: validateBound(values.min),
    max: isReversed ? `Enter ${min} or more` : validateBound(values.max),
  };
}

function validateItem(values) {
  return {
    label: validateLength(values.label, TEXT_LIMITS.itemLabel, 'Enter the question'),
    helpText: validateLength(values.helpText, TEXT_LIMITS.itemHelpText),
    options: values.type === 'choice' ? validateOptions(values.options) : undefined,
    ...(values.type === 'number' && validateNumberSettings(values)),
  };
}

/** Returns `{path, message, itemIndex?}` for each invalid field, in the order of the form. */
export function listTemplateErrors({ name, items }) {
  return [
    { path: 'name', message: validateLength(name, TEXT_LIMITS.templateName, 'Enter a name') },
    ...items.flatMap((item, itemIndex) =>
      Object.entries(validateItem(item)).map(([field, message]) => ({
        path: `items.${itemIndex}.${field}`,
        message,
        itemIndex,
      })),
    ),
  ].filter((error) => error.message);
}

/** Lists what differs between two API versions of a template, such as "2 added". */
export function listVersionChanges(version, previousVersion) {
  const previousItems = new Map(previousVersion.items.map((item) => [item.id, item]));
  const keptItems = version.items.filter((item) => previousItems.has(item.id));
  const keptIds = keptItems.map((item) => item.id);
  const counts = {
    added: version.items.length - keptItems.length,
    changed: keptItems.filter(
      (item) => JSON.stringify(item) !== JSON.stringify(previousItems.get(item.id)),
    ).length,
    removed: previousItems.size - keptItems.length,
  };
  const previousOrder = [...previousItems.keys()].filter((id) => keptIds.includes(id));
  return [
    version.name !== previousVersion.name && 'renamed',
    ...Object.entries(counts).map(([change, count]) => count > 0 && `${count} ${change}`),
    previousOrder.some((id, index) => id !== keptIds[index]) && 'reordered',
  ].filter(Boolean);
}
