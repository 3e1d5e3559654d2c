import { useNavigationState } from '@react-navigation/native';
import { useCallback, useDeferredValue, useEffect, useRef, useState } from 'react';

import { ChecklistForm } from './ChecklistForm.js';
import { ChecklistSkeleton } from './ChecklistSkeleton.js';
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

/** `submitAnswers` stores the answers and opens the completion screen, or resolves to false. */
function useSubmission(visit, navigation) {
  const { submitChecklist } = useVisitSteps();
  const [isSubmitting, setIsSubmitting] = useState(false);
  // `navigation` changes when a preloaded screen opens, which must not render the form again.
  const navigationRef = useRef(navigation);
  useEffect(() => {
    navigationRef.current = navigation;
  }, [navigation]);

  const submitAnswers = useCallback(
    async (answers) => {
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
      const [tabsRoute] = navigationRef.current.getState().routes;
      const completionRoute = { name: ROUTES.VisitCompleted, params: { visitId: visit.id } };
      navigationRef.current.reset({ index: 1, routes: [tabsRoute, completionRoute] });
      return true;
    },
    [submitChecklist, visit],
  );
  return { isSubmitting, submitAnswers };
}

function ChecklistPage({ visit, navigation, isPreloaded }) {
  const templateQuery = useTemplateVersion(visit.templateId, visit.templateVersion);
  // Start and Submit change these. Rendering the form for that would delay the next paint.
  const formVisit = useDeferredValue(visit);
  const isFormHidden = useDeferredValue(isPreloaded);
  const { isSubmitting, submitAnswers } = useSubmission(formVisit, navigation);
  const step = getNextStep(visit);

  // The browser's Back button also returns an open checklist to the preloaded state.
  if (isPreloaded && getNextStep(formVisit) !== 'start') {
    return null;
  }
  if (step !== 'checklist' && !isSubmitting && !isPreloaded) {
    return (
      <DetailPage title={visit.templateName} subtitle={visit.site.name}>
        <EmptyState
          icon="clipboard"
          tone="neutral"
          title={step ? 'Start the visit first' : 'This checklist is closed'}
          message={
            step
              ? 'The checklist opens once you’ve verified your location and started.'
              : 'The visit shows how it ended.'
          }
          actionLabel="Open the visit"
          onAction={() => navigation.popTo(ROUTES.Visit, { visitId: visit.id })}
        />
      </DetailPage>
    );
  }
  if (!templateQuery.data) {
    return (
      <DetailPage title={visit.templateName} subtitle={visit.site.name} width="wide">
        <QueryView query={templateQuery} skeleton={<ChecklistSkeleton />} />
      </DetailPage>
    );
  }
  return (
    <ChecklistForm
      visit={formVisit}
      items={templateQuery.data.items}
      isHidden={isFormHidden}
      onSubmit={submitAnswers}
    />
  );
}

export function ChecklistScreen({ navigation, route }) {
  const isPreloaded = useNavigationState((state) =>
    state.preloadedRoutes.some(({ key }) => key === route.key),
  );
  return (
    <VisitLoader visitId={route.params.visitId} title="Checklist" skeleton={<ChecklistSkeleton />}>
      {(visit) => <ChecklistPage key={visit.id} {...{ visit, navigation, isPreloaded }} />}
    </VisitLoader>
  );
}
