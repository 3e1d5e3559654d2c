import { DataTable, Text } from '../../../components/ui/index.js';
import {
  formatDateTime,
  formatShortDate,
  joinDetails,
  UNKNOWN_VALUE,
} from '../../../utils/format.js';

const COLUMNS = [
  {
    title: 'Site',
    render: (site) => (
      <>
        <Text variant="bodyStrong" numberOfLines={1}>
          {site.name}
        </Text>
        {Boolean(site.address) && (
          <Text variant="secondary" numberOfLines={1}>
            {site.address}
          </Text>
        )}
      </>
    ),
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
