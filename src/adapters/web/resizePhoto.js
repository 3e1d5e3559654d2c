import { calculatePhotoSize, JPEG_QUALITY_PERCENT } from '../common/photoSize.js';

/**
 * Decodes `file`, applying its EXIF orientation, and encodes it again without metadata.
 *
 * @returns {Promise<import('../contract.js').CapturedImage>}
 */
export async function resizePhoto(file) {
  const bitmap = await createImageBitmap(file);
  const canvas = Object.assign(document.createElement('canvas'), calculatePhotoSize(bitmap));
  const context = canvas.getContext('2d');
  // JPEG has no alpha channel: transparent pixels would otherwise turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return { uri: canvas.toDataURL('image/jpeg', JPEG_QUALITY_PERCENT / 100) };
}
