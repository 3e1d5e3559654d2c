import { StyleSheet } from 'react-native';

import { OfflineBanner } from '../../../components/sync/OfflineBanner.js';
import {
  ActionMenu,
  Card,
  EmptyState,
  GroupedList,
  IconBadge,
  ListRow,
  QueryView,
  SkeletonList,
  StatusChip,
  TabPage,
  Text,
  ToolbarButton,
  useIsNarrow,
  useIsWide,
} from '../../../components/ui/index.js';
import { ROUTES } from '../../../config/routes.js';
import { useSaveTemplate, useTemplates } from '../../../hooks/templates.js';
import { formatCount, formatShortDate, joinDetails } from '../../../utils/format.js';
import { ArchiveFilter } from '../ArchiveFilter.js';
import { useQuickEdit } from '../useQuickEdit.js';

function TemplateRow({ template, onOpen }) {
  const isWide = useIsWide();
  const isNarrow = useIsNarrow();
  const { saveChanges, archive, restore } = useQuickEdit(useSaveTemplate());
  const { id, name, items, isDefault, archivedAt } = template;
  const isOptional = !isDefault && !archivedAt;
  const makeDefault = () =>
    saveChanges(template, { isDefault: true }, { message: `Self-planned visits now use ${name}` });
  const actions = [
    { label: 'Edit', icon: 'edit-2', onPress: () => onOpen({ templateId: id }) },
    { label: 'Make a copy', icon: 'copy', onPress: () => onOpen({ copyOfId: id }) },
    isOptional && { label: 'Use for self-planned visits', icon: 'star', onPress: makeDefault },
    isOptional && { label: 'Archive', icon: 'archive', onPress: () => archive(template) },
    archivedAt && { label: 'Restore', icon: 'rotate-ccw', onPress: () => restore(template) },
  ];
  const defaultChip = isDefault && (
    <StatusChip
      tone="accent"
      icon="star"
      label="Default for self-planned visits"
      style={!isWide && styles.chipBelow}
    />
  );

  return (
    <ListRow
      title={name}
      subtitle={joinDetails(
        formatCount(items.length, 'question'),
        `Version ${template.version}`,
        isWide && `Changed ${formatShortDate(template.updatedAt)}`,
      )}
      leading={!isNarrow && <IconBadge icon="clipboard" />}
      trailing={isWide && defaultChip}
      action={
        <ActionMenu label={`Actions for ${name}`} title={name} actions={actions.filter(Boolean)} />
      }
      onPress={() => onOpen({ templateId: id })}
    >
      {isWide ? (
        <Text variant="caption" color="caption" numberOfLines={1} style={styles.questions}>
          {joinDetails(...items.map((item) => item.label))}
        </Text>
      ) : (
        defaultChip
      )}
    </ListRow>
  );
}

export function ChecklistsScreen({ navigation, route }) {
  const isWide = useIsWide();
  const isArchived = route.params?.show === 'archived';
  const query = useTemplates({ isArchived });
  const openEditor = (params) => navigation.navigate(ROUTES.ChecklistEditor, params);

  const emptyState = isArchived ? (
    <EmptyState
      icon="archive"
      tone="neutral"
      title="No archived checklists"
      message="Archive a checklist that you no longer use. Its answers stay."
    />
  ) : (
    <EmptyState
      icon="clipboard"
      title="No checklists yet"
      message="A checklist holds the questions that your team answers at a visit."
      actionLabel="Create a checklist"
      onAction={() => openEditor()}
    />
  );

  return (
    <TabPage
      title="Checklists"
      subtitle={isWide && 'The questions that your team answers at a visit'}
      width="full"
      onRefresh={query.refetch}
      actions={<ToolbarButton label="New checklist" icon="plus" onPress={() => openEditor()} />}
    >
      <OfflineBanner />
      <ArchiveFilter
        isArchived={isArchived}
        onChange={(value) => navigation.setParams({ show: value ? 'archived' : undefined })}
        style={isWide && styles.wideFilter}
      />
      <QueryView
        query={query}
        skeleton={<SkeletonList rowCount={3} hasAvatar />}
        errorContainer={Card}
      >
        {({ items: templates }) =>
          templates.length === 0 ? (
            <Card>{emptyState}</Card>
          ) : (
            <GroupedList>
              {templates.map((template) => (
                <TemplateRow key={template.id} template={template} onOpen={openEditor} />
              ))}
            </GroupedList>
          )
        }
      </QueryView>
    </TabPage>
  );
}

const styles = StyleSheet.create({
  chipBelow: { alignSelf: 'flex-start', marginTop: 6 },
  questions: { marginTop: 2 },
  wideFilter: { alignSelf: 'flex-start', minWidth: 180 },
});
