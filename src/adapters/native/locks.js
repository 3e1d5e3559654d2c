/** @returns {import('../contract.js').Locks} */
export function createLocks() {
  const lastTasksByName = new Map();
  return {
    runExclusive(name, task) {
      const result = (lastTasksByName.get(name) ?? Promise.resolve()).then(() => task());
      // The caller receives the rejection; the next task only waits for it.
      lastTasksByName.set(
        name,
        result.catch(() => {}),
      );
      return result;
    },
    broadcast: () => {},
    subscribe: () => () => {},
  };
}
