import { Image, StyleSheet } from 'react-native';

import { usePhotoUri } from '../../hooks/photos.js';
import { createStyles } from '../../theme/index.js';
import { Icon, Touchable } from '../ui/index.js';

export function PhotoThumbnail({ photoKey, label, size, onPress }) {
  const styles = useStyles();
  const { uri, hasFailed } = usePhotoUri(photoKey, 'thumbnail');

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, { width: size, height: size }]}
      activeStyle={styles.active}
    >
      {uri ? (
        <Image aria-hidden source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={hasFailed ? 'cloud-off' : 'image'} />
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.track,
  },
  active: { opacity: 0.75 },
}));
