import { useNavigation, useRoute } from '@react-navigation/native';
import { startOfDay } from 'date-fns';

import { DateStepper } from '../../../components/ui/index.js';
import { useNow } from '../../../hooks/useNow.js';
import { parseDateKey, toDateKey } from '../../../utils/dates.js';

/** Returns the day that the route's `date` parameter names, or today. */
export function useActivityDate() {
  const now = useNow();
  return parseDateKey(useRoute().params?.date) ?? startOfDay(now);
}

export function ActivityDateStepper() {
  const navigation = useNavigation();
  return (
    <DateStepper
      value={useActivityDate()}
      maximumDate={startOfDay(useNow())}
      onChange={(date) => navigation.setParams({ date: toDateKey(date) })}
    />
  );
}
