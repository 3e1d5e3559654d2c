import { StyleSheet, View } from 'react-native';

import { createStyles } from '../../theme/index.js';
import { Button, Icon, Text } from '../ui/index.js';

export function MapPlaceholder({ padding, onRetry }) {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.placeholder, padding]}>
      <Icon name="map" size={24} color="textSecondary" />
      <Text variant="label" align="center">
        Map unavailable
      </Text>
      {onRetry && <Button label="Reload map" variant="plain" size="small" onPress={onRetry} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
}));
