import { useEffect, useEffectEvent, useRef } from 'react';

import { pickFile } from './pickFile.js';
import { resizePhoto } from './resizePhoto.js';
import { showToast } from '../../components/ui/index.js';

/**
 * Opens the camera on a phone's browser and the file chooser on a desktop. It renders nothing.
 *
 * @param {import('../contract.js').CameraProps} props
 */
export function WebCamera({ onCapture, onClose }) {
  const capture = useRef(null);
  const finishCapture = useEffectEvent((image) => (image ? onCapture(image) : onClose()));

  useEffect(() => {
    let isMounted = true;
    // Kept in a ref so that Strict Mode's second run does not open a second chooser.
    capture.current ??= capturePhoto();
    capture.current.then((image) => isMounted && finishCapture(image));
    return () => {
      isMounted = false;
    };
  }, []);

  return null;
}

async function capturePhoto() {
  const file = await pickFile({ accept: 'image/*', capture: 'environment' });
  try {
    return file && (await resizePhoto(file));
  } catch {
    showToast({
      tone: 'danger',
      message: 'That file can’t be used as a photo. Choose a JPEG or PNG image.',
    });
    return null;
  }
}
