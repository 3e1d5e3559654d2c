import { createStore, del, get, set } from 'idb-keyval';

import { ignoreError } from '../../utils/async.js';
import { convertToUri } from '../common/convertToUri.js';

// Decoded by hand because the Content Security Policy does not let fetch() read `data:` URIs.
function decodeDataUri(uri) {
  const binary = atob(uri.slice(uri.indexOf(',') + 1));
  return Uint8Array.from(binary, (character) => character.charCodeAt(0));
}

/** @returns {import('../contract.js').Photos} */
export function createPhotos() {
  // Holds bytes, not Blobs: Safari refuses Blobs in IndexedDB in private windows.
  const store = createStore('daymark-photos', 'photos');

  async function readFile(userId, name) {
    const bytes = await get([userId, name], store);
    return bytes ? new File([bytes], `${name}.jpg`, { type: 'image/jpeg' }) : null;
  }

  return {
    async save(userId, name, image) {
      await set([userId, name], decodeDataUri(image.uri), store);
      // Asks the browser not to evict unsent work. Not awaited, because Firefox shows a prompt.
      navigator.storage.persist().catch(ignoreError);
    },
    async getUri(userId, name) {
      const file = await readFile(userId, name);
      return file && convertToUri(file);
    },
    getFormPart: readFile,
    remove: (userId, name) => del([userId, name], store),
    convertToUri,
  };
}
