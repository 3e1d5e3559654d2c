import { act, screen, waitFor } from '@testing-library/react-native';

import { enterText, pressButton } from '../../../../test/actions.js';
import { renderVisit } from '../../../../test/renderVisit.js';

const renderPlannedVisit = (options) => renderVisit({ path: '/visits/:id', ...options });
const getContinueButton = () => screen.getByRole('button', { name: 'Continue' });

beforeEach(() => jest.useFakeTimers());

test('acceptance check 4: verifying 80 m from the site enables Start', async () => {
  const { moveDevice, getStoredVisit } = await renderPlannedVisit();
  moveDevice(80);

  await pressButton('Verify location');

  expect(await screen.findByRole('button', { name: 'Start' })).toBeEnabled();
  expect(screen.getByText('Verified')).toBeOnTheScreen();
  await waitFor(() =>
    expect(getStoredVisit()).toMatchObject({ status: 'verified', mismatch: false }),
  );
});

test('acceptance check 5: verifying 2 km away requires a remark of 5 characters', async () => {
  const { moveDevice, getStoredVisit } = await renderPlannedVisit();
  moveDevice(2000);

  await pressButton('Verify location');
  expect(await screen.findByText('You’re 2.0 km from the site')).toBeOnTheScreen();
  await enterText('Remark', ' Shut ');
  expect(getContinueButton()).toBeDisabled();
  await enterText('Remark', 'Moved');
  await pressButton('Continue');

  expect(await screen.findByText('Mismatch')).toBeOnTheScreen();
  expect(screen.queryByText('Verified')).not.toBeOnTheScreen();
  await waitFor(() =>
    expect(getStoredVisit().verification).toMatchObject({
      mismatch: true,
      mismatchRemark: 'Moved',
    }),
  );
});

test('a preset remark keeps the text that was typed', async () => {
  const { moveDevice } = await renderPlannedVisit();
  moveDevice(2000);
  await pressButton('Verify location');

  await enterText('Remark', 'At the north gate');
  await pressButton('No signal', 'radio');
  await pressButton('Large site', 'radio');

  expect(screen.getByLabelText('Remark')).toHaveDisplayValue('Large site. At the north gate');
});

test('closing the mismatch dialog leaves the visit planned', async () => {
  const { moveDevice, server } = await renderPlannedVisit();
  moveDevice(2000);
  await pressButton('Verify location');

  await pressButton('Close');

  expect(screen.getByText('Location not verified yet')).toBeOnTheScreen();
  expect(server.listRequests('POST /visits/{id}/verification')).toHaveLength(0);
});

test('shows the accuracy of a coarse fix, then verifies with a better one', async () => {
  const { moveDevice } = await renderPlannedVisit();
  moveDevice(400, 500);

  await pressButton('Verify location');
  expect(await screen.findByText('Accurate to 500 m so far')).toBeOnTheScreen();
  moveDevice(30, 15);

  expect(await screen.findByText('You’re at the site')).toBeOnTheScreen();
});

test('saves a remark without coordinates when no fix arrives', async () => {
  const { getStoredVisit } = await renderPlannedVisit();

  await pressButton('Verify location');
  await act(() => jest.advanceTimersByTimeAsync(15_000));
  await pressButton('No signal', 'radio');
  await pressButton('Continue');

  expect(await screen.findByText('Location unavailable')).toBeOnTheScreen();
  await waitFor(() => expect(getStoredVisit().verification).toMatchObject({ lat: null }));
});

test('a denied permission blocks the visit and links to the settings', async () => {
  const { adapters } = await renderPlannedVisit();
  adapters.location.permission = 'denied';

  await pressButton('Verify location');
  await pressButton('Open settings');

  expect(adapters.location.openSettings).toHaveBeenCalledWith('denied');
  expect(screen.queryByRole('button', { name: 'Start' })).not.toBeOnTheScreen();
});

test('says when location services are off', async () => {
  const { adapters } = await renderPlannedVisit();

  await pressButton('Verify location');
  await screen.findByText('Finding your location');
  await act(async () => adapters.location.emitError('servicesOff'));

  expect(await screen.findByText('Location is turned off')).toBeOnTheScreen();
});

test('keeps the remark when the device cannot store it', async () => {
  const { moveDevice, adapters } = await renderPlannedVisit();
  moveDevice(2000);
  await pressButton('Verify location');
  await enterText('Remark', 'The shop moved');
  adapters.storage.isFull = true;

  await pressButton('Continue');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByLabelText('Remark')).toHaveDisplayValue('The shop moved');
});
