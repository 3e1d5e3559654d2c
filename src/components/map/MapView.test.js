import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { MapView } from './MapView.js';
import { createEnvironment } from '../../../test/environment.js';
import { AppProviders } from '../../context/AppProviders.js';

const MAYA = { id: 'maya', kind: 'person', label: 'MO', lat: 52.24, lng: -0.9 };
const JONAS = { id: 'jonas', kind: 'person', label: 'JB', lat: 52.25, lng: -0.88 };

const getAdapterProps = () => screen.getByTestId('map').props;

function listMarkerIds(sourceId) {
  const source = getAdapterProps().sources.find(({ id }) => id === sourceId);
  return source.data.features.map((feature) => feature.properties.id);
}

async function renderMap(props, { mapboxToken = 'pk.test' } = {}) {
  const { adapters } = await createEnvironment({ organization: { mapboxToken } });
  const wrapper = ({ children }) => <AppProviders adapters={adapters}>{children}</AppProviders>;
  render(<MapView {...props} />, { wrapper });
  fireEvent(await screen.findByTestId('map-frame'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 400 } },
  });
  if (mapboxToken) {
    await screen.findByTestId('map');
  }
  return { adapters, update: (changes) => screen.rerender(<MapView {...props} {...changes} />) };
}

describe('the viewport', () => {
  test('fits content that arrives after the map', async () => {
    const { update } = await renderMap({ markers: [] });

    update({ markers: [MAYA] });

    expect(getAdapterProps().camera.center.lat).toBeCloseTo(MAYA.lat);
  });

  test('stays where it is when the data changes', async () => {
    const { update } = await renderMap({ markers: [MAYA] });
    const { camera } = getAdapterProps();

    update({ markers: [] });
    update({ markers: [JONAS] });

    expect(getAdapterProps().camera).toBe(camera);
  });

  test('fits a new fitKey once its content has arrived', async () => {
    const { update } = await renderMap({ markers: [MAYA], fitKey: 'monday' });

    update({ markers: [], fitKey: 'tuesday' });
    update({ markers: [JONAS], fitKey: 'tuesday' });

    expect(getAdapterProps().camera.center.lng).toBeCloseTo(JONAS.lng, 4);
  });

  test('zooms in from where the user has panned', async () => {
    await renderMap({ markers: [MAYA], hasControls: true });
    const center = { lat: 50, lng: 2 };
    act(() => getAdapterProps().onLoad());
    getAdapterProps().onCameraChange({ center, zoom: 9 });

    fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));

    expect(getAdapterProps().camera).toMatchObject({ center, zoom: 10 });
  });
});

describe('markers', () => {
  test('the selected marker never joins a cluster', async () => {
    await renderMap({ markers: [MAYA, JONAS], shouldCluster: true, selectedId: 'maya' });

    expect(listMarkerIds('clusters')).toEqual(['jonas']);
    expect(listMarkerIds('markers')).toEqual(['maya']);
  });

  test('pressing a marker reports its ID', async () => {
    const onMarkerPress = jest.fn();
    await renderMap({ markers: [MAYA], onMarkerPress });

    getAdapterProps().onPress(MAYA, { properties: { id: 'maya' } });

    expect(onMarkerPress).toHaveBeenCalledWith('maya');
  });

  test('pressing a cluster zooms in on it', async () => {
    await renderMap({ markers: [MAYA, JONAS], shouldCluster: true });
    const { zoom } = getAdapterProps().camera;

    act(() => getAdapterProps().onPress(JONAS, { properties: { point_count: 2 } }));

    expect(getAdapterProps().camera).toMatchObject({ center: JONAS, zoom: zoom + 2 });
  });
});

describe('the placeholder', () => {
  test('replaces the map when the organization has no token', async () => {
    await renderMap({ markers: [MAYA] }, { mapboxToken: null });

    expect(await screen.findByText('Map unavailable')).toBeOnTheScreen();
    expect(screen.queryByTestId('map')).toBeNull();
  });

  test('replaces a failed map until the network returns', async () => {
    const { adapters } = await renderMap({ markers: [MAYA] });
    await act(async () => adapters.network.setOnline(false));
    act(() => getAdapterProps().onError());
    expect(screen.getByText('Map unavailable')).toBeOnTheScreen();

    await act(async () => adapters.network.setOnline(true));

    expect(screen.getByTestId('map')).toBeOnTheScreen();
  });
});
