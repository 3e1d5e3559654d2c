import { View } from 'react-native';

import { NameCell } from './NameCell.js';
import { NoVisits } from './NoVisits.js';
import { RateBar } from './RateBar.js';
import { RATES } from './rates.js';
import { ReportTable } from './ReportTable.js';
import { useVisitsLink } from './useVisitsLink.js';
import { Text, useFontScale, useIsNarrow } from '../../../components/ui/index.js';
import { formatRate } from '../../../domain/reports.js';
import { formatCount, formatNumber, joinDetails } from '../../../utils/format.js';

const NAME_TITLES = { people: 'Person', sites: 'Site' };

function listColumns(nameTitle) {
  return [
    { title: nameTitle, sortKey: 'name', flex: 2, render: (row) => <NameCell row={row} /> },
    {
      title: 'Visits due',
      sortKey: 'dueCount',
      align: 'right',
      render: (row) => formatNumber(row.dueCount),
    },
    ...RATES.map((rate) => ({
      title: rate.label,
      sortKey: rate.key,
      align: 'right',
      render: (row) => <RateBar rate={rate} row={row} />,
    })),
  ];
}

function Completion({ row }) {
  // Enlarged text on a phone moves it below the row's title.
  const isEnlarged = useFontScale() >= 1.5;
  const align = useIsNarrow() && isEnlarged ? 'left' : 'right';
  return (
    <View>
      <Text variant="bodyStrong" align={align} isTabular>
        {formatRate(row.completionRate)} done
      </Text>
      <Text variant="secondary" align={align}>
        of {formatCount(row.dueCount, 'visit')}
      </Text>
    </View>
  );
}

function getRowProps(row) {
  const arrivalRates =
    row.verifiedCount > 0
      ? [`${formatRate(row.onTimeRate)} on time`, `${formatRate(row.mismatchRate)}\u00A0mismatch`]
      : ['No arrivals'];
  return {
    title: row.name,
    subtitle: joinDetails(...arrivalRates),
    trailing: <Completion row={row} />,
  };
}

export function RatesTable({ name, range, search }) {
  return (
    <ReportTable
      {...{ name, range, search, getRowProps }}
      label={`Rates by ${NAME_TITLES[name].toLowerCase()}`}
      columns={listColumns(NAME_TITLES[name])}
      emptyState={<NoVisits />}
      onRowPress={useVisitsLink(name, range)}
    />
  );
}
