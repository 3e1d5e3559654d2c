/** Icons by display status, where there is no room for its label. A planned visit has none. */
export const STATUS_ICONS = {
  late: 'alert-triangle',
  missed: 'alert-circle',
  verified: 'map-pin',
  mismatch: 'alert-triangle',
  location_unavailable: 'alert-triangle',
  in_progress: 'play',
  completed: 'check',
  not_completed: 'x-circle',
  cancelled: 'slash',
};
