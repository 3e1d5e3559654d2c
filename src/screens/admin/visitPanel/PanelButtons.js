import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/ui/index.js';
import { ROUTES } from '../../../config/routes.js';
import { isChangeableVisit } from '../../../domain/planning.js';
import { useMarkReviewed } from '../useMarkReviewed.js';

/** The next planning step for `visit`, and the review while it has unreviewed problems. */
export function PanelButtons({ visit }) {
  const navigation = useNavigation();
  const { markReviewed, isSaving } = useMarkReviewed();
  const { id, reviewKinds } = visit;

  function getPlanningAction() {
    const openForm = (params) => () => navigation.navigate(ROUTES.VisitForm, params);
    const openVisit = (visitId) => () => navigation.push(ROUTES.VisitPanel, { visitId });
    if (isChangeableVisit(visit)) {
      return { label: 'Edit visit', onPress: openForm({ visitId: id }) };
    }
    if (visit.replacedById) {
      return { label: 'Open the new visit', onPress: openVisit(visit.replacedById) };
    }
    if (visit.followUpId) {
      return { label: 'Open the follow-up', onPress: openVisit(visit.followUpId) };
    }
    return { label: 'Plan a follow-up', onPress: openForm({ followUpOfId: id }) };
  }

  return (
    <>
      <Button variant="secondary" shouldGrowOnPhone {...getPlanningAction()} />
      {reviewKinds.length > 0 && (
        <Button
          label="Mark as reviewed"
          shouldGrowOnPhone
          isLoading={isSaving}
          onPress={() => markReviewed([{ id, siteName: visit.siteName, kinds: reviewKinds }])}
        />
      )}
    </>
  );
}
