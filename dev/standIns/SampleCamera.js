import { Image, StyleSheet } from 'react-native';

import samplePhoto from './samplePhoto.json';
import { Button, Sheet } from '../../src/components/ui/index.js';

/** @param {import('../../src/adapters/contract.js').CameraProps} props */
export function SampleCamera({ title, onCapture, onClose }) {
  return (
    <Sheet
      isOpen
      title={title}
      subtitle="Sample camera"
      onClose={onClose}
      footer={
        <Button
          label="Take photo"
          icon="camera"
          shouldGrow
          onPress={() => onCapture(samplePhoto)}
        />
      }
    >
      <Image source={samplePhoto} accessibilityLabel="Stocked shelves" style={styles.preview} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { width: '100%', aspectRatio: 4 / 3, borderRadius: 12 },
});
