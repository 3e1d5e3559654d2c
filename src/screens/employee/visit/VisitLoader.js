import { useNavigation } from '@react-navigation/native';

import { VisitSkeleton } from './VisitSkeleton.js';
import { DetailPage, EmptyState, QueryView } from '../../../components/ui/index.js';
import { ROUTES } from '../../../config/routes.js';
import { useMyVisit } from '../../../hooks/visits/myVisits.js';

/** Renders `children(visit)`, or a page with the loading, error or not-found state. */
export function VisitLoader({
  visitId,
  title,
  skeleton = <VisitSkeleton />,
  queryOptions,
  children,
}) {
  const navigation = useNavigation();
  const { visit, isRefused, query } = useMyVisit(visitId, queryOptions);

  if (visit) {
    return children(visit);
  }
  return (
    <DetailPage title={title} width="wide">
      {isRefused ? (
        <EmptyState
          icon="calendar"
          tone="neutral"
          title="This visit isn’t on your schedule"
          message="Your supervisor may have given it to someone else."
          actionLabel="Back to Today"
          onAction={() => navigation.navigate(ROUTES.Today)}
        />
      ) : (
        <QueryView query={query} skeleton={skeleton} />
      )}
    </DetailPage>
  );
}
