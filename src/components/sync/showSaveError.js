import { showToast } from '../ui/index.js';

/** Reports a change that the device could not store. */
export function showSaveError(error) {
  showToast({ tone: 'danger', message: error.message });
}
