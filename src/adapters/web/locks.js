/** @returns {import('../contract.js').Locks} */
export function createLocks() {
  // A channel does not receive its own messages, so one object serves both directions.
  const channel = new BroadcastChannel('daymark');
  return {
    runExclusive: (name, task) => navigator.locks.request(`daymark:${name}`, () => task()),
    broadcast: (message) => channel.postMessage(message),
    subscribe(listener) {
      const handleMessage = (event) => listener(event.data);
      channel.addEventListener('message', handleMessage);
      return () => channel.removeEventListener('message', handleMessage);
    },
  };
}
