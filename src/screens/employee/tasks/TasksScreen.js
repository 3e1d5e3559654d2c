import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { QuickAddField } from './QuickAddField.js';
import { TaskList } from './TaskList.js';
import { TaskSheet } from './TaskSheet.js';
import { OfflineBanner } from '../../../components/sync/OfflineBanner.js';
import {
  Card,
  Columns,
  EmptyState,
  QueryView,
  Section,
  showErrorToast,
  SkeletonList,
  TabPage,
  Text,
  useIsWide,
} from '../../../components/ui/index.js';
import { useIsOnline } from '../../../context/SyncContext.js';
import { useTaskActions, useTasks } from '../../../hooks/tasks.js';
import { useNow } from '../../../hooks/useNow.js';
import { createStyles } from '../../../theme/index.js';
import { parseDateKey, toDateKey } from '../../../utils/dates.js';
import { formatRelativeDay } from '../../../utils/format.js';

function createEmptySection(title, query, message) {
  const renderMessage = () => (
    <Card>
      <Text color="textSecondary">{message}</Text>
    </Card>
  );
  return {
    key: title,
    title,
    data: [],
    placeholder: <QueryView query={query}>{renderMessage}</QueryView>,
  };
}

function createSections({ pending, completedGroups, pendingQuery, completedQuery }) {
  const completedSections = completedGroups.map(({ dateKey, tasks }) => ({
    key: dateKey,
    title: `Completed · ${formatRelativeDay(parseDateKey(dateKey))}`,
    data: tasks,
  }));
  return [
    pending.length > 0
      ? { key: 'Pending', title: 'Pending', count: pending.length, data: pending }
      : createEmptySection('Pending', pendingQuery, 'All done. Nothing is pending.'),
    ...(completedSections.length > 0
      ? completedSections
      : [createEmptySection('Completed', completedQuery, 'Tasks you tick appear here, by day.')]),
  ];
}

const SKELETON = (
  <Columns>
    <Section title="Pending">
      <SkeletonList hasAvatar rowCount={3} />
    </Section>
    <Section title="Completed">
      <SkeletonList hasAvatar rowCount={2} />
    </Section>
  </Columns>
);

const renderEmptyState = () => (
  <EmptyState
    icon="check-square"
    title="No tasks yet"
    message="Add things to do between visits, such as a call or a claim."
  />
);

export function TasksScreen() {
  const styles = useStyles();
  const isWide = useIsWide();
  const tasks = useTasks();
  const { createTask, setTaskDone } = useTaskActions();
  const [openTask, setOpenTask] = useState(null);
  const { pending, completedGroups, pendingQuery, completedQuery } = tasks;
  const listProps = {
    todayKey: toDateKey(useNow(60_000)),
    isOnline: useIsOnline(),
    onOpen: setOpenTask,
    onDoneChange: useCallback(
      (task, isDone) => setTaskDone(task, isDone).catch(showErrorToast),
      [setTaskDone],
    ),
    onRefresh: () => Promise.all([pendingQuery.refetch(), completedQuery.refetch()]),
  };

  function renderLists() {
    if (pending.length === 0 && completedGroups.length === 0) {
      return (
        <QueryView query={pendingQuery} skeleton={SKELETON}>
          {renderEmptyState}
        </QueryView>
      );
    }
    const sections = createSections(tasks);
    if (!isWide) {
      return <TaskList sections={sections} pagedQuery={completedQuery} {...listProps} />;
    }
    return (
      <View style={styles.columns}>
        <TaskList sections={sections.slice(0, 1)} {...listProps} />
        <TaskList sections={sections.slice(1)} pagedQuery={completedQuery} {...listProps} />
      </View>
    );
  }

  return (
    <TabPage title="My Tasks" subtitle="Only you can see these" width="full" isScrollable={false}>
      <OfflineBanner />
      <QuickAddField onAdd={createTask} />
      {renderLists()}
      {openTask && <TaskSheet task={openTask} onClose={() => setOpenTask(null)} />}
    </TabPage>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  columns: { flex: 1, flexDirection: 'row', gap: spacing.xl },
}));
