const MAX_EDGE_PX = 1600;

export const JPEG_QUALITY_PERCENT = 80;

/** Returns the stored size of a photo: the same aspect ratio, never enlarged. */
export function calculatePhotoSize({ width, height }) {
  const scale = Math.min(1, MAX_EDGE_PX / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
