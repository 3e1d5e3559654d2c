import { formatCount, formatNumber } from '../../../utils/format.js';

/** `key` is the field of the API's rows, and their sort key. */
export const RATES = [
  {
    key: 'completionRate',
    label: 'Completed',
    tone: 'success',
    describeCounts: (row) =>
      `${formatNumber(row.completedCount)} of ${formatCount(row.dueCount, 'visit')} due`,
    definition:
      'Completed visits out of those due. A visit is due once it is finished or its day is over. Cancelled visits don’t count.',
  },
  {
    key: 'onTimeRate',
    label: 'On time',
    tone: 'info',
    describeCounts: (row) =>
      `${formatNumber(row.onTimeCount)} of ${formatCount(row.verifiedCount, 'arrival')}`,
    definition:
      'Arrivals no later than 15 minutes after the planned start, out of all arrivals. Verifying the location marks the arrival.',
  },
  {
    key: 'mismatchRate',
    label: 'Mismatch',
    tone: 'warning',
    describeCounts: (row) =>
      `${formatNumber(row.mismatchCount)} of ${formatCount(row.verifiedCount, 'arrival')}`,
    definition:
      'Arrivals where the location didn’t match the site or couldn’t be found, out of all arrivals.',
  },
];
