import { ActivityIndicator } from 'react-native';

import { useForegroundColor } from './useForegroundColor.js';

export function Spinner({ size = 20, color = 'accent', label = 'Loading', ...viewProps }) {
  const spinnerColor = useForegroundColor(color);
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={label}
      size={size}
      color={spinnerColor}
      {...viewProps}
    />
  );
}
