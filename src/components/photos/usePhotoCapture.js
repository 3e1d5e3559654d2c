import { useState } from 'react';

import { useAdapters } from '../../context/AdaptersContext.js';
import { usePhotoFiles } from '../../hooks/photos.js';

/** Returns `openCamera`, the `camera` element to render, and the `error` of a failed save. */
export function usePhotoCapture({ title, onSaved }) {
  const { Camera } = useAdapters();
  const { savePhoto } = usePhotoFiles();
  const [isOpen, setIsOpen] = useState(false);
  const [error, setError] = useState(null);

  async function handleCapture(image) {
    setIsOpen(false);
    try {
      onSaved(await savePhoto(image));
      setError(null);
    } catch {
      setError('The photo wasn’t saved. Free up some space and take it again.');
    }
  }

  return {
    error,
    openCamera: () => setIsOpen(true),
    camera: isOpen && (
      <Camera title={title} onCapture={handleCapture} onClose={() => setIsOpen(false)} />
    ),
  };
}
