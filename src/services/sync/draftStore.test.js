import { createDraftStore } from './draftStore.js';
import { createMemoryStorage } from '../../../test/adapters/storage.js';

async function loadDrafts(storage, userId) {
  const drafts = createDraftStore(storage, userId);
  await drafts.reload();
  return drafts.getState();
}

test('the last of several quick saves is the one that is stored', async () => {
  const storage = createMemoryStorage();
  const drafts = createDraftStore(storage, 'maya');

  await Promise.all(['1', '12', '12,5'].map((text) => drafts.save('visit', { text })));

  expect(await loadDrafts(storage, 'maya')).toEqual({ visit: { text: '12,5' } });
});

test('drafts are private to their user', async () => {
  const storage = createMemoryStorage();
  await createDraftStore(storage, 'maya').save('visit', { text: 'Private' });

  expect(await loadDrafts(storage, 'jonas')).toEqual({});
});

test('a draft that cannot be stored is reported and survives a reload in memory', async () => {
  const storage = Object.assign(createMemoryStorage(), { isFull: true });
  const drafts = createDraftStore(storage, 'maya');

  await expect(drafts.save('visit', { text: 'Typed' })).rejects.toThrow(/Free up/);
  await drafts.reload();

  expect(drafts.getState()).toEqual({ visit: { text: 'Typed' } });
});
