import {
  GroupedList,
  ListRow,
  LoadMoreButton,
  QueryView,
  Section,
  SkeletonList,
} from '../../../components/ui/index.js';
import { VisitStatusChip } from '../../../components/visits/VisitStatusChip.js';
import { useSiteVisits } from '../../../hooks/visits/siteVisits.js';
import { formatDateTime, joinDetails } from '../../../utils/format.js';

function VisitSection({ title, query, emptyMessage, moreLabel, onVisitPress }) {
  return (
    <Section title={title}>
      <QueryView query={query} skeleton={<SkeletonList rowCount={2} />}>
        {({ items: visits }) => (
          <GroupedList>
            {visits.length === 0 && <ListRow title={emptyMessage} titleColor="textSecondary" />}
            {visits.map((visit) => (
              <ListRow
                key={visit.id}
                title={formatDateTime(visit.scheduledStart)}
                subtitle={joinDetails(visit.assigneeName, visit.templateName)}
                trailing={<VisitStatusChip visit={visit} />}
                onPress={() => onVisitPress(visit.id)}
              />
            ))}
            {query.hasNextPage && <LoadMoreButton label={moreLabel} query={query} />}
          </GroupedList>
        )}
      </QueryView>
    </Section>
  );
}

export function SiteVisits({ siteId, onVisitPress }) {
  const { upcoming, history } = useSiteVisits(siteId);
  return (
    <>
      <VisitSection
        title="Next visits"
        query={upcoming}
        emptyMessage="No visits planned"
        moreLabel="Show later visits"
        onVisitPress={onVisitPress}
      />
      <VisitSection
        title="History"
        query={history}
        emptyMessage="No earlier visits"
        moreLabel="Show earlier visits"
        onVisitPress={onVisitPress}
      />
    </>
  );
}
