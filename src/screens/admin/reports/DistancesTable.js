import { useState } from 'react';

import { DailyDistancesSheet } from './DailyDistancesSheet.js';
import { NameCell } from './NameCell.js';
import { ReportTable } from './ReportTable.js';
import { Avatar, EmptyState, Text } from '../../../components/ui/index.js';
import { formatCount, formatKilometers, formatNumber, joinDetails } from '../../../utils/format.js';

const formatAverage = (row) => formatKilometers(row.distanceM / row.days.length);
const formatLongest = (row) => formatKilometers(Math.max(...row.days.map((day) => day.distanceM)));

function renderTotal(row) {
  return (
    <Text variant="bodyStrong" isTabular>
      {formatKilometers(row.distanceM)}
    </Text>
  );
}

const COLUMNS = [
  { title: 'Person', sortKey: 'name', flex: 2, render: (row) => <NameCell row={row} /> },
  { title: 'Days shared', align: 'right', render: (row) => formatNumber(row.days.length) },
  { title: 'Daily average', align: 'right', render: formatAverage },
  { title: 'Longest day', align: 'right', render: formatLongest },
  { title: 'Total', sortKey: 'distanceM', align: 'right', render: renderTotal },
];

function getRowProps(row) {
  return {
    title: row.name,
    subtitle: joinDetails(formatCount(row.days.length, 'day'), `${formatAverage(row)} a day`),
    leading: <Avatar name={row.name} />,
    trailing: renderTotal(row),
  };
}

export function DistancesTable({ name, range, search }) {
  const [person, setPerson] = useState(null);
  return (
    <>
      <ReportTable
        {...{ name, range, search, getRowProps }}
        label="Distance by person"
        columns={COLUMNS}
        emptyState={
          <EmptyState
            icon="navigation"
            title="No travel on these dates"
            message="Distance is recorded while someone shares their location during working hours."
          />
        }
        onRowPress={setPerson}
      />
      {person && <DailyDistancesSheet person={person} onClose={() => setPerson(null)} />}
    </>
  );
}
