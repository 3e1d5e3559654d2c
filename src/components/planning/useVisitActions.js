import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { MoveVisitsSheet } from './MoveVisitsSheet.js';
import { useAssigneeItems } from './pickerSources.js';
import { describeVisits, useBulkChanges } from './useBulkChanges.js';
import { ROUTES } from '../../config/routes.js';
import { isChangeableVisit, MAX_BULK_SIZE } from '../../domain/planning.js';
import { formatDateTime } from '../../utils/format.js';
import { Menu, PickerSheet, showToast, useConfirm } from '../ui/index.js';

/**
 * An admin's actions on one visit or many, with their dialogs, Undo and failure reports. Render
 * `dialogs` once in the screen. A visit needs `id`, `updatedAt`, `siteName`, `assigneeId`,
 * `scheduledStart`, `durationMinutes`, `status` and `seriesId`.
 * @param {{onChanged?: () => void}} [options] Called after a dialog changed at least one visit.
 */
export function useVisitActions({ onChanged } = {}) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const bulkChanges = useBulkChanges();
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);

  async function completeAction(request) {
    closeDialog();
    if (await request) {
      onChanged?.();
    }
  }

  function reassignVisits(visits) {
    const selectPerson = (person) =>
      completeAction(
        bulkChanges.changeVisits(
          visits.map((visit) => ({ ...visit, assigneeId: person.id })),
          `reassigned to ${person.name}`,
        ),
      );
    setDialog(
      <PickerSheet
        title={`Reassign ${describeVisits(visits)}`}
        useItems={useAssigneeItems}
        hasAvatars
        onSelect={selectPerson}
        onClose={closeDialog}
      />,
    );
  }

  function moveVisits(visits) {
    setDialog(
      <MoveVisitsSheet
        title={`Move ${describeVisits(visits)}`}
        visits={visits}
        onMove={(movedVisits, start) =>
          completeAction(bulkChanges.changeVisits(movedVisits, `moved to ${formatDateTime(start)}`))
        }
        onClose={closeDialog}
      />,
    );
  }

  function chooseCancellationScope(visit) {
    const items = [
      {
        label: 'Cancel this visit',
        isDestructive: true,
        onPress: () => completeAction(bulkChanges.cancelVisits([visit])),
      },
      {
        label: 'Cancel this and following',
        description: 'Visits that someone has worked on stay as they are.',
        isDestructive: true,
        onPress: () => completeAction(bulkChanges.endSeries(visit)),
      },
    ];
    setDialog(
      <Menu
        title={`Cancel ${visit.siteName}?`}
        subtitle="This visit repeats. Cancelling can’t be undone."
        items={items}
        onClose={closeDialog}
      />,
    );
  }

  async function cancelVisits(visits) {
    if (visits.length === 1 && visits[0].seriesId && visits[0].status === 'planned') {
      chooseCancellationScope(visits[0]);
      return;
    }
    const isSingle = visits.length === 1;
    const isConfirmed = await confirm({
      title: `Cancel ${describeVisits(visits)}?`,
      message: isSingle
        ? `${formatDateTime(visits[0].scheduledStart)}. Cancelling can’t be undone.`
        : 'Cancelling can’t be undone.',
      confirmLabel: isSingle ? 'Cancel visit' : 'Cancel visits',
      cancelLabel: isSingle ? 'Keep visit' : 'Keep visits',
      isDestructive: true,
    });
    if (isConfirmed) {
      await completeAction(bulkChanges.cancelVisits(visits));
    }
  }

  const withSizeLimit = (action) => (visits) =>
    visits.length > MAX_BULK_SIZE
      ? showToast({ message: `Select at most ${MAX_BULK_SIZE} visits at a time.`, tone: 'danger' })
      : action(visits);

  /** Returns the Menu items of one visit; none when it can no longer change. */
  function listMenuItems(visit) {
    if (!isChangeableVisit(visit)) {
      return [];
    }
    const openForm = () => navigation.navigate(ROUTES.VisitForm, { visitId: visit.id });
    return [
      { label: 'Edit', icon: 'edit-2', onPress: openForm },
      { label: 'Move', icon: 'clock', onPress: () => moveVisits([visit]) },
      { label: 'Reassign', icon: 'user', onPress: () => reassignVisits([visit]) },
      {
        label: 'Cancel visit',
        icon: 'x-circle',
        isDestructive: true,
        onPress: () => cancelVisits([visit]),
      },
    ];
  }

  return {
    reassignVisits: withSizeLimit(reassignVisits),
    moveVisits: withSizeLimit(moveVisits),
    cancelVisits: withSizeLimit(cancelVisits),
    changeVisits: bulkChanges.changeVisits,
    listMenuItems,
    dialogs: dialog ?? bulkChanges.resultSheet,
  };
}
