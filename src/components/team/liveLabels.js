import { isSameDay } from 'date-fns';

import { getLiveState } from '../../domain/liveLocations.js';
import { formatInitials, formatShortDate, formatTime } from '../../utils/format.js';

/** The label, the status tone and the marker's tone of each result of `getLiveState`. */
export const LIVE_STATES = {
  on_site: { label: 'On site', tone: 'accent', markerTone: 'accent' },
  travelling: { label: 'Travelling', tone: 'info', markerTone: 'info' },
  office_work: { label: 'Office work', tone: 'neutral', markerTone: 'strong' },
  no_contact: { label: 'No contact', tone: 'warning', markerTone: 'neutral' },
};

const NOT_SHARING_LABELS = {
  not_started: 'Hasn’t turned on sharing',
  paused: 'Paused',
  permission_needed: 'Location permission needed',
  signed_out: 'Signed out',
  outside_hours: 'Outside working hours',
  no_position: 'No position yet today',
};
const TIMED_REASONS = ['paused', 'signed_out'];

export function describePosition(position, serverNow) {
  const state = getLiveState(position, serverNow);
  if (state === 'no_contact') {
    return position.siteName
      ? `Last seen at ${position.siteName}`
      : `No contact since ${formatTime(position.recordedAt)}`;
  }
  return state === 'on_site' ? `At ${position.siteName}` : LIVE_STATES[state].label;
}

export function describeNotSharing({ reason, since }, serverNow) {
  const label = NOT_SHARING_LABELS[reason];
  if (!since || !TIMED_REASONS.includes(reason)) {
    return label;
  }
  return isSameDay(since, serverNow)
    ? `${label} at ${formatTime(since)}`
    : `${label} on ${formatShortDate(since)}`;
}

/** Returns the `MapView` marker of a live position; its ID is the user's. */
export function createPersonMarker(position, serverNow) {
  return {
    id: position.userId,
    kind: 'person',
    lat: position.lat,
    lng: position.lng,
    label: formatInitials(position.name),
    tone: LIVE_STATES[getLiveState(position, serverNow)].markerTone,
  };
}
