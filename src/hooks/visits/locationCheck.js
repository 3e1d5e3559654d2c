import { useEffect, useRef, useState } from 'react';

import { useAdapters } from '../../context/AdaptersContext.js';
import { checkSiteLocation } from '../../services/location/checkSiteLocation.js';

/**
 * Runs a location check against a site. `check` is null when idle, has the outcome `locating`
 * (with the best `fix` so far) while it runs, and then holds the result until it is cleared.
 */
export function useLocationCheck() {
  const { location } = useAdapters();
  const [check, setCheck] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Resolves to the result, or to null if it was cleared first. */
  async function runCheck(site) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (fix) => setCheck({ outcome: 'locating', fix });

    onProgress(null);
    const result = await checkSiteLocation({ location, site, signal, onProgress });
    if (signal.aborted) {
      return null;
    }
    const finishedCheck = { ...result, site, checkedAt: new Date().toISOString() };
    setCheck(finishedCheck);
    return finishedCheck;
  }

  function clearCheck() {
    controllerRef.current?.abort();
    setCheck(null);
  }

  return { check, runCheck, clearCheck };
}
