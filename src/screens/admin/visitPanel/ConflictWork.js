import { VerificationCard } from './VerificationCard.js';
import { WorkResult } from './WorkResult.js';
import { Banner, Stack } from '../../../components/ui/index.js';
import { CONFLICT_CAUSES } from '../../../domain/reviewItems.js';
import { findUserName } from '../../../domain/visitHistory.js';

/** The work that one person uploaded after an admin had changed the visit. */
export function ConflictWork({ visit, conflict: { userId, kind } }) {
  const findRecord = (records) => records.find((record) => record.userId === userId);
  const verification = findRecord(visit.verifications);

  return (
    <Stack>
      <Banner
        tone="warning"
        icon="git-merge"
        title={`${findUserName(visit, userId)}’s work arrived after the visit was ${CONFLICT_CAUSES[kind]}.`}
        message="The change stands, and the work is kept below."
      />
      {verification && <VerificationCard visit={visit} verification={verification} />}
      <WorkResult
        visit={visit}
        submission={findRecord(visit.submissions)}
        report={findRecord(visit.incompleteReports)}
      />
    </Stack>
  );
}
