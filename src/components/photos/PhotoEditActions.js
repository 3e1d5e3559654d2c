import { useState } from 'react';

import { usePhotoCapture } from './usePhotoCapture.js';
import { Button, FieldError, Inline, Stack, Text } from '../ui/index.js';

/** Retake and Remove. It confirms inline, because iOS shows no sibling modal over the viewer. */
export function PhotoEditActions({ title, onReplace, onRemove }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const { camera, openCamera, error } = usePhotoCapture({ title, onSaved: onReplace });

  if (isConfirming) {
    return (
      <Stack>
        <Text role="alert" variant="bodyStrong" align="center">
          Remove this photo?
        </Text>
        <Inline>
          <Button
            shouldGrow
            label="Keep"
            variant="secondary"
            onPress={() => setIsConfirming(false)}
          />
          <Button shouldGrow label="Remove photo" variant="danger" onPress={onRemove} />
        </Inline>
      </Stack>
    );
  }
  return (
    <Stack>
      {error && <FieldError message={error} />}
      <Inline>
        <Button shouldGrow label="Retake" icon="camera" variant="secondary" onPress={openCamera} />
        <Button
          shouldGrow
          label="Remove"
          icon="trash-2"
          variant="dangerOutline"
          onPress={() => setIsConfirming(true)}
        />
      </Inline>
      {camera}
    </Stack>
  );
}
