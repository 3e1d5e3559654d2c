import { useFocusEffect } from '@react-navigation/native';
import { startOfToday } from 'date-fns';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { DistancesTable } from './DistancesTable.js';
import { ExportMenu } from './ExportMenu.js';
import { RatesTable } from './RatesTable.js';
import { ReportSummary } from './ReportSummary.js';
import { SortMenu } from './SortMenu.js';
import { OfflineBanner } from '../../../components/sync/OfflineBanner.js';
import {
  DateRangePicker,
  Inline,
  SearchField,
  SegmentedControl,
  Stack,
  TabPage,
  useIsWide,
  useSearchParam,
} from '../../../components/ui/index.js';
import {
  listReportPresets,
  MAX_REPORT_DAY_COUNT,
  parseReportRange,
  toRangeKeys,
} from '../../../domain/reports.js';
import { useRefetchReports } from '../../../hooks/reports.js';
import { formatDateRange } from '../../../utils/format.js';

const VIEWS = [
  { value: 'summary', label: 'Summary', Content: ReportSummary },
  { value: 'people', label: 'People', Content: RatesTable, searchLabel: 'Search people' },
  { value: 'sites', label: 'Sites', Content: RatesTable, searchLabel: 'Search sites' },
  { value: 'distances', label: 'Distance', Content: DistancesTable, searchLabel: 'Search people' },
];

export function ReportsScreen({ navigation, route: { params = {} } }) {
  const isWide = useIsWide();
  const { search, fieldProps } = useSearchParam();
  const refetchReports = useRefetchReports();
  const today = startOfToday();
  const dates = parseReportRange(params, today);
  const range = toRangeKeys(dates);
  const view = VIEWS.find(({ value }) => value === params.view) ?? VIEWS[0];
  const Toolbar = isWide ? Inline : Stack;

  // The tab stays mounted, so its numbers would otherwise be those of the first visit to it.
  useFocusEffect(
    useCallback(() => {
      refetchReports();
    }, [refetchReports]),
  );

  function openView(name, sort) {
    navigation.setParams({ view: name, sort, search: undefined });
  }

  const rangePicker = (
    <DateRangePicker
      label="Dates"
      value={dates}
      presets={listReportPresets(today)}
      maxDayCount={MAX_REPORT_DAY_COUNT}
      onChange={(nextDates) => navigation.setParams(toRangeKeys(nextDates))}
    />
  );

  return (
    <TabPage
      title="Reports"
      subtitle={formatDateRange(dates.from, dates.to)}
      width="full"
      isScrollable={false}
      actions={
        <>
          {isWide && rangePicker}
          <ExportMenu range={range} />
        </>
      }
    >
      <OfflineBanner />
      <Toolbar gap="sm" style={isWide && styles.wideToolbar}>
        {!isWide && rangePicker}
        <SegmentedControl
          label="Report"
          options={VIEWS}
          value={view.value}
          onChange={(name) => openView(name)}
          style={isWide && styles.views}
        />
        {view.searchLabel && (
          <Inline style={isWide && styles.search}>
            <SearchField label={view.searchLabel} style={styles.growing} {...fieldProps} />
            {!isWide && (
              <SortMenu
                name={view.value}
                value={params.sort}
                onChange={(sort) => navigation.setParams({ sort })}
              />
            )}
          </Inline>
        )}
      </Toolbar>
      <view.Content
        key={view.value}
        name={view.value}
        range={range}
        search={search}
        onOpenView={openView}
      />
    </TabPage>
  );
}

const styles = StyleSheet.create({
  growing: { flex: 1 },
  wideToolbar: { justifyContent: 'space-between' },
  views: { minWidth: 380 },
  search: { flexShrink: 1, width: 280 },
});
