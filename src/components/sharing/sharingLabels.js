import { differenceInCalendarDays, differenceInHours, format } from 'date-fns';

import { formatTime } from '../../utils/format.js';

const HOURS_PER_DAY = 24;

function formatResumeTime(time, now) {
  const day = { 0: '', 1: 'tomorrow ' }[differenceInCalendarDays(time, now)];
  return `${day ?? `on ${format(time, 'EEEE')} `}at ${formatTime(time)}`;
}

function describeActiveSharing({ status, signalProblem, isClockAhead }, now) {
  if (isClockAhead) {
    return { tone: 'warning', icon: 'clock', text: 'Correct this device’s clock to share' };
  }
  if (signalProblem === 'servicesOff') {
    return { tone: 'warning', icon: 'alert-triangle', text: 'Location is off on this device' };
  }
  if (signalProblem) {
    return { tone: 'warning', icon: 'radio', text: 'Waiting for an accurate position' };
  }
  const endsWithinDay = differenceInHours(status.changesAt, now) < HOURS_PER_DAY;
  const text = endsWithinDay ? `Sharing until ${formatTime(status.changesAt)}` : 'Sharing now';
  return { tone: 'success', icon: 'navigation', text };
}

/**
 * Returns the `text`, `tone` and `icon` that explain the state of `useSharing`, and a
 * `standaloneText` where `text` is unclear without a "Location sharing" title.
 */
export function describeSharing(sharing, now) {
  const { kind, changesAt } = sharing.status;
  switch (kind) {
    case 'sharing':
      return describeActiveSharing(sharing, now);
    case 'outsideHours':
      return {
        tone: 'neutral',
        icon: 'moon',
        text: `Outside working hours. Resumes ${formatResumeTime(changesAt, now)}`,
      };
    case 'permissionNeeded':
      return {
        tone: 'warning',
        icon: 'alert-triangle',
        text: 'Permission needed',
        standaloneText: 'Sharing needs permission',
      };
    case 'hoursUnknown':
      return {
        tone: 'neutral',
        icon: 'wifi-off',
        text: 'Starts once your working hours load',
        standaloneText: 'Sharing starts once your working hours load',
      };
    case 'paused':
      return {
        tone: 'neutral',
        icon: 'pause',
        text: 'Paused',
        standaloneText: 'Location sharing is paused',
      };
    default:
      return {
        tone: 'neutral',
        icon: 'navigation',
        text: 'Off',
        standaloneText: 'Location sharing is off',
      };
  }
}
