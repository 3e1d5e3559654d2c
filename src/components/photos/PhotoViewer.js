import { Modal, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { ZoomableImage } from './ZoomableImage.js';
import { usePhotoUri } from '../../hooks/photos.js';
import { createStyles } from '../../theme/index.js';
import { ErrorState, IconButton, Inline, Spinner, Text } from '../ui/index.js';

function FullPhoto({ photoKey, label }) {
  const { uri, hasFailed, retry } = usePhotoUri(photoKey, 'full');

  if (hasFailed) {
    return <ErrorState title="This photo didn’t load" onRetry={retry} />;
  }
  if (!uri) {
    return <Spinner size={32} />;
  }
  return <ZoomableImage key={photoKey} uri={uri} label={label} />;
}

/** Shows `photoKeys[index]` full screen while it is mounted, with `footer` below it. */
export function PhotoViewer({ title, photoKeys, index, onIndexChange, onClose, footer }) {
  const styles = useStyles();
  const position = `Photo ${index + 1} of ${photoKeys.length}`;

  return (
    <Modal
      aria-label={title}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <SafeAreaView style={styles.screen}>
          <Inline style={styles.header}>
            <IconButton icon="x" label="Close photo" onPress={onClose} />
            <View style={styles.fill}>
              <Text variant="bodyStrong" numberOfLines={1}>
                {title}
              </Text>
              <Text variant="caption" aria-live="polite">
                {position}
              </Text>
            </View>
            {photoKeys.length > 1 && (
              <>
                <IconButton
                  icon="chevron-left"
                  label="Previous photo"
                  onPress={() => onIndexChange((index + photoKeys.length - 1) % photoKeys.length)}
                />
                <IconButton
                  icon="chevron-right"
                  label="Next photo"
                  onPress={() => onIndexChange((index + 1) % photoKeys.length)}
                />
              </>
            )}
          </Inline>
          <View style={styles.stage}>
            <FullPhoto photoKey={photoKeys[index]} label={`${title}: ${position}`} />
          </View>
          {footer && <View style={styles.footer}>{footer}</View>}
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  header: { padding: spacing.sm },
  stage: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
  fill: { flex: 1 },
  footer: { alignSelf: 'center', width: '100%', maxWidth: 480, padding: spacing.lg },
}));
