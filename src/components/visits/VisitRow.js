import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RowNote, SyncNote } from '../sync/SyncNote.js';
import { ListRow } from '../ui/index.js';
import { TimeLabel } from './TimeLabel.js';
import { VisitStatusChip } from './VisitStatusChip.js';

const CONFLICT_NOTE = { icon: 'alert-triangle', color: 'warning', label: 'Changed by supervisor' };
// Below this width, scaled by the text size, the status moves under the address.
const MIN_SIDE_BY_SIDE_WIDTH = 350;

/** A visit in an employee's agenda. */
export function VisitRow({ visit, now, hasDate, onPress }) {
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
  const status = (
    <View style={isStacked ? styles.stackedStatus : styles.status}>
      <VisitStatusChip visit={visit} now={now} />
    </View>
  );

  return (
    <ListRow
      title={visit.site.name}
      subtitle={visit.site.address}
      leading={<TimeLabel time={visit.scheduledStart} hasDate={hasDate} />}
      trailing={!isStacked && status}
      onPress={onPress}
    >
      {isStacked && status}
      {visit.conflict && !visit.syncStatus && <RowNote {...CONFLICT_NOTE} />}
      <SyncNote syncStatus={visit.syncStatus} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  status: { maxWidth: '40%' },
  stackedStatus: { alignSelf: 'flex-start', marginTop: 4 },
});
