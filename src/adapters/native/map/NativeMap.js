import Mapbox from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { NativeMapSource } from './NativeMapSource.js';
import { MAX_ZOOM } from '../../../config/map.js';

const ORNAMENT_MARGIN = 8;

const toPosition = ([lng, lat]) => ({ lat, lng });

function toCameraStop({ center, zoom, durationMs }) {
  return {
    centerCoordinate: [center.lng, center.lat],
    zoomLevel: zoom,
    animationDuration: durationMs,
    animationMode: durationMs ? 'easeTo' : 'none',
  };
}

/** @param {import('../../../components/map/mapAdapter.js').MapAdapterProps} props */
export function NativeMap(props) {
  const { accessToken, isDark, baseStyle, sources, camera, isInteractive, onPress } = props;
  const [isTokenSet, setIsTokenSet] = useState(false);
  const cameraRef = useRef(null);
  const hasLoaded = useRef(false);
  const styleJSON = useMemo(() => baseStyle && JSON.stringify(baseStyle), [baseStyle]);

  const handleTokenError = useEffectEvent(() => props.onError());
  useEffect(() => {
    // Android crashes when a map mounts, or telemetry is configured, before the token is set.
    Mapbox.setAccessToken(accessToken).then(
      () => {
        Mapbox.setTelemetryEnabled(false);
        setIsTokenSet(true);
      },
      () => handleTokenError(),
    );
  }, [accessToken]);

  useEffect(() => {
    cameraRef.current?.setCamera(toCameraStop(camera));
  }, [camera]);

  if (!isTokenSet) {
    return null;
  }

  function handleLoad() {
    hasLoaded.current = true;
    props.onLoad();
  }

  const styleURL = isDark ? Mapbox.StyleURL.Dark : Mapbox.StyleURL.Light;
  const bottom = props.bottomInset + ORNAMENT_MARGIN;
  return (
    <Mapbox.MapView
      {...(styleJSON ? { styleJSON } : { styleURL })}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={props.accessibilityLabel}
      projection="mercator"
      // A SurfaceView ignores its parent's rounded corners and screen transitions.
      surfaceView={false}
      // On Android, a scroll view around the map would otherwise take over vertical pans.
      requestDisallowInterceptTouchEvent={isInteractive}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom, left: ORNAMENT_MARGIN }}
      attributionPosition={{ bottom, right: ORNAMENT_MARGIN }}
      onPress={({ geometry }) => onPress(toPosition(geometry.coordinates))}
      onMapIdle={({ properties }) =>
        props.onCameraChange({ center: toPosition(properties.center), zoom: properties.zoom })
      }
      onDidFinishLoadingMap={handleLoad}
      // This event also reports single tiles that fail after a successful load.
      onMapLoadingError={() => hasLoaded.current || props.onError()}
    >
      <Mapbox.Camera
        ref={cameraRef}
        defaultSettings={toCameraStop(camera)}
        maxZoomLevel={MAX_ZOOM}
      />
      {sources.map((source) => (
        <NativeMapSource key={source.id} source={source} onPress={onPress} />
      ))}
    </Mapbox.MapView>
  );
}
