import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../context/ServicesContext';

/** Calls `listener` with the data of each `eventName` that the server pushes. */
export function usePushEvent(eventName, listener) {
  const { push } = useServices();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => push.subscribe(eventName, (data) => handleEvent(data)), [push, eventName]);
}
