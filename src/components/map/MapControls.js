import { View } from 'react-native';

import { createStyles } from '../../theme/index.js';
import { Divider, IconButton } from '../ui/index.js';

export function MapControls({ padding, onZoom, onFit }) {
  const styles = useStyles();
  return (
    <View style={[styles.controls, { top: padding?.top ?? 0, right: padding?.right ?? 0 }]}>
      <IconButton icon="plus" label="Zoom in" onPress={() => onZoom(1)} />
      <Divider />
      <IconButton icon="minus" label="Zoom out" onPress={() => onZoom(-1)} />
      <Divider />
      <IconButton icon="maximize" label="Show everything" onPress={onFit} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, shadows, spacing }) => ({
  controls: {
    position: 'absolute',
    margin: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
}));
