import { startTransition, useEffect, useState } from 'react';

/** Returns false until the component's first frame, so that secondary content does not delay it. */
export function useHasPainted() {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => startTransition(() => setHasPainted(true)));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return hasPainted;
}
