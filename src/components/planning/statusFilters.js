import { DISPLAY_STATUSES } from '../../domain/visitStatus.js';

const FILTERED_STATUSES = [
  'planned',
  'late',
  'missed',
  'verified',
  'in_progress',
  'completed',
  'not_completed',
  'cancelled',
];

/** The values of the API's `status` filter, as FilterSelect options. */
export const STATUS_FILTER_OPTIONS = [
  { value: undefined, label: 'All statuses' },
  { value: 'open', label: 'Still to do' },
  { value: 'not_started', label: 'Not started' },
  ...FILTERED_STATUSES.map((value) => ({ value, label: DISPLAY_STATUSES[value].label })),
];

/** Returns `status` if it is a known filter. It may come from an edited URL. */
export function parseStatusFilter(status) {
  return STATUS_FILTER_OPTIONS.find((option) => option.value === status)?.value;
}
