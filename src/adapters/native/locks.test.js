import { createLocks } from './locks.js';

test('tasks with the same name run one after another', async () => {
  const locks = createLocks();
  const events = [];
  const createTask = (name) => async () => {
    events.push(`${name} started`);
    await Promise.resolve();
    events.push(`${name} finished`);
  };
  await Promise.all(['a', 'b'].map((name) => locks.runExclusive('queue', createTask(name))));
  expect(events).toEqual(['a started', 'a finished', 'b started', 'b finished']);
});

test('a failed task rejects for its caller and releases the lock', async () => {
  const locks = createLocks();
  const failure = locks.runExclusive('queue', () => Promise.reject(new Error('Disk full')));
  await expect(failure).rejects.toThrow('Disk full');
  expect(await locks.runExclusive('queue', async () => 'sent')).toBe('sent');
});
