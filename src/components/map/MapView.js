import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapControls } from './MapControls.js';
import { MapPlaceholder } from './MapPlaceholder.js';
import { useBasemapStatus } from './useBasemapStatus.js';
import { useMapCamera } from './useMapCamera.js';
import { useMapSources } from './useMapSources.js';
import { useAdapters } from '../../context/AdaptersContext.js';
import { useOrganization } from '../../hooks/organization.js';
import { createStyles, useTheme } from '../../theme/index.js';
import { getMapColors } from '../../theme/mapColors.js';

const NO_ITEMS = [];
const CLUSTER_ZOOM_STEP = 2;
const CONTROLS_WIDTH = 52;

/**
 * @typedef {{lat: number, lng: number}} Position
 * @typedef {'accent'|'info'|'success'|'warning'|'danger'|'neutral'|'strong'} MapTone
 *
 * @typedef {object} MarkerOptions
 * @property {string} id
 * @property {'site'|'stop'|'person'|'completed'|'self'|'dot'} [kind]
 * @property {string|number} [label] A stop's number or a person's initials.
 * @property {MapTone} [tone] `neutral` is grey.
 */

/**
 * The map of every screen. Give it a height or `flex` through `style`, and memoize long arrays.
 *
 * @param {object} props
 * @param {(Position & MarkerOptions)[]} [props.markers]
 * @param {string} [props.selectedId] That marker has a halo and never joins a cluster.
 * @param {(Position & {radiusM: number, tone?: MapTone})[]} [props.circles]
 * @param {{points: Position[], pattern?: 'solid'|'dashed'|'dotted', tone?: MapTone}[]} [props.lines]
 * @param {boolean} [props.shouldCluster] Groups nearby people and sites.
 * @param {string|number|boolean} [props.fitKey] The map fits its first content, and fits again
 *   only when this value changes.
 * @param {Position[]} [props.fitTo] Positions to fit in place of the whole content.
 * @param {{top?: number, right?: number, bottom?: number, left?: number}} [props.padding] The
 *   edges that overlays cover.
 * @param {(id: string) => void} [props.onMarkerPress]
 * @param {(position: Position) => void} [props.onPress]
 * @param {boolean} [props.hasControls] Shows the zoom and fit buttons.
 * @param {boolean} [props.isInteractive] When false, gestures pass through to the parent.
 * @param {import('react').ReactNode} [props.children] Overlays, shown over the placeholder too.
 */
export function MapView({
  markers = NO_ITEMS,
  selectedId,
  circles = NO_ITEMS,
  lines = NO_ITEMS,
  shouldCluster = false,
  fitKey,
  fitTo,
  padding,
  onMarkerPress,
  onPress,
  hasControls = false,
  isInteractive = true,
  accessibilityLabel = 'Map',
  style,
  children,
}) {
  const { Map: PlatformMap } = useAdapters();
  const organization = useOrganization();
  const accessToken = organization.data?.mapboxToken;
  const { isDark } = useTheme();
  const styles = useStyles();
  const [size, setSize] = useState(null);
  const content = { markers, circles, lines };
  const colors = getMapColors(isDark);
  const sources = useMapSources({ ...content, selectedId, shouldCluster, colors });
  const { camera, fitContent, changeZoom, recordCamera } = useMapCamera({
    content,
    fitKey,
    fitTo,
    padding: hasControls ? { ...padding, right: (padding?.right ?? 0) + CONTROLS_WIDTH } : padding,
    size,
    isInteractive,
  });
  const basemap = useBasemapStatus(Boolean(accessToken && camera));

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that is hidden behind another reports a size of zero.
    if (layout.width > 0 && (layout.width !== size?.width || layout.height !== size?.height)) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  function handlePress(position, feature) {
    if (feature?.properties.point_count) {
      changeZoom(CLUSTER_ZOOM_STEP, position);
    } else if (feature && onMarkerPress) {
      onMarkerPress(feature.properties.id);
    } else {
      onPress?.(position);
    }
  }

  return (
    <View testID="map-frame" style={[styles.frame, style]} onLayout={handleLayout}>
      {accessToken && camera && !basemap.hasFailed && (
        <View style={[StyleSheet.absoluteFill, !isInteractive && styles.static]}>
          <PlatformMap
            key={`${accessToken}:${isDark}:${isInteractive}`}
            accessToken={accessToken}
            isDark={isDark}
            sources={sources}
            camera={camera}
            bottomInset={padding?.bottom ?? 0}
            isInteractive={isInteractive}
            accessibilityLabel={accessibilityLabel}
            onPress={handlePress}
            onCameraChange={recordCamera}
            onLoad={basemap.reportLoad}
            onError={basemap.reportFailure}
          />
        </View>
      )}
      {((!accessToken && !organization.isPending) || basemap.hasFailed) && (
        <MapPlaceholder
          padding={padding}
          onRetry={basemap.hasFailed && isInteractive ? basemap.retry : undefined}
        />
      )}
      {hasControls && basemap.isLoaded && (
        <MapControls padding={padding} onZoom={changeZoom} onFit={fitContent} />
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ isDark }) => ({
  frame: { overflow: 'hidden', backgroundColor: getMapColors(isDark).background },
  static: { pointerEvents: 'none' },
}));
