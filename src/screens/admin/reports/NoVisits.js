import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../../components/ui/index.js';
import { ROUTES } from '../../../config/routes.js';

export function NoVisits() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="bar-chart-2"
      title="No visits on these dates"
      message="Choose other dates, or plan a visit."
      actionLabel="Plan a visit"
      onAction={() => navigation.navigate(ROUTES.VisitForm)}
    />
  );
}
