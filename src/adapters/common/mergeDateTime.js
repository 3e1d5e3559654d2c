import { set, startOfToday } from 'date-fns';

/** Returns `value` with the date or the time (`mode`) of `selection`, in the device's time zone. */
export function mergeDateTime(mode, value, selection) {
  const fields =
    mode === 'date'
      ? { year: selection.getFullYear(), month: selection.getMonth(), date: selection.getDate() }
      : {
          hours: selection.getHours(),
          minutes: selection.getMinutes(),
          seconds: 0,
          milliseconds: 0,
        };
  return set(value ?? startOfToday(), fields);
}
