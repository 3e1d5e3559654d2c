import { addHours, getISODay, isValid, startOfHour } from 'date-fns';

import { parseDateKey, toDateKey } from '../../../utils/dates.js';
import { trimToNull } from '../../../utils/text.js';

const DEFAULT_DURATION_MINUTES = 30;
const DEFAULT_HOUR = 9;

/** Form field names by the field paths in the API's validation errors. */
export const FIELD_NAMES_BY_PATH = {
  siteId: 'sites',
  siteIds: 'sites',
  assigneeId: 'assignee',
  scheduledStart: 'start',
  'recurrence.endsOn': 'endsOn',
};

/** `start` is an ISO timestamp, a `yyyy-MM-dd` day or absent. */
function parseStart(start, now) {
  const nextHour = addHours(startOfHour(now), 1);
  const day = parseDateKey(start);
  if (day) {
    day.setHours(DEFAULT_HOUR);
    return start === toDateKey(now) ? nextHour : day;
  }
  return isValid(new Date(start)) ? new Date(start) : nextHour;
}

function getRecurrenceValues(series) {
  return {
    frequency: series?.frequency ?? 'none',
    interval: series?.interval ?? 1,
    weekdays: series?.weekdays ?? [],
    endsOn: parseDateKey(series?.endsOn),
  };
}

const getSite = (visit) => ({ id: visit.siteId, name: visit.siteName });
const getAssignee = (visit) => ({ id: visit.assigneeId, name: visit.assigneeName });

export function getEditedVisitValues(visit) {
  return {
    scope: 'visit',
    sites: [getSite(visit)],
    assignee: getAssignee(visit),
    start: new Date(visit.scheduledStart),
    durationMinutes: visit.durationMinutes,
    templateId: visit.templateId,
    notes: visit.notes ?? '',
    ...getRecurrenceValues(visit.series),
  };
}

/** A follow-up copies what the other arguments leave open from the `original` visit. */
export function getNewVisitValues(
  { site, assignee, start, original, templates },
  now = new Date(),
) {
  const template =
    templates.find(({ id }) => id === original?.templateId) ??
    templates.find(({ isDefault }) => isDefault) ??
    (templates.length === 1 ? templates[0] : undefined);
  return {
    scope: 'visit',
    sites: [site ?? (original && getSite(original))].filter(Boolean),
    assignee: assignee ?? (original ? getAssignee(original) : null),
    start: parseStart(start, now),
    durationMinutes: original?.durationMinutes ?? DEFAULT_DURATION_MINUTES,
    templateId: template?.id ?? null,
    notes: original?.notes ?? '',
    ...getRecurrenceValues(null),
  };
}

/** With no weekday chosen, a weekly visit repeats on the weekday of its start. */
export function getEffectiveWeekdays({ weekdays, start }) {
  return weekdays.length > 0 ? weekdays : [getISODay(start)];
}

/** Returns the API fields that a visit and a series have in common. */
export function toPlan(values) {
  return {
    assigneeId: values.assignee.id,
    scheduledStart: values.start.toISOString(),
    durationMinutes: values.durationMinutes,
    templateId: values.templateId,
    notes: trimToNull(values.notes),
  };
}

export function toRecurrence({ frequency, interval, weekdays, endsOn }) {
  return {
    frequency,
    interval,
    weekdays: frequency === 'weekly' ? [...weekdays].sort() : [],
    endsOn: endsOn && toDateKey(endsOn),
  };
}
