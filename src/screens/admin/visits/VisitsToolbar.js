import { ScrollView, StyleSheet } from 'react-native';

import { listRangePresets, toRangeParams } from './visitFilters.js';
import { usePersonItems, useSiteItems } from '../../../components/planning/pickerSources.js';
import { STATUS_FILTER_OPTIONS } from '../../../components/planning/statusFilters.js';
import {
  ChoiceChips,
  DateRangePicker,
  FilterSelect,
  Inline,
  SearchField,
  SearchPicker,
  Stack,
  useIsWide,
} from '../../../components/ui/index.js';
import { useSite } from '../../../hooks/sites.js';
import { useUser } from '../../../hooks/users.js';
import { UNKNOWN_VALUE } from '../../../utils/format.js';

const SINGLE_ROW_WIDTH = 1160;
const MISMATCH_OPTIONS = [{ value: 'true', label: 'Mismatch' }];

function RecordFilter({ id, record, onChange, ...pickerProps }) {
  return (
    <SearchPicker
      isCompact
      isClearable
      isLabelHidden
      value={id ? { id, name: record?.name ?? UNKNOWN_VALUE } : null}
      onChange={(item) => onChange(item?.id)}
      style={styles.recordFilter}
      {...pickerProps}
    />
  );
}

/** `onChange` receives the route parameters to change. */
export function VisitsToolbar({ filters, searchFieldProps, onChange }) {
  const isSingleRow = useIsWide(SINGLE_ROW_WIDTH);
  const assignee = useUser(filters.assigneeId).data;
  const site = useSite(filters.siteId).data;

  const searchField = (
    <SearchField
      label="Search people or sites"
      style={isSingleRow && styles.search}
      {...searchFieldProps}
    />
  );
  const controls = (
    <>
      <DateRangePicker
        label="Dates"
        value={filters.range}
        presets={listRangePresets()}
        onChange={(range) => onChange(toRangeParams(range))}
      />
      <FilterSelect
        label="Status"
        options={STATUS_FILTER_OPTIONS}
        value={filters.status}
        onChange={(status) => onChange({ status })}
      />
      <RecordFilter
        label="Person"
        placeholder="Everyone"
        id={filters.assigneeId}
        record={assignee}
        useItems={usePersonItems}
        hasAvatars
        onChange={(assigneeId) => onChange({ assigneeId })}
      />
      <RecordFilter
        label="Site"
        placeholder="All sites"
        id={filters.siteId}
        record={site}
        useItems={useSiteItems}
        onChange={(siteId) => onChange({ siteId })}
      />
      <ChoiceChips
        label="Flags"
        isMultiple
        options={MISMATCH_OPTIONS}
        value={filters.hasMismatch ? ['true'] : []}
        onChange={([mismatch]) => onChange({ mismatch })}
      />
    </>
  );

  return isSingleRow ? (
    <Inline shouldWrap>
      {searchField}
      {controls}
    </Inline>
  ) : (
    <Stack gap="sm">
      {searchField}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <Inline>{controls}</Inline>
      </ScrollView>
    </Stack>
  );
}

const styles = StyleSheet.create({
  search: { width: 260 },
  recordFilter: { maxWidth: 200 },
});
