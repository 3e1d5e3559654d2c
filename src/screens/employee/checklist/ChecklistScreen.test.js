import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { enterText, pressButton } from '../../../../test/actions.js';
import { buildItem } from '../../../../test/factories/templates.js';
import { HttpError } from '../../../../test/memoryServer.js';
import { buildStartedFields, renderVisit } from '../../../../test/renderVisit.js';

const STOCKED = buildItem({
  id: 'stocked',
  label: 'Stocked?',
  required: true,
  expectedAnswer: true,
});
const FRIDGE = buildItem({ id: 'fridge', label: 'Fridge', type: 'number' });
const SHELF = buildItem({ id: 'shelf', label: 'Shelf', type: 'photo' });

const renderChecklist = (items, options) =>
  renderVisit({ items, visit: buildStartedFields(), path: '/visits/:id/checklist', ...options });

async function submitAndReadAnswers({ server }) {
  await pressButton('Submit');
  await screen.findByText(/^Sent\./);
  return server.db.submissions.list()[0].answers;
}

async function takePhoto(buttonName = 'Add photo: Shelf') {
  await pressButton(buttonName);
  await pressButton(/take picture/i);
}

test('acceptance check 6: a blank required item blocks Submit until it is answered', async () => {
  const { getStoredVisit, server } = await renderChecklist([FRIDGE, STOCKED]);

  await pressButton('Submit');
  expect(await screen.findByText('Answer this to submit')).toBeOnTheScreen();
  expect(server.listRequests('POST /submissions')).toHaveLength(0);

  await pressButton('Yes', 'radio');
  expect(screen.queryByText('Answer this to submit')).not.toBeOnTheScreen();
  await pressButton('Submit');

  expect(await screen.findByText('Visit completed')).toBeOnTheScreen();
  await waitFor(() => expect(getStoredVisit().status).toBe('completed'));
});

test('a double tap on Submit sends one submission', async () => {
  const { server } = await renderChecklist([FRIDGE]);
  const submitButton = await screen.findByRole('button', { name: 'Submit' });

  await act(async () => {
    fireEvent.press(submitButton);
    fireEvent.press(submitButton);
  });

  await screen.findByText(/^Sent\./);
  expect(server.listRequests('POST /submissions')).toHaveLength(1);
});

test('submits 12,5 as 12.5 after the app was closed', async () => {
  const app = await renderChecklist([FRIDGE]);
  await enterText('Fridge', '12,5');

  await app.restart();

  expect(await screen.findByLabelText('Fridge')).toHaveDisplayValue('12,5');
  expect(await submitAndReadAnswers(app)).toEqual([{ itemId: 'fridge', value: 12.5 }]);
});

test('asks which number an ambiguous comma means', async () => {
  const app = await renderChecklist([FRIDGE]);
  await enterText('Fridge', '1,234');

  await pressButton('Submit');
  expect(await screen.findByText('Did you mean 1234 or 1.234?')).toBeOnTheScreen();
  await pressButton('I mean 1234');
  await pressButton('Change sign: Fridge');

  expect(await submitAndReadAnswers(app)).toEqual([{ itemId: 'fridge', value: -1234 }]);
});

test('an unexpected answer invites a note', async () => {
  const app = await renderChecklist([STOCKED]);

  await pressButton('No', 'radio');
  await enterText('Note: Stocked?', 'Delivery is late');

  expect(await submitAndReadAnswers(app)).toEqual([
    { itemId: 'stocked', value: false, note: 'Delivery is late' },
  ]);
});

test('submits a choice, a text and a drawn signature', async () => {
  const app = await renderChecklist([
    buildItem({ id: 'state', label: 'State', type: 'choice', options: ['Good', 'Poor'] }),
    buildItem({ id: 'comment', label: 'Comment', type: 'text' }),
    buildItem({ id: 'manager', label: 'Manager', type: 'signature' }),
  ]);

  await pressButton('Poor', 'radio');
  await enterText('Comment', ' Needs paint ');
  await pressButton('Sign: Manager');
  const pad = screen.getByTestId('signature-pad');
  fireEvent(pad, 'layout', { nativeEvent: { layout: { width: 300 } } });
  fireEvent(pad, 'responderGrant', {
    nativeEvent: { pageX: 30, pageY: 510, locationX: 10, locationY: 10 },
  });
  fireEvent(pad, 'responderMove', { nativeEvent: { pageX: 120, pageY: 550 } });
  fireEvent(pad, 'responderRelease');
  await pressButton('Done');

  expect(await submitAndReadAnswers(app)).toEqual([
    { itemId: 'state', value: 'Poor' },
    { itemId: 'comment', value: 'Needs paint' },
    { itemId: 'manager', value: 'M20 20L20 20L200 100' },
  ]);
});

