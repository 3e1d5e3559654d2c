import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { ImportPage } from './ImportPage.js';
import { ImportRowsTable } from './ImportRowsTable.js';
import {
  Button,
  IconBadge,
  Inline,
  NumberStrip,
  SectionHeader,
  Stack,
  Text,
} from '../../../components/ui/index.js';
import { countAcceptedSites, countSkippedRows, isSkippedRow } from '../../../domain/siteImport.js';
import { formatCount } from '../../../utils/format.js';

export function ImportResult({ file, summary, onOpenSites, onOpenAgenda }) {
  const { counts, seriesCount } = summary;
  const skippedRows = useMemo(() => summary.rows.filter(isSkippedRow), [summary]);

  return (
    <ImportPage
      file={file}
      isScrollable={false}
      footer={
        <>
          {seriesCount > 0 && (
            <Button
              label="Open Agenda"
              variant="secondary"
              shouldGrowOnPhone
              onPress={onOpenAgenda}
            />
          )}
          <Button label="View sites" shouldGrowOnPhone onPress={onOpenSites} />
        </>
      }
    >
      <Inline gap="md" role="alert" style={styles.heading}>
        <IconBadge icon="check" tone="success" size={52} />
        <Stack gap="xs" style={styles.texts}>
          <Text variant="title" headingLevel={2}>
            {`${formatCount(countAcceptedSites(summary), 'site')} imported`}
          </Text>
          <Text variant="secondary">
            {seriesCount > 0
              ? `With ${formatCount(seriesCount, 'weekly visit plan')}. The next four weeks are on the Agenda.`
              : 'You can now plan visits there.'}
          </Text>
        </Stack>
      </Inline>
      <NumberStrip
        items={[
          { label: 'New', value: counts.new },
          { label: 'Updated', value: counts.updated },
          { label: 'Unchanged', value: counts.unchanged },
          { label: 'Skipped', value: countSkippedRows(summary) },
        ]}
      />
      {skippedRows.length > 0 && (
        <>
          <SectionHeader
            title="Skipped rows"
            detail={counts.error > 0 && 'Correct them and import again'}
          />
          <ImportRowsTable label="Skipped rows" rows={skippedRows} />
        </>
      )}
    </ImportPage>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: 8 }, texts: { flex: 1 } });
