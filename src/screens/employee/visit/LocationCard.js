import { useMemo } from 'react';

import { LocationStatus } from './LocationStatus.js';
import { useMapHeight } from './useMapHeight.js';
import { MapView } from '../../../components/map/MapView.js';
import { Card, useIsWide } from '../../../components/ui/index.js';

/** The site with its radius, the employee's position once it is known, and the check's status. */
export function LocationCard({ visit, check, onCancelCheck }) {
  const isWide = useIsWide();
  const mapHeight = useMapHeight();
  const { site, verification } = visit;
  const { lat = null, lng } = check?.fix ?? verification ?? {};
  const isMismatch = check?.outcome === 'mismatch' || Boolean(verification?.mismatch);

  const content = useMemo(() => {
    const pin = { id: 'site', kind: 'site', lat: site.lat, lng: site.lng };
    const position = { id: 'self', kind: 'self', lat, lng };
    const line = { points: [pin, position], pattern: 'dotted', tone: 'warning' };
    return {
      markers: lat === null ? [pin] : [pin, position],
      circles: [{ lat: site.lat, lng: site.lng, radiusM: site.radiusM }],
      lines: lat !== null && isMismatch ? [line] : [],
    };
  }, [site, lat, lng, isMismatch]);

  return (
    <Card isPadded={false}>
      <MapView
        {...content}
        accessibilityLabel={`Map of ${site.name}`}
        fitKey={`${site.version}:${lat}`}
        isInteractive={isWide}
        hasControls={isWide}
        style={{ height: mapHeight }}
      />
      <LocationStatus visit={visit} check={check} onCancel={onCancelCheck} />
    </Card>
  );
}
