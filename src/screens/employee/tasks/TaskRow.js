import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { SyncNote } from '../../../components/sync/SyncNote.js';
import { Checkbox, ListRow, Text } from '../../../components/ui/index.js';
import { describeDueDate } from '../../../domain/tasks.js';

export const TaskRow = memo(function TaskRow({ task, todayKey, isOnline, onDoneChange, onOpen }) {
  const isDone = Boolean(task.completedAt);
  const due = task.dueDate && !isDone ? describeDueDate(task.dueDate, todayKey) : null;
  // Online, a change is sent within moments, and its mark would only make the row jump.
  const isMarked = !isOnline || task.syncStatus === 'failed';

  return (
    <ListRow
      title={
        isDone ? (
          <Text color="caption" style={styles.doneTitle}>
            {task.title}
          </Text>
        ) : (
          task.title
        )
      }
      subtitle={due?.label}
      subtitleColor={due?.isOverdue ? 'danger' : undefined}
      numberOfLines={3}
      hasChevron={false}
      leadingAction={
        <Checkbox
          isRound
          isLabelHidden
          label={task.title}
          value={isDone}
          onChange={(value) => onDoneChange(task, value)}
        />
      }
      onPress={() => onOpen(task)}
    >
      {Boolean(task.notes) && !isDone && (
        <Text variant="secondary" color="caption" numberOfLines={1}>
          {task.notes}
        </Text>
      )}
      {isMarked && <SyncNote syncStatus={task.syncStatus} />}
    </ListRow>
  );
});

const styles = StyleSheet.create({ doneTitle: { textDecorationLine: 'line-through' } });
