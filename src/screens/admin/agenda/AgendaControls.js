import { StyleSheet } from 'react-native';

import { STATUS_FILTER_OPTIONS } from '../../../components/planning/statusFilters.js';
import {
  DateStepper,
  Inline,
  SearchField,
  SegmentedControl,
  StatusChip,
  ToolbarButton,
  useIsWide,
} from '../../../components/ui/index.js';
import { DISPLAY_STATUSES } from '../../../domain/visitStatus.js';
import { toDateKey } from '../../../utils/dates.js';
import { formatDateRange, formatShortDay } from '../../../utils/format.js';
import { ToolbarFilter } from '../ToolbarFilter.js';

const LEGEND_MIN_WIDTH = 1360;
const LEGEND_STATUSES = ['planned', 'in_progress', 'completed', 'late', 'not_completed'];
const VIEW_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
];

/** Chooses the view and the date. `onChange` receives the route parameters to change. */
export function PeriodControls({ day, days, onChange }) {
  const isWide = useIsWide();
  const view = days.length > 1 ? 'week' : 'day';
  const weekText = formatDateRange(days[0], days.at(-1));
  return (
    <Inline shouldWrap gap={isWide ? 'md' : 'sm'}>
      <SegmentedControl
        label="View"
        options={VIEW_OPTIONS}
        value={view}
        onChange={(value) => onChange({ view: value === 'week' ? value : undefined })}
        style={!isWide && styles.phoneSegments}
      />
      <DateStepper
        value={day}
        unit={view}
        text={view === 'week' ? weekText : formatShortDay(day)}
        hasIcon={false}
        onChange={(date) => onChange({ date: toDateKey(date) })}
        style={!isWide && styles.phoneStepper}
      />
    </Inline>
  );
}

export function FilterControls({ searchFieldProps, status, onChange, onStartSelecting }) {
  const isWide = useIsWide();
  const hasLegend = useIsWide(LEGEND_MIN_WIDTH);
  return (
    <Inline shouldWrap>
      <SearchField
        label="Search people or sites"
        placeholder={isWide ? 'Search people or sites' : 'Search'}
        style={isWide ? styles.search : styles.phoneSearch}
        {...searchFieldProps}
      />
      <ToolbarFilter
        label="Status"
        options={STATUS_FILTER_OPTIONS}
        style={styles.status}
        value={status}
        onChange={(value) => onChange({ status: value })}
      />
      {onStartSelecting && (
        <ToolbarButton
          label="Select"
          icon="check-square"
          variant="secondary"
          onPress={onStartSelecting}
        />
      )}
      {hasLegend && (
        <Inline aria-hidden style={styles.legend}>
          {LEGEND_STATUSES.map((name) => (
            <StatusChip key={name} {...DISPLAY_STATUSES[name]} />
          ))}
        </Inline>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  phoneSegments: { flexGrow: 1 },
  phoneStepper: { flexGrow: 20 },
  search: { width: 260 },
  phoneSearch: { flex: 1 },
  status: { maxWidth: '45%' },
  legend: { flex: 1, justifyContent: 'flex-end' },
});
