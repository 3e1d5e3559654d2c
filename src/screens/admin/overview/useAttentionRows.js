import { useNavigation } from '@react-navigation/native';

import { useVisitActions } from '../../../components/planning/useVisitActions.js';
import { ROUTES } from '../../../config/routes.js';
import { describeReviewItem, REVIEW_KINDS } from '../../../domain/reviewItems.js';
import { useNow } from '../../../hooks/useNow.js';
import { formatAge } from '../../../utils/format.js';
import { useMarkReviewed } from '../useMarkReviewed.js';

/**
 * Returns the AttentionRow props (with an `id`) of a `GET /review-items` response, and the
 * `dialogs` of their actions. With `kindFilter`, rows lead with that problem where they have it.
 */
export function useAttentionRows({ items = [], deletionRequests = [] } = {}, kindFilter) {
  const navigation = useNavigation();
  const now = useNow();
  const { reassignVisits, moveVisits, dialogs } = useVisitActions();
  const { markReviewed } = useMarkReviewed();

  function createVisitRow(item) {
    const kind = item.kinds.includes(kindFilter) ? kindFilter : item.kinds[0];
    const openVisit = () => navigation.navigate(ROUTES.VisitPanel, { visitId: item.id });
    const planFollowUp = () => navigation.navigate(ROUTES.VisitForm, { followUpOfId: item.id });
    const actions = {
      late: { label: 'Reassign', onPress: () => reassignVisits([item]) },
      missed: { label: 'Reschedule', onPress: () => moveVisits([item]) },
      not_completed: { label: 'Follow up', onPress: planFollowUp },
    };
    return {
      ...describeReviewItem(item, kind, now),
      id: item.id,
      chip: REVIEW_KINDS[kind],
      title: item.siteName,
      action: actions[kind] ?? { label: 'Review', onPress: openVisit },
      onPress: openVisit,
      onMarkReviewed: () => markReviewed([item]),
    };
  }

  function createDeletionRow({ id, name, deletionRequestedAt }) {
    const openPerson = () => navigation.navigate(ROUTES.Person, { userId: id });
    return {
      id,
      chip: { label: 'Data request', tone: 'info' },
      title: name,
      detail: 'Asked for their data to be deleted',
      personName: name,
      age: formatAge(deletionRequestedAt, now),
      action: { label: 'Review', onPress: openPerson },
      onPress: openPerson,
    };
  }

  const deletionRows = kindFilter ? [] : deletionRequests.map(createDeletionRow);
  return { rows: [...deletionRows, ...items.map(createVisitRow)], dialogs };
}
