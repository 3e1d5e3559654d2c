/**
 * An in-memory `location` adapter. `emitFix` reports a position to every watcher, and to those
 * that start later. Assign `permission`, and `promptResult` for the answer to the system prompt.
 */
export function createMemoryLocation() {
  const watchers = new Set();
  let lastFix = null;

  const completeFix = (fix) => ({ accuracyM: 10, timestamp: Date.now(), isMocked: false, ...fix });

  const location = {
    permission: 'granted',
    promptResult: 'granted',
    openSettings: jest.fn(async () => {}),
    getPermission: async () => location.permission,
    async requestPermission() {
      if (location.permission === 'undetermined') {
        location.permission = location.promptResult;
      }
      return location.permission;
    },
    watch(onFix, onError) {
      const watcher = { onFix, onError };
      watchers.add(watcher);
      Promise.resolve().then(() => lastFix && watchers.has(watcher) && onFix(completeFix(lastFix)));
      return () => watchers.delete(watcher);
    },

    countWatchers: () => watchers.size,
    emitFix(fix) {
      lastFix = fix;
      [...watchers].forEach(({ onFix }) => onFix(completeFix(fix)));
    },
    emitError: (code) => [...watchers].forEach(({ onError }) => onError?.({ code })),
  };
  return location;
}
