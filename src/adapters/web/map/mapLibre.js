import { AttributionControl, getGlobalDispatcher, MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';

import { createMapboxStyle } from './mapboxStyle.js';
import { MAX_ZOOM } from '../../../config/map.js';
import './map.css';

// The style has no glyph server, so MapLibre draws labels with this CSS font.
const LABEL_FONT = ['Inter-Bold'];
const HIT_SLOP = 6;
// Releasing the WebGL context is slow, so it waits until the next screen is painted.
const REMOVAL_DELAY_MS = 250;

setWorkerUrl(workerUrl);

function createSourceDefinition({ data, clustering }) {
  const clusterOptions = clustering && {
    cluster: true,
    clusterRadius: clustering.radius,
    clusterMaxZoom: clustering.maxZoom,
  };
  return { type: 'geojson', data, ...clusterOptions };
}

function createLayerDefinition(layer, sourceId) {
  const font = layer.type === 'symbol' && { 'text-font': LABEL_FONT };
  return { ...layer, source: sourceId, layout: { ...layer.layout, ...font } };
}

function appendSources(baseStyle, sources) {
  const definitions = sources.map((source) => [source.id, createSourceDefinition(source)]);
  const layers = sources.flatMap((source) =>
    source.layers.map((layer) => createLayerDefinition(layer, source.id)),
  );
  return {
    ...baseStyle,
    sources: { ...baseStyle.sources, ...Object.fromEntries(definitions) },
    layers: [...baseStyle.layers, ...layers],
  };
}

function watchBasemap(map, baseStyle, getProps) {
  let hasTile = false;
  map.on('sourcedata', (event) => {
    if (!hasTile && event.tile?.state === 'loaded' && event.sourceId in baseStyle.sources) {
      hasTile = true;
      getProps().onLoad();
    }
  });
  // One failed tile beside loaded ones leaves a usable map.
  map.on('error', () => hasTile || getProps().onError());
}

function watchPointer(map, getProps) {
  function findFeature({ x, y }) {
    const sourceIds = getProps()
      .sources.filter((source) => source.isPressable)
      .map((source) => source.id);
    const box = [
      [x - HIT_SLOP, y - HIT_SLOP],
      [x + HIT_SLOP, y + HIT_SLOP],
    ];
    return map.queryRenderedFeatures(box).find((feature) => sourceIds.includes(feature.source));
  }
  map.on('click', (event) => {
    const { lat, lng } = event.lngLat.wrap();
    getProps().onPress({ lat, lng }, findFeature(event.point));
  });
  map.on('mousemove', (event) => {
    map.getCanvas().style.cursor = findFeature(event.point) ? 'pointer' : '';
  });
}

/** MapLibre's own observer would also resize and redraw a map whose screen has just been hidden. */
function watchContainerSize(map, container) {
  const getSizeKey = () => `${container.clientWidth}x${container.clientHeight}`;
  let appliedSizeKey = getSizeKey();
  const observer = new ResizeObserver(() => {
    if (container.clientWidth > 0 && getSizeKey() !== appliedSizeKey) {
      appliedSizeKey = getSizeKey();
      map.resize();
      map.redraw();
    }
  });
  observer.observe(container);
  return observer;
}

/**
 * Creates a map in `container`. Throws when the browser has no WebGL.
 *
 * @param {HTMLElement} container
 * @param {() => import('../../../components/map/mapAdapter.js').MapAdapterProps} getProps
 */
export function createMap(container, getProps) {
  const { accessToken, isDark, isInteractive, accessibilityLabel, camera, sources } = getProps();
  const baseStyle = getProps().baseStyle ?? createMapboxStyle(accessToken, isDark);
  const map = new MapLibreMap({
    container,
    style: appendSources(baseStyle, sources),
    center: camera.center,
    zoom: camera.zoom,
    maxZoom: MAX_ZOOM,
    interactive: isInteractive,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    fadeDuration: 0,
    trackResize: false,
    locale: { 'Map.Title': accessibilityLabel },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.addControl(new AttributionControl({ compact: false }));
  map.on('moveend', () =>
    getProps().onCameraChange({ center: map.getCenter(), zoom: map.getZoom() }),
  );
  const sizeObserver = watchContainerSize(map, container);
  watchBasemap(map, baseStyle, getProps);
  // Without its worker script, a map would show tiles but no markers or lines.
  const workerErrors = getGlobalDispatcher().on('error', () => getProps().onError());
  map.once('remove', () => workerErrors.unsubscribe());
  if (isInteractive) {
    watchPointer(map, getProps);
  }

  const appliedData = new Map(sources.map((source) => [source.id, source.data]));
  let appliedCamera = camera;

  function applyProps() {
    const props = getProps();
    for (const { id, data } of props.sources) {
      if (appliedData.get(id) !== data && map.getSource(id)) {
        appliedData.set(id, data);
        map.getSource(id).setData(data);
      }
    }
    if (appliedCamera !== props.camera) {
      appliedCamera = props.camera;
      const { center, zoom, durationMs } = props.camera;
      map.easeTo({ center, zoom, duration: durationMs });
    }
  }
  map.once('style.load', applyProps);

  function remove() {
    sizeObserver.disconnect();
    setTimeout(() => map.remove(), REMOVAL_DELAY_MS);
  }

  return { applyProps, remove };
}
