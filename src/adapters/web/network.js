/** @type {import('../contract.js').Network} */
export const network = {
  // NetInfo's web build ignores these events wherever `navigator.connection` exists.
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    reportState();
    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};
