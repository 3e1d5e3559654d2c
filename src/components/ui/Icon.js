import { Feather } from '@react-native-vector-icons/feather/static';

import { useForegroundColor } from './useForegroundColor.js';

/** A decorative Feather icon. `color` is the name of a tone or of a theme colour. */
export function Icon({ name, size = 20, color = 'caption', style }) {
  const iconColor = useForegroundColor(color);
  return <Feather aria-hidden name={name} size={size} color={iconColor} style={style} />;
}
