import { useSaveVisitReport } from '../../hooks/reports.js';
import { showDownloadError } from '../sync/showDownloadError.js';
import { ToolbarButton } from '../ui/index.js';

/** Shown once the server has the finished visit, from which it renders the report. */
export function SavePdfButton({ visit }) {
  const { mutate: saveReport, isPending } = useSaveVisitReport(visit);
  const isFinished = visit.status === 'completed' || Boolean(visit.incompleteReason);
  if (!isFinished || visit.syncStatus || visit.conflict?.kind === 'reassigned') {
    return null;
  }
  return (
    <ToolbarButton
      label="Save as PDF"
      icon="download"
      variant="plain"
      isLoading={isPending}
      onPress={() => saveReport(undefined, { onError: showDownloadError })}
    />
  );
}
