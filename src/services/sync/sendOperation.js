import { ApiError, createUnexpectedResponseError } from '../api/ApiError.js';
import { TRANSFER_TIMEOUT_MS } from '../api/httpClient.js';
import { getDefinition, listPhotoKeys } from './operations/index.js';

function checkEcho(response, id) {
  if (response?.id !== id) {
    throw createUnexpectedResponseError();
  }
}

/** Resolves to false when the file no longer exists on the device. */
async function uploadPhoto({ api, photos }, userId, photoKey) {
  const formPart = await photos.getFormPart(userId, photoKey);
  if (!formPart) {
    return false;
  }
  const form = new FormData();
  form.append('id', photoKey);
  form.append('sentAt', new Date().toISOString());
  form.append('file', formPart);
  checkEcho(await api.post('/photos', form, { timeout: TRANSFER_TIMEOUT_MS }), photoKey);
  return true;
}

/** Uploads the photos that are not in `uploadedPhotoKeys`. Resolves to whether all files exist. */
async function uploadPhotos(operation, uploadedPhotoKeys, dependencies) {
  const uploadedKeys = new Set(uploadedPhotoKeys);
  let hasAllFiles = true;
  for (const photoKey of listPhotoKeys(operation).filter((key) => !uploadedKeys.has(key))) {
    if (await uploadPhoto(dependencies, operation.userId, photoKey)) {
      uploadedKeys.add(photoKey);
      await dependencies.saveProgress([...uploadedKeys]);
    } else {
      hasAllFiles = false;
    }
  }
  return hasAllFiles;
}

async function sendRecord({ type, payload, recordId }, api) {
  const definition = getDefinition(type);
  const response = await definition.send(api, payload, new Date().toISOString());
  checkEcho(response, payload.id ?? recordId);
  return definition.getRecord ? definition.getRecord(response) : response;
}

/**
 * Sends an operation's photos, then the operation. Resolves to the record as the server now has
 * it, or null if it is deleted, and only after the API's own JSON has echoed the ID.
 *
 * @param {import('./operationStorage.js').Operation} operation
 * @param {object} dependencies `api`, the `photos` adapter and `saveProgress(uploadedPhotoKeys)`.
 */
export async function sendOperation(operation, dependencies) {
  await uploadPhotos(operation, operation.uploadedPhotoKeys, dependencies);
  try {
    return await sendRecord(operation, dependencies.api);
  } catch (error) {
    if (error.code !== 'photos_missing') {
      throw error;
    }
    // The server deletes photos that nothing has referenced for a long time.
    const missingKeys = Object.keys(error.fields);
    const presentKeys = listPhotoKeys(operation).filter((key) => !missingKeys.includes(key));
    await dependencies.saveProgress(presentKeys);
    if (!(await uploadPhotos(operation, presentKeys, dependencies))) {
      throw new ApiError({
        status: error.status,
        code: error.code,
        message: 'A photo is no longer on this device.',
      });
    }
    return sendRecord(operation, dependencies.api);
  }
}
