/**
 * @typedef {object} MapSource A GeoJSON source and its layers, in the Mapbox style specification.
 * @property {string} id
 * @property {object} data A FeatureCollection.
 * @property {{radius: number, maxZoom: number}} [clustering]
 * @property {boolean} [isPressable]
 * @property {object[]} layers
 *
 * @typedef {object} MapCamera Each new object moves the map once.
 * @property {{lat: number, lng: number}} center
 * @property {number} zoom
 * @property {number} [durationMs]
 *
 * @typedef {object} MapAdapterProps The props of `adapters.Map`. It is remounted when
 *   `accessToken`, `isDark` or `isInteractive` changes.
 * @property {string} accessToken
 * @property {boolean} isDark
 * @property {object} [baseStyle] A style document that replaces Mapbox's basemap.
 * @property {MapSource[]} sources In drawing order.
 * @property {MapCamera} camera
 * @property {number} bottomInset Height that overlays cover; the attribution stays above it.
 * @property {boolean} isInteractive
 * @property {string} accessibilityLabel
 * @property {(position: {lat: number, lng: number}, feature?: object) => void} onPress
 * @property {(camera: MapCamera) => void} onCameraChange Called when a movement ends.
 * @property {() => void} onLoad The basemap is visible.
 * @property {() => void} onError The basemap cannot be shown.
 */

export {};
