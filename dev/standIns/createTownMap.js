import { useEffect } from 'react';

import { createTownStyle } from './townStyle.js';

/** A site's radius is the only polygon that the app draws. */
function findSitePosition(sources) {
  const polygon = sources
    .flatMap((source) => source.data.features)
    .find((feature) => feature.geometry.type === 'Polygon');
  if (!polygon) {
    return null;
  }
  const [ring] = polygon.geometry.coordinates;
  const [first, opposite] = [ring[0], ring[(ring.length - 1) / 2]];
  return { lng: (first[0] + opposite[0]) / 2, lat: (first[1] + opposite[1]) / 2 };
}

/** Returns the platform's map with the town as its basemap. It reports each site that it shows. */
export function createTownMap({ Map: PlatformMap, apiBaseUrl }, onSiteShown) {
  const lightStyle = createTownStyle(apiBaseUrl, false);
  const darkStyle = createTownStyle(apiBaseUrl, true);

  return function TownMap(props) {
    useEffect(() => {
      const position = findSitePosition(props.sources);
      if (position) {
        onSiteShown(position);
      }
    }, [props.sources]);

    return <PlatformMap {...props} baseStyle={props.isDark ? darkStyle : lightStyle} />;
  };
}
