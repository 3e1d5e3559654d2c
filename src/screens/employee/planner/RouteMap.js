import { useMemo } from 'react';

import { MapView } from '../../../components/map/MapView.js';

export function RouteMap({ visits, route, position, onVisitPress, ...mapProps }) {
  const markers = useMemo(() => {
    const stopMarkers = visits.map(({ id, site }, index) => ({
      id,
      lat: site.lat,
      lng: site.lng,
      kind: 'stop',
      label: index + 1,
    }));
    return position ? [{ ...position, id: 'self', kind: 'self' }, ...stopMarkers] : stopMarkers;
  }, [visits, position]);
  const lines = useMemo(
    () =>
      route?.legs.map(({ points }) => ({ points, pattern: route.isEstimate ? 'dashed' : 'solid' })),
    [route],
  );

  return (
    <MapView
      hasControls
      accessibilityLabel="Map of your route"
      markers={markers}
      lines={lines}
      fitKey={markers.length}
      onMarkerPress={(id) => id !== 'self' && onVisitPress(id)}
      {...mapProps}
    />
  );
}
