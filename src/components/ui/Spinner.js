import { ActivityIndicator } from 'react-native-paper';

import { useForegroundColor } from './useForegroundColor.js';

export function Spinner({ size = 20, color = 'accent', label = 'Loading', ...viewProps }) {
  const spinnerColor = useForegroundColor(color);
  return <ActivityIndicator aria-label={label} size={size} color={spinnerColor} {...viewProps} />;
}
