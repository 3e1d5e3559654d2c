import { Banner, Inline, StatusChip } from '../../../components/ui/index.js';
import { VisitStatusChip } from '../../../components/visits/VisitStatusChip.js';
import { REVIEW_KINDS } from '../../../domain/reviewItems.js';
import { describeClockDifference } from '../../../domain/visitHistory.js';
import { useNow } from '../../../hooks/useNow.js';

/** The status, every flag of the visit, and a warning about a wrong device clock. */
export function VisitFlags({ visit }) {
  const now = useNow();
  const clockDifference = describeClockDifference(visit.history);
  const isReviewed = visit.reviewKinds.length === 0 && visit.history.at(-1)?.kind === 'reviewed';

  return (
    <>
      <Inline shouldWrap>
        <VisitStatusChip hasFlags visit={visit} now={now} />
        {visit.unexpectedAnswer && <StatusChip {...REVIEW_KINDS.unexpected_answer} />}
        {visit.isMocked && <StatusChip {...REVIEW_KINDS.mock_location} />}
        {visit.hasConflict && <StatusChip {...REVIEW_KINDS.conflict} />}
        {isReviewed && <StatusChip label="Reviewed" icon="check" />}
      </Inline>
      {clockDifference && (
        <Banner
          tone="warning"
          icon="clock"
          title={clockDifference}
          message="The history also shows when each step arrived."
        />
      )}
    </>
  );
}
