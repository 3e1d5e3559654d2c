import { act, fireEvent, screen } from '@testing-library/react-native';

/** Gives the map a size, without which it draws nothing. The organization needs a `mapboxToken`. */
export async function layOutMap() {
  const frame = await screen.findByTestId('map-frame');
  await act(async () =>
    fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } }),
  );
}

/** Returns the props of the `Map` adapter. */
export function getMapProps() {
  return screen.getByTestId('map').props;
}

/** Returns the drawn GeoJSON features of one geometry `type`. */
export function listMapFeatures(type) {
  return getMapProps()
    .sources.flatMap(({ data }) => data.features)
    .filter(({ geometry }) => geometry.type === type);
}
