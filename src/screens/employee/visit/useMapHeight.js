import { useWindowDimensions } from 'react-native';

import { useIsWide } from '../../../components/ui/index.js';

const PHONE_HEIGHT = 168;
const MIN_WIDE_HEIGHT = 320;
// The page's bar, footer and padding, and the status row under the map.
const RESERVED_HEIGHT = 240;

/** Returns the height of a visit's map, which fills its column on wide windows. */
export function useMapHeight() {
  const { height } = useWindowDimensions();
  return useIsWide() ? Math.max(height - RESERVED_HEIGHT, MIN_WIDE_HEIGHT) : PHONE_HEIGHT;
}
