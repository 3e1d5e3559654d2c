import { GroupedList, ListRow, StatusChip } from '../../../components/ui/index.js';
import { TimeLabel } from '../../../components/visits/TimeLabel.js';
import { getMinutesOnSite } from '../../../domain/activity.js';
import { DISPLAY_STATUSES, getLocationFlag } from '../../../domain/visitStatus.js';
import { formatDuration, joinDetails } from '../../../utils/format.js';

function CompletedVisitRow({ visit, onPress }) {
  const locationFlag = getLocationFlag(visit);
  return (
    <ListRow
      title={visit.siteName}
      subtitle={joinDetails(
        `${formatDuration(getMinutesOnSite(visit))} on site`,
        visit.syncStatus === 'pending' && 'Waiting to send',
      )}
      leading={<TimeLabel time={visit.verifiedAt ?? visit.completedAt} />}
      trailing={locationFlag && <StatusChip {...DISPLAY_STATUSES[locationFlag]} />}
      onPress={onPress}
    />
  );
}

export function CompletedVisitList({ visits, onVisitPress }) {
  return (
    <GroupedList>
      {visits.map((visit) => (
        <CompletedVisitRow key={visit.id} visit={visit} onPress={() => onVisitPress(visit.id)} />
      ))}
      {visits.length === 0 && (
        <ListRow icon="check-circle" title="No visits completed" titleColor="textSecondary" />
      )}
    </GroupedList>
  );
}
