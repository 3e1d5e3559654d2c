import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { useChecklistPreload } from './useChecklistPreload.js';
import { Button, showErrorToast } from '../../../components/ui/index.js';
import { ROUTES } from '../../../config/routes.js';
import { getNextStep } from '../../../domain/visitStatus.js';
import { useVisitSteps } from '../../../hooks/visits/visitSteps.js';

/** The primary action of a visit: Verify location, then Start, then Checklist. */
export function NextStepButton({ visit, isLocating = false, shouldGrow = true, onVerify }) {
  const navigation = useNavigation();
  const { startVisit } = useVisitSteps();
  const isStartingRef = useRef(false);
  const openChecklist = () => navigation.navigate(ROUTES.Checklist, { visitId: visit.id });
  useChecklistPreload(visit);

  async function handleStart() {
    if (isStartingRef.current) {
      return;
    }
    isStartingRef.current = true;
    try {
      await startVisit(visit);
      openChecklist();
    } catch (error) {
      showErrorToast(error);
    }
    isStartingRef.current = false;
  }

  const buttonProps = {
    verify: { label: 'Verify location', icon: 'crosshair', onPress: () => onVerify() },
    start: { label: 'Start', icon: 'play', onPress: handleStart },
    checklist: { label: 'Checklist', icon: 'clipboard', onPress: openChecklist },
  }[getNextStep(visit)];

  return buttonProps ? (
    <Button shouldGrow={shouldGrow} isLoading={isLocating} {...buttonProps} />
  ) : null;
}
