import { getLogMinutes } from '../../domain/officeLogs.js';
import { formatDuration, joinDetails } from '../../utils/format.js';
import { SyncNote } from '../sync/SyncNote.js';
import { Icon, ListRow } from '../ui/index.js';
import { TimeLabel } from '../visits/TimeLabel.js';

/** An office log in an employee's agenda. */
export function OfficeLogRow({ log, onPress }) {
  return (
    <ListRow
      title={log.title}
      subtitle={joinDetails('Office work', formatDuration(getLogMinutes(log)))}
      leading={<TimeLabel time={log.start} />}
      trailing={<Icon name="briefcase" size={18} />}
      onPress={onPress}
    >
      <SyncNote syncStatus={log.syncStatus} />
    </ListRow>
  );
}
