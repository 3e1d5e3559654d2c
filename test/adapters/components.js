import { Button, View } from 'react-native';

import { SAMPLE_IMAGE } from './sampleImage.js';

export function Camera({ onCapture, onClose }) {
  return (
    <View>
      <Button title="Take picture" onPress={() => onCapture(SAMPLE_IMAGE)} />
      <Button title="Close camera" onPress={onClose} />
    </View>
  );
}

/** Set a value with `fireEvent(screen.getByLabelText(label), 'change', date)`. */
export function DateTimeInput({ accessibilityLabel, value, onChange }) {
  return (
    <View
      accessible
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{ text: value?.toJSON() }}
      onChange={onChange}
    />
  );
}

/** Read what is drawn from `screen.getByTestId('map').props`. */
export function Map(props) {
  return <View testID="map" {...props} />;
}
