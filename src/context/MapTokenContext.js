import { createContext } from 'react';

/** The organization's Mapbox token: `undefined` while it loads, `null` when none is configured. */
export const MapTokenContext = createContext(null);
