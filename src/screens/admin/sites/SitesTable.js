import { DataTable, Text, TitleCell } from '../../../components/ui/index.js';
import {
  formatDateTime,
  formatShortDate,
  joinDetails,
  UNKNOWN_VALUE,
} from '../../../utils/format.js';

const COLUMNS = [
  {
    title: 'Site',
    render: (site) => <TitleCell title={site.name} subtitle={site.address} />,
  },
  {
    title: 'Last visit',
    width: 110,
    render: ({ lastVisitAt }) => (lastVisitAt ? formatShortDate(lastVisitAt) : UNKNOWN_VALUE),
  },
  {
    title: 'Next visit',
    width: 180,
    render: ({ nextVisitAt }) =>
      nextVisitAt ? formatDateTime(nextVisitAt) : <Text variant="secondary">None planned</Text>,
  },
];

function getRowProps({ name, address, lastVisitAt, nextVisitAt }) {
  return {
    title: name,
    subtitle: address,
    children: (
      <Text variant="caption" color="caption">
        {joinDetails(
          lastVisitAt ? `Last: ${formatShortDate(lastVisitAt)}` : 'Not visited yet',
          nextVisitAt && `Next: ${formatDateTime(nextVisitAt)}`,
        )}
      </Text>
    ),
  };
}

export function SitesTable({ query, emptyState, onSitePress }) {
  return (
    <DataTable
      label="Sites"
      columns={COLUMNS}
      rows={query.data?.items ?? []}
      getRowProps={getRowProps}
      query={query}
      emptyState={emptyState}
      onRowPress={(site) => onSitePress(site.id)}
    />
  );
}
