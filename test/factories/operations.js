import { buildOfficeLog } from './officeLogs.js';
import { createId } from '../../src/utils/ids.js';
import { SAMPLE_IMAGE } from '../adapters/sampleImage.js';

export function buildLogPayload(overrides) {
  const { id, title, description, start, end } = buildOfficeLog(overrides);
  return { id, title, description, start, end };
}

/** Returns a submission of `visit` with `photoKeys` spread over answers of five. */
export function buildSubmissionPayload(visit, photoKeys = []) {
  const photoAnswers = Array.from({ length: Math.ceil(photoKeys.length / 5) }, (_, index) => ({
    itemId: `photos-${index}`,
    photoKeys: photoKeys.slice(index * 5, index * 5 + 5),
  }));
  return {
    id: createId(),
    visitId: visit.id,
    siteName: visit.site.name,
    answers: [{ itemId: 'stocked', value: true }, ...photoAnswers],
    submittedAt: new Date().toJSON(),
  };
}

/** Stores `count` photos on the device and resolves to their keys. */
export async function savePhotos(adapters, userId, count) {
  const photoKeys = Array.from({ length: count }, createId);
  await Promise.all(photoKeys.map((key) => adapters.photos.save(userId, key, SAMPLE_IMAGE)));
  return photoKeys;
}
