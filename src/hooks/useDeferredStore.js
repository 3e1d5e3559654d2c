import { startTransition, useEffect, useState } from 'react';

/**
 * Like `useSyncExternalStore`, but renders a change as a transition after the next paint, so that a
 * covered screen never delays the one above it. The first render has the current snapshot. Both
 * arguments must be stable.
 */
export function useDeferredStore(subscribe, getSnapshot) {
  const [snapshot, setSnapshot] = useState(getSnapshot);
  useEffect(() => {
    let frameId;
    const updateSnapshot = () => startTransition(() => setSnapshot(getSnapshot()));
    const unsubscribe = subscribe(() => {
      cancelAnimationFrame(frameId);
      frameId = requestAnimationFrame(updateSnapshot);
    });
    // The store may have changed between the render and this effect.
    updateSnapshot();
    return () => {
      unsubscribe();
      cancelAnimationFrame(frameId);
    };
  }, [subscribe, getSnapshot]);
  return snapshot;
}
