import { useState } from 'react';

import { getVisitRowProps, listVisitColumns } from './visitColumns.js';
import { parseFilters, toApiFilters } from './visitFilters.js';
import { VisitsToolbar } from './VisitsToolbar.js';
import { NewVisitButton } from '../../../components/planning/NewVisitButton.js';
import { SelectionBar } from '../../../components/planning/SelectionBar.js';
import { useVisitActions } from '../../../components/planning/useVisitActions.js';
import { OfflineBanner } from '../../../components/sync/OfflineBanner.js';
import {
  DataTable,
  EmptyState,
  NoResults,
  TabPage,
  useIsWide,
  useSearchParam,
} from '../../../components/ui/index.js';
import { ROUTES } from '../../../config/routes.js';
import { useNow } from '../../../hooks/useNow.js';
import { useVisitList } from '../../../hooks/visits/adminVisits.js';

const DETAILS_MIN_WIDTH = 1280;

export function AdminVisitsScreen({ navigation, route }) {
  const now = useNow(60_000);
  const hasDetails = useIsWide(DETAILS_MIN_WIDTH);
  const { search, fieldProps } = useSearchParam();
  const filters = parseFilters(route.params);
  const { query, visits } = useVisitList(toApiFilters(filters, search));
  const [selectedIds, setSelectedIds] = useState(new Set());
  const clearSelection = () => setSelectedIds(new Set());
  const actions = useVisitActions({ onChanged: clearSelection });
  // A selected visit that the filters hide is never changed.
  const selectedVisits = visits.filter((visit) => selectedIds.has(visit.id));
  const isFiltered = Object.entries(route.params ?? {}).some(
    ([name, value]) => value && name !== 'sort',
  );

  const emptyState = isFiltered ? (
    <NoResults search={search} onClear={() => navigation.replaceParams({})} />
  ) : (
    <EmptyState
      icon="calendar"
      title="No upcoming visits"
      message="Plan one, or import sites with their weekly plan."
      actionLabel="Plan a visit"
      onAction={() => navigation.navigate(ROUTES.VisitForm)}
    />
  );

  return (
    <TabPage
      title="Visits"
      width="full"
      isScrollable={false}
      actions={<NewVisitButton />}
      footer={
        selectedVisits.length > 0 && (
          <SelectionBar visits={selectedVisits} actions={actions} onClose={clearSelection} />
        )
      }
    >
      <OfflineBanner />
      <VisitsToolbar
        filters={filters}
        searchFieldProps={fieldProps}
        onChange={(params) => navigation.setParams(params)}
      />
      <DataTable
        label="Visits"
        columns={listVisitColumns({ now, hasDetails, listMenuItems: actions.listMenuItems })}
        rows={visits}
        getRowProps={(visit) => getVisitRowProps(visit, now)}
        query={query}
        emptyState={emptyState}
        sort={filters.sort}
        onSortChange={(sort) => navigation.setParams({ sort })}
        selectedIds={selectedIds}
        onSelectionChange={setSelectedIds}
        onRowPress={(visit) => navigation.navigate(ROUTES.VisitPanel, { visitId: visit.id })}
      />
      {actions.dialogs}
    </TabPage>
  );
}
