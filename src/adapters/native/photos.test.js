import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

import { photos } from './photos.js';

const mockFiles = new Map();

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: {},
    exists: async (path) => mockFiles.has(path),
    async mkdir(path) {
      if (mockFiles.has(path)) {
        throw new Error('EEXIST');
      }
      mockFiles.set(path, 'directory');
    },
    async mv(source, destination) {
      mockFiles.set(destination, mockFiles.get(source));
      mockFiles.delete(source);
    },
    writeFile: async (path, content) => mockFiles.set(path, content),
    async unlink(path) {
      if (!mockFiles.delete(path)) {
        throw new Error('ENOENT');
      }
    },
  },
  ios: { excludeFromBackupKey: jest.fn() },
}));

const IMAGE = { uri: 'data:image/jpeg;base64,AAAA' };

beforeEach(() => {
  jest.clearAllMocks();
  mockFiles.clear();
  ReactNativeBlobUtil.fs.dirs.DocumentDir = '/documents';
});

test('a captured photo moves out of the cache directory, which the system may empty', async () => {
  mockFiles.set('/cache/my photo.jpg', 'pixels');
  await photos.save('maya', 'front', { uri: 'file:///cache/my%20photo.jpg' });
  expect(mockFiles.get('/documents/photos/maya_front.jpg')).toBe('pixels');
  expect(mockFiles.has('/cache/my photo.jpg')).toBe(false);
});

test('a queued photo still uploads after an update moves the documents directory', async () => {
  await photos.save('maya', 'front', IMAGE);
  mockFiles.set('/moved/photos/maya_front.jpg', 'AAAA');
  ReactNativeBlobUtil.fs.dirs.DocumentDir = '/moved';
  expect(await photos.getFormPart('maya', 'front')).toEqual({
    uri: 'file:///moved/photos/maya_front.jpg',
    name: 'front.jpg',
    type: 'image/jpeg',
  });
});

test("another user's photo is not found", async () => {
  await photos.save('maya', 'front', IMAGE);
  expect(await photos.getFormPart('jonas', 'front')).toBeNull();
});

test('the first two photos can be saved concurrently', async () => {
  await Promise.all([photos.save('maya', 'front', IMAGE), photos.save('maya', 'back', IMAGE)]);
  expect(mockFiles.get('/documents/photos/maya_back.jpg')).toBe('AAAA');
});

test('removing a photo twice succeeds', async () => {
  await photos.save('maya', 'front', IMAGE);
  await photos.remove('maya', 'front');
  await photos.remove('maya', 'front');
  expect(await photos.getUri('maya', 'front')).toBeNull();
});

test('the directory is excluded from iCloud backups', async () => {
  await photos.save('maya', 'front', IMAGE);
  expect(ReactNativeBlobUtil.ios.excludeFromBackupKey.mock.calls).toEqual(
    Platform.select({ ios: [['/documents/photos']], android: [] }),
  );
});
