import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { useCameraPermission, usePhotoOutput } from 'react-native-vision-camera';

import { NativeCamera } from './NativeCamera.js';

jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {},
  useCameraDevice: () => ({ hasFlash: true }),
  useCameraPermission: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

const resizedImage = {
  saveToTemporaryFileAsync: async () => '/cache/photo.jpg',
  dispose: jest.fn(),
};
const image = {
  width: 3024,
  height: 4032,
  resizeAsync: jest.fn(async () => resizedImage),
  dispose: jest.fn(),
};
const photo = { toImageAsync: async () => image, dispose: jest.fn() };
const photoOutput = { capturePhoto: jest.fn(async () => photo) };
const requestPermission = jest.fn();
const onCapture = jest.fn();

const getButton = (name) => screen.getByRole('button', { name });
const pressButton = (name) => act(async () => fireEvent.press(getButton(name)));
const emitCameraEvent = (name) => fireEvent(screen.UNSAFE_getByType('Camera'), name);

function renderCamera(status = 'authorized') {
  useCameraPermission.mockReturnValue({
    hasPermission: status === 'authorized',
    canRequestPermission: status === 'not-determined',
    requestPermission,
  });
  render(<NativeCamera title="Shelf photo" onCapture={onCapture} onClose={jest.fn()} />);
}

function renderStartedCamera() {
  renderCamera();
  emitCameraEvent('started');
}

beforeEach(() => {
  jest.clearAllMocks();
  usePhotoOutput.mockReturnValue(photoOutput);
});

test('asks for permission when it opens for the first time', () => {
  renderCamera('not-determined');
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('links to the settings when permission was refused', async () => {
  renderCamera('denied');
  await pressButton('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('the shutter is disabled until the camera has started', () => {
  renderCamera();
  expect(getButton('Take photo')).toBeDisabled();
});

test('a photo is resized to 1600 px and returned as a file URI', async () => {
  renderStartedCamera();
  await pressButton('Take photo');
  expect(image.resizeAsync).toHaveBeenCalledWith(1200, 1600);
  expect(onCapture.mock.calls).toEqual([[{ uri: 'file:///cache/photo.jpg' }]]);
});

test('the native buffers are released after a photo', async () => {
  renderStartedCamera();
  await pressButton('Take photo');
  expect([photo, image, resizedImage].map(({ dispose }) => dispose.mock.calls.length)).toEqual([
    1, 1, 1,
  ]);
});

test('the flash fires once it is turned on', async () => {
  renderStartedCamera();
  await pressButton('Turn flash on');
  await pressButton('Take photo');
  expect(photoOutput.capturePhoto).toHaveBeenCalledWith({ flashMode: 'on' }, {});
});

test('a failed capture says so and can be repeated', async () => {
  photoOutput.capturePhoto.mockRejectedValueOnce(new Error('Capture failed'));
  renderStartedCamera();
  await pressButton('Take photo');
  expect(screen.getByText('The photo wasn’t taken.')).toBeOnTheScreen();
  expect(getButton('Take photo')).toBeEnabled();
});

test('a camera that fails to start can be restarted', async () => {
  renderCamera();
  emitCameraEvent('error');
  await pressButton('Try again');
  expect(getButton('Take photo')).toBeOnTheScreen();
});

test('a camera that another app holds says so and disables the shutter', () => {
  renderStartedCamera();
  emitCameraEvent('interruptionStarted');
  expect(screen.getByText('The camera is busy.')).toBeOnTheScreen();
  expect(getButton('Take photo')).toBeDisabled();
});

test('the shutter works again when an interruption ends', () => {
  renderStartedCamera();
  emitCameraEvent('interruptionStarted');
  emitCameraEvent('interruptionEnded');
  expect(getButton('Take photo')).toBeEnabled();
});
