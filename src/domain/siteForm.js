import { SITE_RADIUS_M } from './limits.js';
import { parseNumberInput } from './numberInput.js';
import { formatPosition, parsePosition } from './positionInput.js';
import { trimToNull } from '../utils/text.js';

const OPTIONAL_TEXT_FIELDS = ['contactName', 'contactPhone', 'accessNotes', 'externalId'];

/** Returns the form's text values for `site`, or for a new site. */
export function createSiteValues(site) {
  return {
    name: site?.name ?? '',
    address: site?.address ?? '',
    position: site ? formatPosition(site) : '',
    radiusM: String(site?.radiusM ?? SITE_RADIUS_M.default),
    ...Object.fromEntries(OPTIONAL_TEXT_FIELDS.map((name) => [name, site?.[name] ?? ''])),
  };
}

/** Returns the typed radius in metres, or undefined unless it is a whole number in range. */
export function parseRadius(text) {
  const { value, candidates } = parseNumberInput(text);
  // "1,500" is ambiguous in general, but only one of its readings is a whole number.
  return [value, ...(candidates ?? [])].find(
    (radiusM) =>
      Number.isInteger(radiusM) && radiusM >= SITE_RADIUS_M.min && radiusM <= SITE_RADIUS_M.max,
  );
}

/**
 * Converts valid form values to API fields. With `site`, it returns only the edited fields: the
 * form rounds coordinates, and resending them would add a version of the pin.
 */
export function buildSiteFields(values, site) {
  const fieldsByInput = {
    name: { name: values.name.trim() },
    address: { address: values.address.trim() },
    position: parsePosition(values.position).position,
    radiusM: { radiusM: parseRadius(values.radiusM) },
    ...Object.fromEntries(
      OPTIONAL_TEXT_FIELDS.map((name) => [name, { [name]: trimToNull(values[name]) }]),
    ),
  };
  const savedValues = site && createSiteValues(site);
  const editedInputs = Object.keys(fieldsByInput).filter(
    (name) => values[name] !== savedValues?.[name],
  );
  return Object.assign({}, ...editedInputs.map((name) => fieldsByInput[name]));
}
