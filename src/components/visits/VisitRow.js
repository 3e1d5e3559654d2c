import { StyleSheet, View } from 'react-native';

import { Icon, Inline, ListRow, Text } from '../ui/index.js';
import { TimeLabel } from './TimeLabel.js';
import { VisitStatusChip } from './VisitStatusChip.js';

const SYNC_NOTES = {
  pending: { icon: 'upload-cloud', color: 'textSecondary', label: 'Waiting to send' },
  failed: { icon: 'alert-circle', color: 'danger', label: 'Not sent' },
};
const CONFLICT_NOTE = { icon: 'alert-triangle', color: 'warning', label: 'Changed by supervisor' };

/** A visit in an employee's agenda. */
export function VisitRow({ visit, now, hasDate, onPress }) {
  const note = SYNC_NOTES[visit.syncStatus] ?? (visit.conflict && CONFLICT_NOTE);

  return (
    <ListRow
      title={visit.site.name}
      subtitle={visit.site.address}
      leading={<TimeLabel time={visit.scheduledStart} hasDate={hasDate} />}
      trailing={
        <View style={styles.status}>
          <VisitStatusChip visit={visit} now={now} />
        </View>
      }
      onPress={onPress}
    >
      {note && (
        <Inline gap="xs">
          <Icon name={note.icon} size={12} color={note.color} />
          <Text variant="caption" color={note.color}>
            {note.label}
          </Text>
        </Inline>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  status: { maxWidth: '40%' },
});