test('takes at most five photos for an item', async () => {
  await renderChecklist([SHELF]);

  for (let count = 1; count <= 5; count += 1) {
    await takePhoto();
    await screen.findByRole('button', { name: `View photo ${count}: Shelf` });
  }

  expect(screen.queryByRole('button', { name: 'Add photo: Shelf' })).not.toBeOnTheScreen();
});

test('a retaken photo replaces the first file', async () => {
  const { files } = (await renderChecklist([SHELF])).adapters.photos;
  await takePhoto();
  await pressButton('View photo 1: Shelf');
  const [firstName] = files.keys();

  await takePhoto('Retake');

  await waitFor(() => expect(files.has(firstName)).toBe(false));
  expect(files.size).toBe(1);
});

test('removes a photo and its file after a confirmation', async () => {
  const { files } = (await renderChecklist([SHELF])).adapters.photos;
  await takePhoto();

  await pressButton('View photo 1: Shelf');
  await pressButton('Remove');
  await pressButton('Remove photo');

  await waitFor(() => expect(files.size).toBe(0));
  expect(screen.getByText('0 of 1 answered')).toBeOnTheScreen();
});

test('says when a draft could not be saved, and keeps the answer', async () => {
  const { adapters } = await renderChecklist([STOCKED]);
  await screen.findByText('Stocked?');
  adapters.storage.isFull = true;

  await pressButton('Yes', 'radio');

  expect(await screen.findByText(/Not saved/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Yes' })).toBeChecked();
});

test('does not open before the visit is started', async () => {
  await renderVisit({ path: '/visits/:id/checklist' });

  expect(await screen.findByText('Start the visit first')).toBeOnTheScreen();
});

describe('a long checklist', () => {
  const items = Array.from({ length: 45 }, (_, index) =>
    buildItem({ label: `Item ${index + 1}`, type: 'text', required: index === 42 }),
  );

  test('reopens on the page of its last answer', async () => {
    const { restart } = await renderChecklist(items);
    await pressButton('Next page');
    await enterText('Item 22', 'Fine');

    await restart();

    expect(await screen.findByLabelText('Item 22')).toHaveDisplayValue('Fine');
    expect(screen.getByText(/^Page 2 of 3/)).toBeOnTheScreen();
  });

  test('turns to the page of a blank required item on Submit', async () => {
    await renderChecklist(items);

    await pressButton('Submit');

    expect(screen.getByText(/^Page 3 of 3/)).toBeOnTheScreen();
    expect(screen.getByText('Answer this to submit')).toBeOnTheScreen();
  });
});

test('the photo viewer offers to zoom out after zooming in', async () => {
  await renderChecklist([SHELF]);
  await takePhoto();
  await pressButton('View photo 1: Shelf');

  await pressButton('Zoom in');

  expect(screen.getByRole('button', { name: 'Zoom out' })).toBeOnTheScreen();
});

test('a wide window lists the status of each item', async () => {
  await renderChecklist([STOCKED, FRIDGE], { width: 1440 });

  await pressButton('No', 'radio');

  expect(screen.getByRole('button', { name: 'Go to Stocked?: Flagged' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Go to Fridge: Not answered' })).toBeOnTheScreen();
});

test('a refused submission is not announced as a completed visit', async () => {
  const { server } = await renderChecklist([FRIDGE]);
  server.setRoute('POST /submissions', () => {
    throw new HttpError(403, 'forbidden', 'This visit is not yours.');
  });

  await pressButton('Submit');

  expect(await screen.findByRole('heading', { name: 'Checklist not sent' })).toBeOnTheScreen();
});
