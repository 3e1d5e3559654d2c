import { showToast } from '../ui/index.js';

/** Only an ApiError has a message for users; the share sheet's errors are technical. */
export function showDownloadError(error) {
  const message =
    error.name === 'ApiError' ? error.message : 'The file couldn’t be saved. Try again.';
  showToast({ tone: 'danger', message });
}
