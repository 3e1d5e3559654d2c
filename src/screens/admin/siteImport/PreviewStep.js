import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ImportPage } from './ImportPage.js';
import { ImportRowsTable } from './ImportRowsTable.js';
import { ListWithMap, MapToggle } from '../../../components/map/ListWithMap.js';
import { MapView } from '../../../components/map/MapView.js';
import {
  Banner,
  Button,
  ChoiceChips,
  Inline,
  ProgressBar,
  Stack,
  Text,
} from '../../../components/ui/index.js';
import {
  countAcceptedSites,
  countSkippedRows,
  isSkippedRow,
  ROW_STATUSES,
} from '../../../domain/siteImport.js';
import { formatCount, formatNumber } from '../../../utils/format.js';

function listFilterOptions({ counts, rowCount }) {
  const statusOptions = Object.entries(ROW_STATUSES)
    .map(([value, { label, filterLabel }]) => ({
      value,
      label: filterLabel ?? label,
      count: counts[value],
    }))
    .filter((option) => option.count > 0);
  return [{ value: null, label: 'All rows', count: rowCount }, ...statusOptions];
}

function describeImport(summary) {
  const skippedCount = countSkippedRows(summary);
  if (countAcceptedSites(summary) === 0) {
    return 'No row can be imported. Check the columns, or correct the file and choose it again.';
  }
  return [
    summary.seriesCount > 0 && `Includes ${formatCount(summary.seriesCount, 'weekly visit plan')}.`,
    skippedCount > 0 && `${formatCount(skippedCount, 'row')} will be skipped.`,
    'Nothing is saved until you import.',
  ]
    .filter(Boolean)
    .join(' ');
}

function ImportStatus({ summary, importSites }) {
  const { isPending, uploadedFraction, error } = importSites;
  if (error) {
    return (
      <Banner
        tone="danger"
        title={error.message}
        message="Importing again creates no duplicates."
      />
    );
  }
  if (!isPending) {
    return (
      <Text variant="secondary" maxFontSizeMultiplier={1.3}>
        {describeImport(summary)}
      </Text>
    );
  }
  const label =
    uploadedFraction < 1
      ? 'Sending the file…'
      : `Saving ${formatCount(countAcceptedSites(summary), 'site')}…`;
  return (
    <Stack gap="sm">
      <Text variant="secondary" aria-live="polite">
        {label}
      </Text>
      {/* The upload is the first of two phases; the server saves in one transaction. */}
      <ProgressBar label={label} value={uploadedFraction} max={2} />
    </Stack>
  );
}

export function PreviewStep({ file, summary, importSites, onImport, onBack }) {
  const [status, setStatus] = useState(summary.counts.error > 0 ? 'error' : null);
  const [isMapShown, setIsMapShown] = useState(false);
  const filterOptions = listFilterOptions(summary);
  const siteCount = countAcceptedSites(summary);
  const rows = useMemo(
    () => summary.rows.filter((row) => status === null || row.status === status),
    [summary, status],
  );
  const markers = useMemo(
    () =>
      summary.rows
        .filter((row) => !isSkippedRow(row))
        .map(({ number, lat, lng }) => ({ id: String(number), lat, lng })),
    [summary],
  );
  const isTruncated = rows.length < filterOptions.find(({ value }) => value === status).count;

  return (
    <ImportPage
      step={3}
      file={file}
      width="wide"
      isScrollable={false}
      footerNote={<ImportStatus summary={summary} importSites={importSites} />}
      footer={
        <>
          <Button
            label="Columns"
            icon="chevron-left"
            variant="secondary"
            shouldGrowOnPhone
            isDisabled={importSites.isPending}
            onPress={onBack}
          />
          <Button
            label={`Import ${formatCount(siteCount, 'site')}`}
            shouldGrowOnPhone
            isDisabled={siteCount === 0}
            isLoading={importSites.isPending}
            onPress={onImport}
          />
        </>
      }
    >
      <Inline>
        <View style={styles.fill}>
          <ChoiceChips
            isScrollable
            label="Show rows"
            options={filterOptions}
            value={status}
            onChange={setStatus}
          />
        </View>
        <MapToggle isMapShown={isMapShown} onChange={setIsMapShown} />
      </Inline>
      {isTruncated && (
        <Text variant="caption">{`The list shows ${formatNumber(rows.length)} of these rows.`}</Text>
      )}
      <ListWithMap
        isMapShown={isMapShown}
        map={
          <MapView
            shouldCluster
            hasControls
            accessibilityLabel="Map of the sites to import"
            markers={markers}
            style={styles.fill}
          />
        }
      >
        <ImportRowsTable label="Rows of the file" rows={rows} />
      </ListWithMap>
    </ImportPage>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
