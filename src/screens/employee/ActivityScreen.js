import { TabPage, useIsWide } from '../../components/ui/index.js';
import { ROUTES } from '../../config/routes.js';
import { useAuth } from '../../context/AuthContext.js';
import { useMyVisits } from '../../hooks/visits/myVisits.js';
import { ActivityDateStepper, useActivityDate } from '../common/activity/ActivityDateStepper.js';
import { ActivityDay } from '../common/activity/ActivityDay.js';

export function ActivityScreen({ navigation }) {
  const { user } = useAuth();
  const isWide = useIsWide();
  const date = useActivityDate();
  const { visits } = useMyVisits();

  return (
    <TabPage
      title="Activity"
      subtitle="Your travel and completed visits"
      actions={isWide && <ActivityDateStepper />}
      width="full"
      isScrollable={false}
    >
      {!isWide && <ActivityDateStepper />}
      <ActivityDay
        userId={user.id}
        date={date}
        deviceVisits={visits}
        onVisitPress={(visitId) => navigation.navigate(ROUTES.Visit, { visitId })}
        onSharingPress={() => navigation.navigate(ROUTES.Profile)}
      />
    </TabPage>
  );
}
