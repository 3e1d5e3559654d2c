import { DetailPage, useIsWide } from '../../components/ui/index.js';
import { ROUTES } from '../../config/routes.js';
import { useUser } from '../../hooks/users.js';
import { ActivityDateStepper, useActivityDate } from '../common/activity/ActivityDateStepper.js';
import { ActivityDay } from '../common/activity/ActivityDay.js';

export function PersonActivityScreen({ navigation, route }) {
  const { userId } = route.params;
  const isWide = useIsWide();
  const date = useActivityDate();
  const person = useUser(userId).data;

  return (
    <DetailPage
      title="Activity"
      subtitle={person?.name}
      actions={isWide && <ActivityDateStepper />}
      width="full"
      isScrollable={false}
    >
      {!isWide && <ActivityDateStepper />}
      <ActivityDay
        userId={userId}
        date={date}
        onVisitPress={(visitId) => navigation.navigate(ROUTES.VisitPanel, { visitId })}
      />
    </DetailPage>
  );
}
