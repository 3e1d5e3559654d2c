import { PING_RETENTION_DAYS } from './limits.js';
import { parseNumberInput } from './numberInput.js';
import { pickChanges } from '../utils/objects.js';

export function createOrganizationValues(organization) {
  const { name, timeZone, workingDays, workStart, workEnd, pingRetentionDays } = organization;
  return {
    name,
    timeZone,
    workingDays: [...workingDays].sort(),
    workStart,
    workEnd,
    pingRetentionDays: String(pingRetentionDays),
  };
}

/** Returns the API fields in which valid form `values` differ from `organization`. */
export function buildOrganizationChanges(values, organization) {
  const parseValues = (formValues) => ({
    ...formValues,
    name: formValues.name.trim(),
    workingDays: [...formValues.workingDays].sort(),
    pingRetentionDays: parseNumberInput(formValues.pingRetentionDays).value,
  });
  const original = parseValues(createOrganizationValues(organization));
  return pickChanges(original, parseValues(values));
}

/** Returns the message for an invalid retention period, or undefined. */
export function validateRetentionDays(text) {
  const { min, max } = PING_RETENTION_DAYS;
  const { value } = parseNumberInput(text);
  const isValid = Number.isInteger(value) && value >= min && value <= max;
  return isValid ? undefined : `Enter a whole number from ${min} to ${max}`;
}

/** Explains working hours (`HH:mm`) that do not end on the day on which they start. */
export function describeOvernightHours(workStart, workEnd) {
  if (!workStart || !workEnd || workStart < workEnd) {
    return null;
  }
  return workStart === workEnd
    ? 'Each working day lasts 24 hours.'
    : 'Each working day ends on the next day.';
}
