import Mapbox from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { NativeMap } from './NativeMap.js';
import { createMarkerLayers, SHAPE_LAYERS } from '../../../components/map/layers.js';
import { getMapColors } from '../../../theme/mapColors.js';

jest.mock('@rnmapbox/maps', () => ({
  MapView: 'MapView',
  Camera: 'Camera',
  ShapeSource: 'ShapeSource',
  CircleLayer: 'Layer',
  FillLayer: 'Layer',
  LineLayer: 'Layer',
  SymbolLayer: 'Layer',
  StyleURL: { Light: 'light', Dark: 'dark' },
  setAccessToken: jest.fn(),
  setTelemetryEnabled: jest.fn(),
}));

const LAYERS = [...SHAPE_LAYERS, ...createMarkerLayers('markers', getMapColors(false))];

async function renderMap(tokenPromise = Promise.resolve()) {
  jest.clearAllMocks();
  Mapbox.setAccessToken.mockReturnValue(tokenPromise);
  const handlers = { onPress: jest.fn(), onLoad: jest.fn(), onError: jest.fn() };
  render(
    <NativeMap
      accessToken="pk.test"
      camera={{ center: { lat: 52, lng: 1 }, zoom: 12, durationMs: 0 }}
      sources={[{ id: 'markers', data: {}, layers: LAYERS, isPressable: true }]}
      bottomInset={0}
      {...handlers}
    />,
  );
  await act(async () => {});
  return handlers;
}

test('neither the map nor the telemetry setting precedes the token', async () => {
  await renderMap(new Promise(() => {}));

  expect(screen.toJSON()).toBeNull();
  expect(Mapbox.setTelemetryEnabled).not.toHaveBeenCalled();
});

test('telemetry is off', async () => {
  await renderMap();

  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('the library accepts the style of every layer', async () => {
  const { transformStyle } = jest.requireActual(
    '../../../../node_modules/@rnmapbox/maps/src/utils/StyleValue.ts',
  );
  await renderMap();

  const styles = screen.UNSAFE_getAllByType('Layer').map((layer) => layer.props.style);

  expect(styles.map(transformStyle)).toHaveLength(LAYERS.length);
});

test('a loading error counts only before the map has loaded', async () => {
  const { onError } = await renderMap();

  fireEvent(screen.root, 'mapLoadingError');
  fireEvent(screen.root, 'didFinishLoadingMap');
  fireEvent(screen.root, 'mapLoadingError');

  expect(onError).toHaveBeenCalledTimes(1);
});

test('pressing a source reports the position and the feature', async () => {
  const { onPress } = await renderMap();
  const feature = { properties: { id: 'maya' } };

  fireEvent.press(screen.UNSAFE_getByType('ShapeSource'), {
    coordinates: { latitude: 52, longitude: 1 },
    features: [feature],
  });

  expect(onPress).toHaveBeenCalledWith({ lat: 52, lng: 1 }, feature);
});
