import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { ROUTES } from '../../../config/routes.js';
import { getNextStep } from '../../../domain/visitStatus.js';

// Lets the calling screen finish its own rendering and its transition first.
const PRELOAD_DELAY_MS = 400;

/** Mounts the checklist off screen while Start is the next step, so that Start only reveals it. */
export function useChecklistPreload(visit) {
  const navigation = useNavigation();
  const visitId = getNextStep(visit) === 'start' ? visit.id : null;

  useFocusEffect(
    useCallback(() => {
      if (!visitId) {
        return undefined;
      }
      const preloadChecklist = () => navigation.preload(ROUTES.Checklist, { visitId });
      const timer = setTimeout(preloadChecklist, PRELOAD_DELAY_MS);
      return () => clearTimeout(timer);
    }, [navigation, visitId]),
  );
}
