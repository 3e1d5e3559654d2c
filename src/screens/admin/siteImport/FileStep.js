import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ImportPage } from './ImportPage.js';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  GroupedList,
  ListRow,
  Section,
  showErrorToast,
} from '../../../components/ui/index.js';
import { useAdapters } from '../../../context/AdaptersContext.js';
import { MAX_IMPORT_BYTES } from '../../../domain/limits.js';
import { useSaveExampleFile } from '../../../hooks/siteImports.js';
import { createId } from '../../../utils/ids.js';

const FILE_GUIDE = [
  {
    icon: 'map-pin',
    title: 'Name, latitude and longitude',
    subtitle: 'Needed for every site. An address, radius, contact and access notes are optional.',
  },
  {
    icon: 'repeat',
    title: 'Person, weekday and time',
    subtitle: 'Add these to plan a weekly visit. Use another row for another person or time.',
  },
  {
    icon: 'hash',
    title: 'Your own ID',
    subtitle: 'With an ID, importing again updates a site even after it was renamed or moved.',
  },
];

export function FileStep({ file, preview, onFileChange }) {
  const { documents } = useAdapters();
  const saveExample = useSaveExampleFile();
  const [pickError, setPickError] = useState(null);
  const errorMessage = pickError ?? preview.error?.message;

  async function pickFile() {
    try {
      const pickedFile = await documents.pickSpreadsheet();
      if (pickedFile?.size > MAX_IMPORT_BYTES) {
        setPickError(`${pickedFile.name} is larger than 10 MB. Split it and import each part.`);
      } else if (pickedFile) {
        onFileChange({ id: createId(), ...pickedFile });
      }
    } catch {
      setPickError('That file couldn’t be opened. Save a copy on this device and choose the copy.');
    }
  }

  function downloadExample() {
    saveExample.mutate(undefined, { onError: showErrorToast });
  }

  return (
    <ImportPage step={1} file={file}>
      {errorMessage && !preview.isFetching && (
        <Banner
          tone="danger"
          message={errorMessage}
          {...(preview.error?.isRetryable && {
            actionLabel: 'Retry',
            onAction: () => preview.refetch(),
          })}
        />
      )}
      <Card>
        <EmptyState
          icon="upload"
          title="Import your list of sites"
          message="CSV or Excel (.xlsx), up to 10 MB and 50,000 rows. Nothing is saved until you have checked it."
        >
          <Button
            label={preview.isFetching ? 'Reading the file…' : 'Choose a file'}
            isLoading={preview.isFetching}
            onPress={pickFile}
            style={styles.button}
          />
        </EmptyState>
      </Card>
      <Section
        title="Columns in your file"
        actionLabel="Download an example"
        onAction={downloadExample}
      >
        <GroupedList>
          {FILE_GUIDE.map((rowProps) => (
            <ListRow key={rowProps.title} numberOfLines={0} {...rowProps} />
          ))}
        </GroupedList>
      </Section>
    </ImportPage>
  );
}

const styles = StyleSheet.create({ button: { marginTop: 12 } });
