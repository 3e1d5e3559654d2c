import { useEffect, useEffectEvent, useState } from 'react';
import { Linking, Modal } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { useCameraDevice, useCameraPermission } from 'react-native-vision-camera';

import { Viewfinder } from './Viewfinder.js';
import { Button, EmptyState } from '../../../components/ui/index.js';
import { createStyles } from '../../../theme/index.js';

/** @param {import('../../contract.js').CameraProps} props */
export function NativeCamera({ title, onCapture, onClose }) {
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();

  const requestPermissionIfPossible = useEffectEvent(() => {
    if (canRequestPermission) {
      requestPermission();
    }
  });
  useEffect(() => requestPermissionIfPossible(), []);

  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {/* A modal is a separate native window, with its own insets. */}
      <SafeAreaProvider>
        {hasPermission ? (
          <CameraSession title={title} onCapture={onCapture} onClose={onClose} />
        ) : (
          <CameraMessage
            icon="camera"
            title="Allow the camera"
            message="Daymark uses the camera only when you add a photo to a visit."
            actionLabel={canRequestPermission ? 'Continue' : 'Open settings'}
            onAction={canRequestPermission ? requestPermission : () => Linking.openSettings()}
            onClose={onClose}
          />
        )}
      </SafeAreaProvider>
    </Modal>
  );
}

function CameraSession({ title, onCapture, onClose }) {
  // Some tablets have only a front camera.
  const backCamera = useCameraDevice('back');
  const frontCamera = useCameraDevice('front');
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <CameraMessage
        icon="camera-off"
        tone="danger"
        title="The camera didn’t start"
        message="Close other apps that use it, then try again."
        actionLabel="Try again"
        onAction={() => setHasFailed(false)}
        onClose={onClose}
      />
    );
  }
  return (
    <Viewfinder
      cameraDevice={backCamera ?? frontCamera}
      title={title}
      onCapture={onCapture}
      onError={() => setHasFailed(true)}
      onClose={onClose}
    />
  );
}

function CameraMessage({ onClose, ...emptyStateProps }) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.message}>
      <EmptyState {...emptyStateProps}>
        <Button label="Not now" variant="plain" size="small" onPress={onClose} />
      </EmptyState>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  message: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
}));
