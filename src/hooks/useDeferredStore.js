import { startTransition, useEffect, useState } from 'react';

/**
 * Like `useSyncExternalStore`, but renders a change as a transition, so that a covered screen never
 * delays the one above it. The first render has the current snapshot. Both arguments must be stable.
 */
export function useDeferredStore(subscribe, getSnapshot) {
  const [snapshot, setSnapshot] = useState(getSnapshot);
  useEffect(() => {
    const updateSnapshot = () => startTransition(() => setSnapshot(getSnapshot()));
    // The store may have changed between the render and this effect.
    updateSnapshot();
    return subscribe(updateSnapshot);
  }, [subscribe, getSnapshot]);
  return snapshot;
}
