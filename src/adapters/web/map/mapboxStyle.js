const ATTRIBUTION_LINKS = [
  ['https://www.mapbox.com/about/maps/', '© Mapbox'],
  ['https://www.openstreetmap.org/copyright', '© OpenStreetMap'],
  ['https://apps.mapbox.com/feedback/', 'Improve this map'],
];

/** Returns a style that shows a Mapbox basemap through the Static Tiles API. */
export function createMapboxStyle(accessToken, isDark) {
  const styleId = isDark ? 'dark-v11' : 'light-v11';
  const query = new URLSearchParams({ access_token: accessToken });
  return {
    version: 8,
    sources: {
      basemap: {
        type: 'raster',
        tiles: [
          `https://api.mapbox.com/styles/v1/mapbox/${styleId}/tiles/512/{z}/{x}/{y}{ratio}?${query}`,
        ],
        tileSize: 512,
        attribution: ATTRIBUTION_LINKS.map(
          ([url, text]) => `<a href="${url}" target="_blank" rel="noreferrer">${text}</a>`,
        ).join(' '),
      },
    },
    layers: [{ id: 'basemap', type: 'raster', source: 'basemap' }],
  };
}
