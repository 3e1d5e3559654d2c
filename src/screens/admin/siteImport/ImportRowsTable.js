import { useMemo } from 'react';

import { DataTable, Stack, StatusChip, Text, TitleCell } from '../../../components/ui/index.js';
import { isSkippedRow, ROW_STATUSES } from '../../../domain/siteImport.js';
import { joinDetails } from '../../../utils/format.js';

const getName = (row) => row.name ?? 'No name';

function RowNotes({ row }) {
  const color = isSkippedRow(row) ? ROW_STATUSES[row.status].tone : 'textSecondary';
  return (
    <Stack gap="xs">
      {Boolean(row.scheduleText) && <Text variant="secondary">{row.scheduleText}</Text>}
      {row.messages.map((message) => (
        <Text key={message} variant="secondary" color={color}>
          {message}
        </Text>
      ))}
    </Stack>
  );
}

const COLUMNS = [
  { title: 'Row', width: 64, render: (row) => row.number },
  {
    title: 'Site',
    render: (row) => <TitleCell title={getName(row)} subtitle={row.address} />,
  },
  { title: 'Status', width: 120, render: (row) => <StatusChip {...ROW_STATUSES[row.status]} /> },
  { title: 'Details', render: (row) => <RowNotes row={row} /> },
];

function getRowProps(row) {
  return {
    title: getName(row),
    subtitle: joinDetails(`Row ${row.number}`, row.address),
    trailing: <StatusChip {...ROW_STATUSES[row.status]} />,
    children: <RowNotes row={row} />,
  };
}

/** The rows of an import summary, numbered as in the file. */
export function ImportRowsTable({ label, rows }) {
  const keyedRows = useMemo(() => rows.map((row) => ({ ...row, id: String(row.number) })), [rows]);
  return <DataTable label={label} columns={COLUMNS} rows={keyedRows} getRowProps={getRowProps} />;
}
