import { IncompleteReport } from '../../../components/visits/IncompleteReport.js';
import { SubmittedAnswers } from '../../../components/visits/SubmittedAnswers.js';

/** The read-only result of a finished visit. */
export function VisitOutcome({ visit }) {
  const { incompleteReport, submission } = visit;
  return (
    <>
      {incompleteReport && <IncompleteReport report={incompleteReport} />}
      {submission && (
        <SubmittedAnswers title="Your answers" visit={visit} submission={submission} />
      )}
    </>
  );
}
