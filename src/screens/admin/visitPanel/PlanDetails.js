import { useNavigation } from '@react-navigation/native';

import { GroupedList, ListRow, Section } from '../../../components/ui/index.js';
import { ROUTES } from '../../../config/routes.js';
import { MINUTE_MS } from '../../../utils/dates.js';
import { formatDuration, joinDetails } from '../../../utils/format.js';

export function PlanDetails({ visit }) {
  const navigation = useNavigation();
  const { site, notes, startedAt, completedAt, followUpOfId } = visit;
  const minutesOnSite = (Date.parse(completedAt) - Date.parse(startedAt)) / MINUTE_MS;

  return (
    <Section title="Details">
      <GroupedList>
        <ListRow
          icon="map-pin"
          title={site.address || site.name}
          onPress={() => navigation.push(ROUTES.Site, { siteId: site.id })}
        />
        <ListRow
          icon={visit.seriesId ? 'repeat' : 'clock'}
          title={joinDetails(
            `${formatDuration(visit.durationMinutes)} planned`,
            minutesOnSite >= 0 && `took ${formatDuration(minutesOnSite)}`,
            visit.seriesId && 'repeats',
          )}
        />
        {!visit.submission && <ListRow icon="clipboard" title={visit.templateName} />}
        {Boolean(notes) && (
          <ListRow icon="file-text" title="Notes" subtitle={notes} numberOfLines={0} />
        )}
        {followUpOfId && (
          <ListRow
            icon="corner-up-left"
            title="Follows up an earlier visit"
            onPress={() => navigation.push(ROUTES.VisitPanel, { visitId: followUpOfId })}
          />
        )}
      </GroupedList>
    </Section>
  );
}
