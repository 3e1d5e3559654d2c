import { useRef, useState } from 'react';
import { Image, View } from 'react-native';

import { applyTouchMove, measureTouches, NO_ZOOM } from './zoom.js';
import { createStyles } from '../../theme/index.js';
import { IconButton } from '../ui/index.js';

const BUTTON_ZOOM = { ...NO_ZOOM, scale: 2.5 };

/** Fills its parent with an image that a pinch or a button zooms and a drag moves. */
export function ZoomableImage({ uri, label }) {
  const styles = useStyles();
  const [zoom, setZoom] = useState(NO_ZOOM);
  const viewportRef = useRef(null);
  const gestureRef = useRef(null);
  const isZoomed = zoom.scale > 1;

  function startGesture({ nativeEvent: { pageX, pageY, locationX, locationY } }) {
    const { width, height } = viewportRef.current;
    const center = { x: pageX - locationX + width / 2, y: pageY - locationY + height / 2 };
    gestureRef.current = { center };
  }

  // The midpoint jumps when a touch starts or ends, so the next move only sets a new origin.
  function resetOrigin() {
    gestureRef.current.previous = null;
  }

  function handleMove({ nativeEvent: { touches } }) {
    const { center, previous } = gestureRef.current;
    const next = measureTouches(touches, center);
    gestureRef.current.previous = next;
    if (previous) {
      const viewport = viewportRef.current;
      setZoom((currentZoom) => applyTouchMove(currentZoom, previous, next, viewport));
    }
  }

  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];
  return (
    <View style={styles.fill}>
      <View
        id="zoom-viewport"
        style={styles.viewport}
        onLayout={({ nativeEvent }) => {
          viewportRef.current = nativeEvent.layout;
        }}
        onStartShouldSetResponder={() => true}
        onResponderGrant={startGesture}
        onResponderStart={resetOrigin}
        onResponderEnd={resetOrigin}
        onResponderMove={handleMove}
      >
        <View style={[styles.content, { transform }]}>
          <Image
            accessible
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            style={styles.fill}
          />
        </View>
      </View>
      <View style={styles.zoomButton}>
        <IconButton
          icon={isZoomed ? 'zoom-out' : 'zoom-in'}
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          variant="outlined"
          onPress={() => setZoom(isZoomed ? NO_ZOOM : BUTTON_ZOOM)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  fill: { flex: 1 },
  viewport: { flex: 1, overflow: 'hidden', userSelect: 'none' },
  // The viewport is then the touch target, so `locationX` does not depend on the transform.
  content: { flex: 1, pointerEvents: 'none' },
  zoomButton: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
}));
