import { useState } from 'react';

import { ConflictWork } from './ConflictWork.js';
import { PanelButtons } from './PanelButtons.js';
import { PlanDetails } from './PlanDetails.js';
import { VerificationCard } from './VerificationCard.js';
import { VisitFlags } from './VisitFlags.js';
import { VisitHistory } from './VisitHistory.js';
import { WorkResult } from './WorkResult.js';
import { useVisitActions } from '../../../components/planning/useVisitActions.js';
import { OfflineBanner } from '../../../components/sync/OfflineBanner.js';
import { ActionMenu, DetailPage, EmptyState, QueryView } from '../../../components/ui/index.js';
import { IncompleteReportSheet } from '../../../components/visits/IncompleteReportSheet.js';
import { SavePdfButton } from '../../../components/visits/SavePdfButton.js';
import { ROUTES } from '../../../config/routes.js';
import { isOpenVisit } from '../../../domain/visitStatus.js';
import { useVisitDetail } from '../../../hooks/visits/adminVisits.js';
import { formatDateTime, joinDetails } from '../../../utils/format.js';
import { RecordSkeleton } from '../Skeletons.js';

function VisitContent({ visit }) {
  const { verification, submission, incompleteReport, conflict } = visit;
  // With a `conflict`, the visit's own work is the conflicting work, which ConflictWork shows.
  const hasOwnWork = !conflict;

  return (
    <>
      <VisitFlags visit={visit} />
      {hasOwnWork && <VerificationCard visit={visit} verification={verification} />}
      <WorkResult
        visit={visit}
        submission={hasOwnWork ? submission : null}
        report={incompleteReport?.userId === conflict?.userId ? null : incompleteReport}
      />
      {visit.conflicts.map((item) => (
        <ConflictWork key={item.userId} visit={visit} conflict={item} />
      ))}
      <PlanDetails visit={visit} />
      <VisitHistory history={visit.history} />
    </>
  );
}

export function VisitPanelScreen({ navigation, route }) {
  const { query, visit } = useVisitDetail(route.params.visitId);
  const { listMenuItems, dialogs } = useVisitActions();
  const [isReporting, setIsReporting] = useState(false);

  if (!visit) {
    return (
      <DetailPage title="Visit">
        {query.error?.status === 404 ? (
          <EmptyState
            icon="calendar"
            tone="neutral"
            title="This visit doesn’t exist"
            message="The link may be incomplete."
            actionLabel="View all visits"
            onAction={() => navigation.navigate(ROUTES.AdminVisits)}
          />
        ) : (
          <QueryView query={query} skeleton={<RecordSkeleton headerHeight={220} />} />
        )}
      </DetailPage>
    );
  }

  const reportItem = {
    label: 'Can’t complete',
    icon: 'slash',
    onPress: () => setIsReporting(true),
  };
  return (
    <DetailPage
      title={visit.site.name}
      subtitle={joinDetails(visit.assigneeName, formatDateTime(visit.scheduledStart))}
      actions={
        isOpenVisit(visit) ? (
          <ActionMenu actions={[...listMenuItems(visit), reportItem]} />
        ) : (
          <SavePdfButton visit={visit} />
        )
      }
      footer={<PanelButtons visit={visit} />}
      onRefresh={query.refetch}
    >
      <OfflineBanner />
      <VisitContent visit={visit} />
      {dialogs}
      <IncompleteReportSheet
        visit={visit}
        subtitle="It closes as not completed"
        isOpen={isReporting}
        onClose={() => setIsReporting(false)}
      />
    </DetailPage>
  );
}
