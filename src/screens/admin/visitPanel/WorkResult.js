import { IncompleteReport } from '../../../components/visits/IncompleteReport.js';
import { SubmittedAnswers } from '../../../components/visits/SubmittedAnswers.js';

/** One person's "Can't complete" `report` and checklist `submission`, where they exist. */
export function WorkResult({ visit, submission, report }) {
  return (
    <>
      {report && <IncompleteReport report={report} />}
      {submission && (
        <SubmittedAnswers
          title={`${visit.templateName} · version ${visit.templateVersion}`}
          visit={visit}
          submission={submission}
        />
      )}
    </>
  );
}
