import { errorCodes, pick, types } from '@react-native-documents/picker';
import ReactNativeBlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import { convertPathToUri, storeUri } from './files.js';
import { convertToUri } from '../common/convertToUri.js';

/** @type {import('../contract.js').Documents} */
export const documents = {
  async pickSpreadsheet() {
    try {
      const [file] = await pick({ type: [types.csv, types.xlsx, types.plainText] });
      const name = file.name ?? 'import';
      // Android refuses a form part without a type.
      const formPart = { uri: file.uri, name, type: file.type ?? 'application/octet-stream' };
      return { name, size: file.size, formPart };
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },

  async save(blob, fileName) {
    // The file stays in the cache directory: the receiving app may read it after the sheet closes.
    const safeName = fileName.replace(/[/\\:*?"<>|#%]/g, '-');
    const path = `${ReactNativeBlobUtil.fs.dirs.CacheDir}/${safeName}`;
    await storeUri(await convertToUri(blob), path);
    await Share.open({
      url: convertPathToUri(path),
      type: blob.type.split(';')[0],
      failOnCancel: false,
    });
  },
};
