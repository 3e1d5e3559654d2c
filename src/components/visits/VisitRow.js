import { TimeLabel } from './TimeLabel.js';
import { VisitStatusChip } from './VisitStatusChip.js';
import { RowNote, SyncNote } from '../sync/SyncNote.js';
import { ListRow } from '../ui/index.js';

const CONFLICT_NOTE = { icon: 'alert-triangle', color: 'warning', label: 'Changed by supervisor' };

/** A visit in an employee's agenda. */
export function VisitRow({ visit, now, hasDate, onPress }) {
  return (
    <ListRow
      title={visit.site.name}
      subtitle={visit.site.address}
      leading={<TimeLabel time={visit.scheduledStart} hasDate={hasDate} />}
      trailing={<VisitStatusChip visit={visit} now={now} />}
      onPress={onPress}
    >
      {visit.conflict && !visit.syncStatus && <RowNote {...CONFLICT_NOTE} />}
      <SyncNote syncStatus={visit.syncStatus} />
    </ListRow>
  );
}
