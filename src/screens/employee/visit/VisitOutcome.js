import { AnswerList } from '../../../components/checklists/AnswerList.js';
import { PhotoGallery } from '../../../components/photos/PhotoGallery.js';
import { Card, QueryView, Section, Stack, Text } from '../../../components/ui/index.js';
import { INCOMPLETE_REASONS } from '../../../domain/visitStatus.js';
import { useTemplateVersion } from '../../../hooks/templates.js';
import { formatDateTime } from '../../../utils/format.js';

function SubmittedAnswers({ visit }) {
  const query = useTemplateVersion(visit.templateId, visit.templateVersion);

  return (
    <Section title="Your answers" detail={formatDateTime(visit.submission.submittedAt)}>
      <QueryView query={query}>
        {({ items }) => <AnswerList items={items} answers={visit.submission.answers} />}
      </QueryView>
    </Section>
  );
}

function IncompleteReport({ report: { reason, note, photoKey, reportedAt } }) {
  return (
    <Section title="Why it wasn’t completed" detail={formatDateTime(reportedAt)}>
      <Card>
        <Stack gap="sm">
          <Text variant="bodyStrong">{INCOMPLETE_REASONS[reason]}</Text>
          {Boolean(note) && <Text color="textSecondary">{note}</Text>}
          {photoKey && <PhotoGallery title={INCOMPLETE_REASONS[reason]} photoKeys={[photoKey]} />}
        </Stack>
      </Card>
    </Section>
  );
}

/** The read-only result of a finished visit. */
export function VisitOutcome({ visit }) {
  return (
    <>
      {visit.incompleteReport && <IncompleteReport report={visit.incompleteReport} />}
      {visit.submission && <SubmittedAnswers visit={visit} />}
    </>
  );
}
