import { useMemo } from 'react';

import { RoutePlan, RoutePlanSkeleton } from './RoutePlan.js';
import { DetailPage, EmptyState, QueryView } from '../../../components/ui/index.js';
import { ROUTES } from '../../../config/routes.js';
import { selectRouteVisits } from '../../../domain/route.js';
import { selectDayVisits } from '../../../domain/schedule.js';
import { useNow } from '../../../hooks/useNow.js';
import { useMyVisits } from '../../../hooks/visits/myVisits.js';

export function PlannerScreen({ navigation }) {
  const now = useNow();
  const { visits, query } = useMyVisits();
  const routeVisits = useMemo(() => selectRouteVisits(selectDayVisits(visits, now)), [visits, now]);

  if (routeVisits.length === 0 && !query.isPending) {
    return (
      <DetailPage title="Visit planner">
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="map"
              title="No visits left today"
              message="Your route appears here when you have visits to go to."
              actionLabel="Plan a visit"
              actionVariant="secondary"
              onAction={() => navigation.navigate(ROUTES.PlanVisit)}
            />
          )}
        </QueryView>
      </DetailPage>
    );
  }
  return (
    <DetailPage title="Visit planner" isScrollable={false} isPadded={false}>
      {routeVisits.length === 0 ? (
        <RoutePlanSkeleton />
      ) : (
        <RoutePlan
          visits={routeVisits}
          now={now}
          onVisitPress={(visitId) => navigation.navigate(ROUTES.Visit, { visitId })}
        />
      )}
    </DetailPage>
  );
}
