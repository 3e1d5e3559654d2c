import { calculatePhotoSize, JPEG_QUALITY_PERCENT } from '../../common/photoSize.js';
import { convertPathToUri } from '../files.js';

/** @returns {Promise<import('../../contract.js').CapturedImage>} */
export async function capturePhoto(photoOutput, flashMode) {
  // These hold large native buffers that the JavaScript garbage collector does not see.
  let photo, image, resizedImage;
  try {
    photo = await photoOutput.capturePhoto({ flashMode }, {});
    // Decoding applies the orientation, and encoding again drops the EXIF data.
    image = await photo.toImageAsync();
    const { width, height } = calculatePhotoSize(image);
    resizedImage = await image.resizeAsync(width, height);
    const path = await resizedImage.saveToTemporaryFileAsync('jpg', JPEG_QUALITY_PERCENT);
    return { uri: convertPathToUri(path) };
  } finally {
    [resizedImage, image, photo].forEach((buffer) => buffer?.dispose());
  }
}
