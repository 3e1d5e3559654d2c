import { useState } from 'react';

import { BulkFailuresSheet } from './BulkFailuresSheet.js';
import { useFetchPlanWarnings } from '../../hooks/visits/planWarnings.js';
import { useVisitCommands } from '../../hooks/visits/visitCommands.js';
import { formatCount } from '../../utils/format.js';
import { showErrorToast, showToast, useConfirm } from '../ui/index.js';

/** Returns the site's name for one visit, otherwise "3 visits". */
export function describeVisits(visits) {
  return visits.length === 1 ? visits[0].siteName : formatCount(visits.length, 'visit');
}

/**
 * Sends changes to several visits and reports the outcome: a toast with Undo, or `resultSheet`
 * when some could not change. Each function resolves to whether any visit changed.
 */
export function useBulkChanges() {
  const commands = useVisitCommands();
  const fetchPlanWarnings = useFetchPlanWarnings();
  const confirm = useConfirm();
  const [failureReport, setFailureReport] = useState(null);

  async function reportRequest(request, describeSuccess, warningsRequest = []) {
    try {
      const [{ changedIds, failures, undo }, warnings] = await Promise.all([
        request,
        warningsRequest,
      ]);
      const hasChanges = changedIds.length > 0;
      const message = hasChanges ? [describeSuccess(changedIds), ...warnings].join(' ') : undefined;
      const onUndo = undo?.length > 0 ? () => undoChanges(undo) : undefined;
      if (failures.length > 0) {
        setFailureReport({ failures, summary: message, onUndo });
      } else {
        const tone = warnings.length > 0 ? 'warning' : 'success';
        showToast({ message, tone, actionLabel: onUndo && 'Undo', onAction: onUndo });
      }
      return hasChanges;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  }

  function undoChanges(undoItems) {
    setFailureReport(null);
    const request = commands.changeVisits(undoItems).then(({ undo, ...result }) => result);
    return reportRequest(request, () => 'Change undone.');
  }

  const describeOutcome = (visits, outcome) => (changedIds) =>
    `${describeVisits(visits.filter(({ id }) => changedIds.includes(id)))} ${outcome}.`;

  /** Gives `visits` their `scheduledStart` and `assigneeId`. `outcome` is a phrase: "moved to…". */
  async function changeVisits(visits, outcome) {
    const verifiedVisits = visits.filter((visit) => visit.status === 'verified');
    const isConfirmed =
      verifiedVisits.length === 0 ||
      (await confirm({
        title: 'Plan again?',
        message: `The location is already verified for ${describeVisits(verifiedVisits)}. This change cancels that and plans it again, so the location must be verified again.`,
        confirmLabel: 'Plan again',
      }));
    if (!isConfirmed) {
      return false;
    }
    const request = commands.changeVisits(visits);
    return reportRequest(request, describeOutcome(visits, outcome), fetchPlanWarnings(visits));
  }

  return {
    changeVisits,
    cancelVisits: (visits) =>
      reportRequest(commands.cancelVisits(visits), describeOutcome(visits, 'cancelled')),
    endSeries: (visit) =>
      reportRequest(
        commands.endSeriesFrom(visit).then(() => ({ changedIds: [visit.id], failures: [] })),
        () => `${visit.siteName} no longer repeats.`,
      ),
    resultSheet: failureReport && (
      <BulkFailuresSheet {...failureReport} onClose={() => setFailureReport(null)} />
    ),
  };
}
