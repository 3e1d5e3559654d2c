import { useTemplateVersion } from '../../hooks/templates.js';
import { formatDateTime } from '../../utils/format.js';
import { AnswerList } from '../checklists/AnswerList.js';
import { QueryView, Section } from '../ui/index.js';

/** The answers of `submission`, against the template version of `visit`. */
export function SubmittedAnswers({ title, visit, submission }) {
  const query = useTemplateVersion(visit.templateId, visit.templateVersion);

  return (
    <Section title={title} detail={formatDateTime(submission.submittedAt)}>
      <QueryView query={query}>
        {({ items }) => <AnswerList items={items} answers={submission.answers} />}
      </QueryView>
    </Section>
  );
}
