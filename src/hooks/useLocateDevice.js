import { useEffect, useRef, useState } from 'react';

import { useAdapters } from '../context/AdaptersContext.js';
import { readPosition } from '../services/location/readPosition.js';

const SUFFICIENT_ACCURACY_M = 50;

/** `locateDevice` asks for permission and resolves to one `PositionReading`. Unmounting aborts it. */
export function useLocateDevice() {
  const { location } = useAdapters();
  const [isLocating, setIsLocating] = useState(false);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function locateDevice() {
    controllerRef.current = new AbortController();
    setIsLocating(true);
    return readPosition({
      location,
      signal: controllerRef.current.signal,
      isSufficient: (fix) => fix.accuracyM <= SUFFICIENT_ACCURACY_M,
    }).finally(() => setIsLocating(false));
  }

  return { locateDevice, isLocating };
}
