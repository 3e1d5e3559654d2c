const LIGHT_COLORS = {
  land: '#EDEFF3',
  park: '#D6EBD3',
  building: '#E1E4EA',
  street: '#FFFFFF',
  river: '#BCDAF1',
  roadCasing: '#D8DCE3',
  road: '#FFFFFF',
};

const DARK_COLORS = {
  land: '#1A202C',
  park: '#1B3229',
  building: '#222938',
  street: '#2B3344',
  river: '#17324F',
  roadCasing: '#141924',
  road: '#3A4459',
};

function createLayer(id, kind, type, paint) {
  return { id: `town-${id}`, type, source: 'town', filter: ['==', ['get', 'kind'], kind], paint };
}

function createFillLayer(kind, color) {
  return createLayer(kind, kind, 'fill', { 'fill-color': color });
}

function createLineLayer(id, kind, color, [farWidth, nearWidth]) {
  const width = ['interpolate', ['exponential', 1.6], ['zoom'], 11, farWidth, 17, nearWidth];
  return createLayer(id, kind, 'line', { 'line-color': color, 'line-width': width });
}

/** Returns a map style for the generated town, whose GeoJSON the development server serves. */
export function createTownStyle(apiBaseUrl, isDark) {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  return {
    version: 8,
    sources: { town: { type: 'geojson', data: `${apiBaseUrl}/dev/town`, tolerance: 0.1 } },
    layers: [
      { id: 'town-land', type: 'background', paint: { 'background-color': colors.land } },
      createFillLayer('park', colors.park),
      createFillLayer('building', colors.building),
      createLineLayer('street', 'street', colors.street, [0.8, 18]),
      createFillLayer('river', colors.river),
      createLineLayer('road-casing', 'road', colors.roadCasing, [3.6, 42]),
      createLineLayer('road', 'road', colors.road, [2.2, 38]),
    ],
  };
}
