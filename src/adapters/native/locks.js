import { createSerialRunner } from '../../utils/async.js';

/** @returns {import('../contract.js').Locks} */
export function createLocks() {
  const runnersByName = {};
  return {
    runExclusive: (name, task) => (runnersByName[name] ??= createSerialRunner())(task),
    broadcast: () => {},
    subscribe: () => () => {},
  };
}
