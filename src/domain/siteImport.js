/** The fields that a file's column can hold, by their API names. */
export const IMPORT_FIELD_LABELS = {
  name: 'Name',
  address: 'Address',
  lat: 'Latitude',
  lng: 'Longitude',
  coordinates: 'Latitude and longitude',
  externalId: 'Your ID',
  radiusM: 'Radius',
  contactName: 'Contact',
  contactPhone: 'Phone',
  accessNotes: 'Access notes',
  person: 'Visit: person',
  weekdays: 'Visit: weekday',
  time: 'Visit: time',
  duration: 'Visit: duration',
  checklist: 'Visit: checklist',
};

export const ROW_STATUSES = {
  error: { label: 'Error', filterLabel: 'Errors', tone: 'danger' },
  duplicate: { label: 'Duplicate', filterLabel: 'Duplicates', tone: 'warning' },
  new: { label: 'New', tone: 'success' },
  updated: { label: 'Updated', tone: 'info' },
  unchanged: { label: 'Unchanged', tone: 'neutral' },
};

const ALPHABET_LENGTH = 26;

/** Returns a spreadsheet's letters for a zero-based column index: A to Z, then AA. */
export function formatColumnLetters(index) {
  const prefix =
    index >= ALPHABET_LENGTH ? formatColumnLetters(Math.floor(index / ALPHABET_LENGTH) - 1) : '';
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (index % ALPHABET_LENGTH));
}

/** Gives `field` to one column and takes it from any other. Only the address can have several. */
export function assignColumnField(columnFields, columnIndex, field) {
  return columnFields.map((currentField, index) => {
    if (index === columnIndex) {
      return field;
    }
    return currentField === field && field !== 'address' ? null : currentField;
  });
}

export function isSkippedRow({ status }) {
  return status === 'error' || status === 'duplicate';
}

export function countAcceptedSites({ counts }) {
  return counts.new + counts.updated + counts.unchanged;
}

export function countSkippedRows({ counts }) {
  return counts.error + counts.duplicate;
}
