import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { listContentPositions } from './features.js';
import { fitCamera } from './geometry.js';
import { MAX_ZOOM, MIN_ZOOM } from '../../config/map.js';

const WORLD_CAMERA = { center: { lat: 25, lng: 0 }, zoom: MIN_ZOOM };
const TRANSITION_MS = 350;

/**
 * Moves the camera when content first appears and when `fitKey` changes, and never for
 * a data update. `camera` is null until the map has a `size`.
 */
export function useMapCamera({ content, fitKey, fitTo, padding, size, isInteractive }) {
  const [camera, setCamera] = useState(null);
  // Includes the user's own panning and zooming, which cause no render.
  const currentCamera = useRef(WORLD_CAMERA);

  function moveCamera(target) {
    currentCamera.current = target;
    setCamera((previous) => ({
      ...target,
      durationMs: previous?.hasContent ? TRANSITION_MS : 0,
      hasContent: target !== WORLD_CAMERA,
    }));
  }

  function fitContent() {
    const positions = fitTo?.length ? fitTo : listContentPositions(content);
    if (positions.length > 0) {
      moveCamera(fitCamera(positions, size, padding));
    } else if (!camera) {
      moveCamera(WORLD_CAMERA);
    }
  }

  function changeZoom(delta, center = currentCamera.current.center) {
    const zoom = Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, currentCamera.current.zoom + delta));
    moveCamera({ center, zoom });
  }

  const hasSize = size !== null;
  const hasContent = Boolean(fitTo?.length) || Object.values(content).some((list) => list.length);
  const [hasHadContent, setHasHadContent] = useState(hasContent);
  // A new fitKey often precedes its data, so the fit waits until there is content.
  const [fittedKey, setFittedKey] = useState(fitKey);
  if (hasContent && (!hasHadContent || fittedKey !== fitKey)) {
    setHasHadContent(true);
    setFittedKey(fitKey);
  }
  // A static map cannot be panned back to its content, so it also follows its size.
  const staticSize = isInteractive ? null : size;

  const handleFitRequest = useEffectEvent(() => hasSize && fitContent());
  useEffect(() => {
    handleFitRequest();
  }, [hasSize, hasHadContent, fittedKey, staticSize]);

  function recordCamera(settledCamera) {
    currentCamera.current = settledCamera;
  }

  return { camera, fitContent, changeZoom, recordCamera };
}
