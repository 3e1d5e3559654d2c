import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../context/ServicesContext.js';

/** Calls `listener` with the data of each `eventName` that the server pushes. */
export function usePushEvent(eventName, listener) {
  const { push } = useServices();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => push.subscribe(eventName, (data) => handleEvent(data)), [push, eventName]);
}

/** Requests the events of `topic`, which the server sends only on request, while `isEnabled`. */
export function usePushTopic(topic, isEnabled) {
  const { push } = useServices();
  useEffect(() => (isEnabled ? push.joinTopic(topic) : undefined), [push, topic, isEnabled]);
}
