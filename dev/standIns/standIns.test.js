import { render, screen } from '@testing-library/react-native';

import { applyStandIns } from './index.js';
import { pressButton } from '../../test/actions.js';
import { createEnvironment } from '../../test/environment.js';

const NOTIFICATION_TEXT = { title: 'Sharing', body: 'Your team can see you.' };

async function renderControl() {
  const { adapters: platformAdapters } = await createEnvironment();
  const { adapters, overlay } = applyStandIns(platformAdapters);
  render(overlay);
  return { platformAdapters, adapters };
}

async function selectOption(label) {
  await pressButton('Simulated position and camera');
  await pressButton(label, 'radio');
}

test('a running watch switches to the position of the device', async () => {
  const { platformAdapters, adapters } = await renderControl();
  const onFix = jest.fn();
  const stopWatch = adapters.location.watch(onFix);

  await selectOption('This device’s position');
  platformAdapters.location.emitFix({ lat: 1, lng: 2 });
  stopWatch();

  expect(onFix).toHaveBeenLastCalledWith(expect.objectContaining({ lat: 1, lng: 2 }));
});

test('the background service starts only with the position of the device', async () => {
  const { platformAdapters, adapters } = await renderControl();
  await adapters.backgroundTracking.start(NOTIFICATION_TEXT);
  expect(platformAdapters.backgroundTracking.start).not.toHaveBeenCalled();

  await selectOption('This device’s position');

  expect(platformAdapters.backgroundTracking.start).toHaveBeenCalledWith(NOTIFICATION_TEXT);
});

test('the chosen position applies after a reload', async () => {
  const { platformAdapters } = await renderControl();
  await selectOption('Permission denied');

  const { adapters } = applyStandIns(platformAdapters);

  expect(await adapters.location.getPermission()).toBe('denied');
});

test('the camera of the device replaces the sample picture', async () => {
  const { adapters } = await renderControl();
  await selectOption('This device’s camera');

  render(<adapters.Camera title="Shelves" onCapture={jest.fn()} onClose={jest.fn()} />);

  expect(screen.getByText(/take picture/i)).toBeOnTheScreen();
});
