import { useNavigation, useRoute } from '@react-navigation/native';

import { DataTable, NoResults } from '../../../components/ui/index.js';
import { useReportTable } from '../../../hooks/reports.js';

/** A DataTable of the report `name`, sorted by the route's `sort` parameter. */
export function ReportTable({ name, range, search, columns, emptyState, ...tableProps }) {
  const navigation = useNavigation();
  const requestedSort = useRoute().params?.sort ?? '';
  const isKnownSort = columns.some(({ sortKey }) => sortKey === requestedSort.replace(/^-/, ''));
  const sort = isKnownSort ? requestedSort : 'name';
  const query = useReportTable(name, range, { search, sort });
  const noResults = (
    <NoResults
      search={search}
      hasFilters={false}
      onClear={() => navigation.setParams({ search: undefined })}
    />
  );

  return (
    <DataTable
      columns={columns}
      rows={query.data?.items ?? []}
      query={query}
      emptyState={search ? noResults : emptyState}
      sort={sort}
      onSortChange={(nextSort) => navigation.setParams({ sort: nextSort })}
      {...tableProps}
    />
  );
}
