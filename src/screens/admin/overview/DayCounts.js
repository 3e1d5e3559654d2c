import { useNavigation } from '@react-navigation/native';
import { differenceInMinutes, isSameDay } from 'date-fns';
import { useState } from 'react';

import {
  GroupedList,
  NumberStrip,
  PickerSheet,
  useFontScale,
  useIsWide,
} from '../../../components/ui/index.js';
import { ROUTES } from '../../../config/routes.js';
import { useActiveStaff } from '../../../hooks/dashboard.js';
import { getDayRange, toDateKey } from '../../../utils/dates.js';
import {
  formatDuration,
  formatNumber,
  formatRelativeDay,
  joinDetails,
} from '../../../utils/format.js';

/** Returns the caption of each count, by the count's name. */
function describeCounts(counts, day, now) {
  const { total, completed, late, missed, earliestStartedAt, unreviewedMismatches } = counts;
  const longestMinutes = Math.max(0, differenceInMinutes(now, earliestStartedAt));
  const dayName = isSameDay(day, now) ? 'today' : 'the day';
  return {
    planned: joinDetails(
      late > 0 && `${formatNumber(late)} running late`,
      missed > 0 && `${formatNumber(missed)} missed`,
    ),
    inProgress: earliestStartedAt && `longest ${formatDuration(longestMinutes)}`,
    completed: total > 0 && `${Math.floor((100 * completed) / total)}% of ${dayName}`,
    mismatches: unreviewedMismatches > 0 && `${formatNumber(unreviewedMismatches)} to review`,
    activeStaff: `of ${formatNumber(counts.staff)}`,
  };
}

function ActiveStaffSheet({ day, onClose }) {
  const navigation = useNavigation();
  const useItems = (search) => useActiveStaff(getDayRange(day), search);

  function openActivity({ id }) {
    onClose();
    navigation.navigate(ROUTES.PersonActivity, { userId: id, date: toDateKey(day) });
  }

  return (
    <PickerSheet
      hasAvatars
      title="Active staff"
      subtitle={formatRelativeDay(day)}
      emptyMessage="Nobody shared their location, worked on a visit or logged office work."
      useItems={useItems}
      onSelect={openActivity}
      onClose={onClose}
    />
  );
}

/** The counts of `day`, as dashes while `counts` is undefined. Each opens its list. */
export function DayCounts({ counts, day, now }) {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const variant = isWide ? 'large' : 'compact';
  // Enlarged text leaves no room for three counts in a row, so one strip wraps instead.
  const isSingleStrip = useFontScale() >= 1.3 || isWide;
  const [isStaffOpen, setIsStaffOpen] = useState(false);
  const details = counts ? describeCounts(counts, day, now) : {};
  const openVisits = (filter) => () =>
    navigation.navigate(ROUTES.AdminVisits, {
      from: toDateKey(day),
      to: toDateKey(day),
      ...filter,
    });

  const items = [
    ['planned', 'Planned', 'neutral', openVisits({ status: 'not_started' })],
    ['inProgress', 'In progress', 'accent', openVisits({ status: 'in_progress' })],
    ['completed', 'Completed', 'success', openVisits({ status: 'completed' })],
    ['mismatches', 'Mismatches', 'warning', openVisits({ mismatch: 'true' })],
    ['activeStaff', 'Active staff', 'info', () => setIsStaffOpen(true)],
  ].map(([name, label, tone, onPress]) => ({
    label,
    tone,
    onPress,
    value: formatNumber(counts?.[name]),
    // A blank caption keeps the strip's height while the counts load.
    detail: details[name] || ' ',
  }));
  const rows = isSingleStrip ? [items] : [items.slice(0, 3), items.slice(3)];

  return (
    <>
      <GroupedList>
        {rows.map((row) => (
          <NumberStrip key={row[0].label} items={row} variant={variant} hasCard={false} />
        ))}
      </GroupedList>
      {isStaffOpen && <ActiveStaffSheet day={day} onClose={() => setIsStaffOpen(false)} />}
    </>
  );
}
