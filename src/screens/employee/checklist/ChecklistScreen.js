import { useState } from 'react';

import { ChecklistForm } from './ChecklistForm.js';
import {
  DetailPage,
  EmptyState,
  QueryView,
  showErrorToast,
  showToast,
} from '../../../components/ui/index.js';
import { ROUTES } from '../../../config/routes.js';
import { validateAnswersSize } from '../../../domain/limits.js';
import { getNextStep } from '../../../domain/visitStatus.js';
import { useTemplateVersion } from '../../../hooks/templates.js';
import { useVisitSteps } from '../../../hooks/visits/visitSteps.js';
import { VisitLoader } from '../visit/VisitLoader.js';

function ChecklistPage({ visit, navigation }) {
  const templateQuery = useTemplateVersion(visit.templateId, visit.templateVersion);
  const { submitChecklist } = useVisitSteps();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const params = { visitId: visit.id };
  const step = getNextStep(visit);

  async function handleSubmit(answers) {
    const sizeError = validateAnswersSize(answers);
    if (sizeError) {
      showToast({ message: sizeError, tone: 'danger' });
      return false;
    }
    setIsSubmitting(true);
    try {
      await submitChecklist(visit, answers);
    } catch (error) {
      setIsSubmitting(false);
      showErrorToast(error);
      return false;
    }
    // Back from the completion screen leads to the tabs, not to the finished form.
    const [tabsRoute] = navigation.getState().routes;
    navigation.reset({ index: 1, routes: [tabsRoute, { name: ROUTES.VisitCompleted, params }] });
    return true;
  }

  if (step !== 'checklist' && !isSubmitting) {
    return (
      <DetailPage title={visit.templateName} subtitle={visit.site.name}>
        <EmptyState
          icon="clipboard"
          tone="neutral"
          title={step ? 'Start the visit first' : 'This checklist is closed'}
          actionLabel="Open the visit"
          onAction={() => navigation.popTo(ROUTES.Visit, params)}
        />
      </DetailPage>
    );
  }
  if (!templateQuery.data) {
    return (
      <DetailPage title={visit.templateName} subtitle={visit.site.name}>
        <QueryView query={templateQuery} />
      </DetailPage>
    );
  }
  return (
    <ChecklistForm
      visit={visit}
      items={templateQuery.data.items}
      isSubmitting={isSubmitting}
      onSubmit={handleSubmit}
    />
  );
}

export function ChecklistScreen({ navigation, route }) {
  return (
    <VisitLoader visitId={route.params.visitId} title="Checklist">
      {(visit) => <ChecklistPage key={visit.id} visit={visit} navigation={navigation} />}
    </VisitLoader>
  );
}
