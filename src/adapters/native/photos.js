import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

import { convertPathToUri, storeUri } from './files.js';
import { shareConcurrentCalls } from '../../utils/async.js';
import { convertToUri } from '../common/convertToUri.js';

// The system may purge its cache directory, but never this one. On iOS the path changes when the
// app is updated, so it is resolved on every use.
const getDirectory = () => `${ReactNativeBlobUtil.fs.dirs.DocumentDir}/photos`;
const getPath = (userId, name) => `${getDirectory()}/${userId}_${name}.jpg`;

// Shared, because mkdir rejects if a concurrent call has just created the directory.
const ensureDirectory = shareConcurrentCalls(async () => {
  if (await ReactNativeBlobUtil.fs.exists(getDirectory())) {
    return;
  }
  await ReactNativeBlobUtil.fs.mkdir(getDirectory());
  if (Platform.OS === 'ios') {
    await ReactNativeBlobUtil.ios.excludeFromBackupKey(getDirectory());
  }
});

async function getUri(userId, name) {
  const path = getPath(userId, name);
  return (await ReactNativeBlobUtil.fs.exists(path)) ? convertPathToUri(path) : null;
}

/** @type {import('../contract.js').Photos} */
export const photos = {
  async save(userId, name, image) {
    await ensureDirectory();
    await storeUri(image.uri, getPath(userId, name));
  },

  getUri,

  // Existence is checked because React Native reports a missing file as a network error.
  async getFormPart(userId, name) {
    const uri = await getUri(userId, name);
    return uri && { uri, name: `${name}.jpg`, type: 'image/jpeg' };
  },

  async remove(userId, name) {
    if (await getUri(userId, name)) {
      await ReactNativeBlobUtil.fs.unlink(getPath(userId, name));
    }
  },

  convertToUri,
};
