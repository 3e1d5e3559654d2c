import { useSaveVisitReport } from '../../hooks/reports.js';
import { showDownloadError } from '../sync/showDownloadError.js';
import { Button, useIsWide } from '../ui/index.js';

/** Shown once the server has the finished visit, from which it renders the report. */
export function SavePdfButton({ visit }) {
  const isWide = useIsWide();
  const { mutate: saveReport, isPending } = useSaveVisitReport(visit);
  const isFinished = visit.status === 'completed' || Boolean(visit.incompleteReason);
  if (!isFinished || visit.syncStatus || visit.conflict?.kind === 'reassigned') {
    return null;
  }
  return (
    <Button
      label={isWide ? 'Save as PDF' : 'PDF'}
      aria-label="Save as PDF"
      icon="download"
      variant="plain"
      size="small"
      isLoading={isPending}
      onPress={() => saveReport(undefined, { onError: showDownloadError })}
    />
  );
}
