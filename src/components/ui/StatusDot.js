import { View } from 'react-native';

import { useTheme } from '../../theme/index.js';

export function StatusDot({ tone = 'neutral', size = 8 }) {
  const backgroundColor = useTheme().tones[tone].dot;
  return <View style={{ width: size, height: size, borderRadius: size, backgroundColor }} />;
}
