import { screen, waitFor } from '@testing-library/react-native';

import { enterText, pressButton } from '../../../test/actions.js';
import { buildItem } from '../../../test/factories/templates.js';
import { injectFaults } from '../../../test/faults.js';
import { buildStartedFields, renderVisit } from '../../../test/renderVisit.js';

const ITEMS = [
  buildItem({ label: 'Fridge', type: 'number' }),
  buildItem({ label: 'Shelf', type: 'photo', required: true }),
  buildItem({ label: 'Door', type: 'photo', required: true }),
];

async function addPhoto(name) {
  await pressButton(name);
  await pressButton(/take picture/i);
}

/** Deletes the first photo from the device and the server, then reconnects on the Sync screen. */
async function loseFirstPhoto({ adapters, restart, setOnline }) {
  adapters.photos.files.delete([...adapters.photos.files.keys()][0]);
  await restart('/sync');
  await setOnline(true);
}

async function submitOffline() {
  const app = await renderVisit({ visit: buildStartedFields(), items: ITEMS });
  await pressButton('Checklist');
  await enterText('Fridge', '12,5');
  await addPhoto('Add photo: Shelf');
  await addPhoto('Add photo: Door');
  await screen.findByText('3 of 3 answered');
  await app.setOnline(false);
  await pressButton('Submit');
  await screen.findByText('Visit completed');
  return app;
}

test('a checklist whose photo is lost reopens with its other answers, and submits', async () => {
  const app = await submitOffline();
  await loseFirstPhoto(app);

  await pressButton(/^Edit checklist/);
  expect(await screen.findByText('2 of 3 answered')).toBeOnTheScreen();
  await addPhoto('Add photo: Shelf');
  await screen.findByText('3 of 3 answered');
  await pressButton('Submit');

  await waitFor(() => expect(app.server.db.submissions.list()).toHaveLength(1));
  const photoAnswer = { photoKeys: [expect.any(String)] };
  expect(app.getStoredVisit().submission.answers).toMatchObject([
    { value: 12.5 },
    photoAnswer,
    photoAnswer,
  ]);
});

test('a report whose photo is lost can be sent without it', async () => {
  const app = await renderVisit({ path: '/visits/:id' });
  await pressButton(/More/);
  await pressButton(/Can’t complete/, 'menuitem');
  await pressButton('Site closed', 'radio');
  await addPhoto(/^Add photo/);
  await app.setOnline(false);
  await pressButton('Send report');
  await loseFirstPhoto(app);

  await pressButton(/^Send without it/);

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  expect(app.getStoredVisit().incompleteReport).toMatchObject({ photoKey: null });
});

test('a checklist that another device submitted first says so and offers no retry', async () => {
  const { adapters, restart, setOnline } = await submitOffline();
  const data = { code: 'already_submitted', message: 'Already submitted.', fields: {} };
  await restart('/sync');
  injectFaults(adapters, '/submissions', [() => ({ status: 409, data })]);

  await setOnline(true);

  expect(await screen.findByText(/already finished this visit on another/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Retry/ })).not.toBeOnTheScreen();
});
