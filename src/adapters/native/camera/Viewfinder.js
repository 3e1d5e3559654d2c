import { useEffect, useRef, useState } from 'react';
import { AppState, StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Camera, CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';

import { capturePhoto } from './capturePhoto.js';
import { Banner, IconButton, Spinner, Text, Touchable } from '../../../components/ui/index.js';
import { darkTheme } from '../../../theme/themes.js';

const SHUTTER_SIZE = 76;

// The smallest preset above the stored size of 1600 px. iOS would default to HEIC.
const PHOTO_OUTPUT_OPTIONS = {
  targetResolution: CommonResolutions.FHD_4_3,
  containerFormat: 'jpeg',
};

function useIsAppActive() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setIsActive(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);
  return isActive;
}

/** `cameraDevice` is undefined while the cameras are being listed, and if there is none. */
export function Viewfinder({ cameraDevice, title, onCapture, onError, onClose }) {
  const photoOutput = usePhotoOutput(PHOTO_OUTPUT_OPTIONS);
  const isAppActive = useIsAppActive();
  const [hasStarted, setHasStarted] = useState(false);
  // Both platforms report a camera that another app holds as an interruption, not as an error.
  const [isInterrupted, setIsInterrupted] = useState(false);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [captureStatus, setCaptureStatus] = useState('idle');
  const isClosed = useRef(false);
  const isCapturing = captureStatus === 'capturing';
  const isReady = hasStarted && !isInterrupted;

  useEffect(() => {
    isClosed.current = false;
    return () => {
      isClosed.current = true;
    };
  }, []);

  async function takePhoto() {
    setCaptureStatus('capturing');
    const image = await capturePhoto(photoOutput, isFlashOn ? 'on' : 'off').catch(() => null);
    if (!image) {
      setCaptureStatus('failed');
    } else if (!isClosed.current) {
      onCapture(image);
    }
  }

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <View style={styles.header}>
        <ViewfinderButton icon="x" label="Close camera" onPress={onClose} />
        <Text variant="heading" color="onAccent" numberOfLines={2} style={styles.fill}>
          {title}
        </Text>
        {cameraDevice?.hasFlash && (
          <ViewfinderButton
            icon={isFlashOn ? 'zap' : 'zap-off'}
            label={isFlashOn ? 'Turn flash off' : 'Turn flash on'}
            onPress={() => setIsFlashOn(!isFlashOn)}
          />
        )}
      </View>

      <View style={styles.preview}>
        {cameraDevice ? (
          <Camera
            device={cameraDevice}
            outputs={[photoOutput]}
            isActive={isAppActive}
            resizeMode="contain"
            enableNativeZoomGesture
            enableNativeTapToFocusGesture
            onStarted={() => setHasStarted(true)}
            onStopped={() => setHasStarted(false)}
            onInterruptionStarted={() => setIsInterrupted(true)}
            onInterruptionEnded={() => setIsInterrupted(false)}
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Text color="onAccent" align="center">
            Looking for a camera…
          </Text>
        )}
      </View>

      <View style={styles.footer}>
        {isInterrupted && (
          <Banner
            tone="warning"
            title="The camera is busy."
            message="End any video call, and leave split screen."
          />
        )}
        {captureStatus === 'failed' && (
          <Banner tone="danger" title="The photo wasn’t taken." message="Try again." />
        )}
        <Touchable
          aria-label="Take photo"
          isDisabled={!isReady || isCapturing}
          onPress={takePhoto}
          style={[styles.shutter, !isReady && styles.dimmed]}
          activeStyle={styles.dimmed}
        >
          {isCapturing ? <Spinner color="onAccent" /> : <View style={styles.shutterCenter} />}
        </Touchable>
      </View>
    </SafeAreaView>
  );
}

function ViewfinderButton(props) {
  return <IconButton color="onAccent" activeStyle={styles.dimmed} {...props} />;
}

// A viewfinder is dark in both colour schemes.
const { colors, radius, spacing } = darkTheme;

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  fill: { flex: 1 },
  preview: { flex: 1, justifyContent: 'center' },
  footer: { gap: spacing.lg, padding: spacing.xl },
  shutter: {
    alignSelf: 'center',
    justifyContent: 'center',
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderRadius: radius.round,
    borderWidth: 4,
    borderColor: colors.onAccent,
  },
  shutterCenter: { flex: 1, borderRadius: radius.round, backgroundColor: colors.onAccent },
  dimmed: { opacity: 0.5 },
});
