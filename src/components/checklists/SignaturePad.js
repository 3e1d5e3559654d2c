import { useRef, useState } from 'react';
import { View } from 'react-native';

import { SignatureImage } from './SignatureImage.js';
import { appendSignaturePoint, SIGNATURE_WIDTH } from '../../domain/signature.js';
import { createStyles } from '../../theme/index.js';

/** A surface to sign on. `onChange` receives the whole SVG path after each stroke. */
export function SignaturePad({ path, onChange }) {
  const styles = useStyles();
  const [drawnPath, setDrawnPath] = useState(null);
  const strokeRef = useRef(null);
  const scaleRef = useRef(1);

  function addPoint({ pageX, pageY }, isStrokeStart) {
    const stroke = strokeRef.current;
    const scale = scaleRef.current;
    const point = { x: (pageX - stroke.originX) * scale, y: (pageY - stroke.originY) * scale };
    stroke.path = appendSignaturePoint(stroke.path, point, isStrokeStart);
    setDrawnPath(stroke.path);
  }

  function startStroke({ nativeEvent }) {
    // On Android, `locationX` jumps once the finger leaves the view; page coordinates do not.
    const { pageX, pageY, locationX, locationY } = nativeEvent;
    strokeRef.current = { path, originX: pageX - locationX, originY: pageY - locationY };
    addPoint(nativeEvent, true);
    // True stops an Android scroll view from taking over the gesture.
    return true;
  }

  function endStroke() {
    onChange(strokeRef.current.path);
    setDrawnPath(null);
  }

  return (
    <View
      id="signature-pad"
      testID="signature-pad"
      style={styles.pad}
      onLayout={({ nativeEvent }) => {
        scaleRef.current = SIGNATURE_WIDTH / nativeEvent.layout.width;
      }}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startStroke}
      onResponderMove={({ nativeEvent }) => addPoint(nativeEvent, false)}
      onResponderRelease={endStroke}
      onResponderTerminate={endStroke}
    >
      <View style={styles.baseline} />
      <SignatureImage path={drawnPath ?? path} label="Signature area" />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  pad: {
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.page,
    userSelect: 'none',
  },
  baseline: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    bottom: '22%',
    height: 1,
    backgroundColor: colors.inputBorder,
    pointerEvents: 'none',
  },
}));
