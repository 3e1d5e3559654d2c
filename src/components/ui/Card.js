import { View } from 'react-native';

import { createStyles } from '../../theme/index.js';

export function Card({ isPadded = true, style, ...viewProps }) {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]} {...viewProps} />;
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  padded: { padding: spacing.lg },
}));
