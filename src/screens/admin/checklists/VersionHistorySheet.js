import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { ChecklistPreview } from './ChecklistPreview.js';
import {
  Button,
  createPagingProps,
  GroupedListCell,
  ListRow,
  QueryView,
  Sheet,
  StatusChip,
} from '../../../components/ui/index.js';
import { listVersionChanges } from '../../../domain/templateForm.js';
import { useTemplateHistory } from '../../../hooks/templates.js';
import { formatCount, formatDate, formatTime, joinDetails } from '../../../utils/format.js';

function formatSavedAt({ createdAt }) {
  return `${formatDate(createdAt)}, ${formatTime(createdAt)}`;
}

function VersionList({ query, onSelect }) {
  const versions = query.data.items;
  const renderVersion = ({ item: version, index }) => (
    <GroupedListCell index={index} rowCount={versions.length}>
      <ListRow
        hasChevron
        title={`Version ${version.version}`}
        numberOfLines={0}
        subtitle={joinDetails(
          formatSavedAt(version),
          formatCount(version.items.length, 'question'),
          versions[index + 1] && listVersionChanges(version, versions[index + 1]).join(', '),
        )}
        trailing={index === 0 && <StatusChip tone="accent" label="Current" />}
        onPress={() => onSelect(version)}
      />
    </GroupedListCell>
  );
  return (
    <FlatList
      data={versions}
      keyExtractor={({ version }) => String(version)}
      renderItem={renderVersion}
      contentContainerStyle={styles.list}
      {...createPagingProps(query)}
    />
  );
}

/** Lists the versions of `template`, shows one, and can hand it to the editor. */
export function VersionHistorySheet({ template, onUseVersion, onClose }) {
  const query = useTemplateHistory(template.id);
  const [selectedVersion, setSelectedVersion] = useState(null);

  const versionProps = selectedVersion && {
    title: `Version ${selectedVersion.version}`,
    subtitle: joinDetails(selectedVersion.name, formatSavedAt(selectedVersion)),
    footer: (
      <>
        <Button
          label="All versions"
          variant="secondary"
          shouldGrowOnPhone
          onPress={() => setSelectedVersion(null)}
        />
        <Button
          label="Use this version"
          shouldGrowOnPhone
          onPress={() => onUseVersion(selectedVersion)}
        />
      </>
    ),
  };

  return (
    <Sheet
      variant="panel"
      isScrollable={false}
      title="Version history"
      subtitle="Each visit keeps the version it was planned with."
      onClose={onClose}
      {...versionProps}
    >
      {selectedVersion ? (
        <ChecklistPreview items={selectedVersion.items} />
      ) : (
        <QueryView query={query}>
          {() => <VersionList query={query} onSelect={setSelectedVersion} />}
        </QueryView>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { padding: 16 } });
