import { PhotoEditActions } from './PhotoEditActions.js';
import { PhotoGallery } from './PhotoGallery.js';
import { usePhotoCapture } from './usePhotoCapture.js';
import { usePhotoFiles } from '../../hooks/photos.js';
import { createStyles } from '../../theme/index.js';
import { FieldError, Icon, Stack, Text, Touchable } from '../ui/index.js';

const TILE_SIZE = 72;

/** Takes, retakes and removes up to `maxCount` photos, which it stores on the device. */
export function PhotoInput({ title, photoKeys, maxCount, onChange, isDisabled }) {
  const styles = useStyles();
  const { removePhoto } = usePhotoFiles();
  const { camera, openCamera, error } = usePhotoCapture({
    title,
    onSaved: (photoKey) => onChange([...photoKeys, photoKey]),
  });

  async function replacePhoto(photoKey, replacementKeys) {
    // The file goes last, so that a stored draft never names a missing file.
    await onChange(photoKeys.flatMap((key) => (key === photoKey ? replacementKeys : key)));
    await removePhoto(photoKey);
  }

  const renderViewerFooter = (photoKey) => (
    <PhotoEditActions
      key={photoKey}
      title={title}
      onReplace={(newKey) => replacePhoto(photoKey, [newKey])}
      onRemove={() => replacePhoto(photoKey, [])}
    />
  );

  return (
    <Stack gap="sm">
      <PhotoGallery {...{ title, photoKeys, renderViewerFooter }} size={TILE_SIZE}>
        {photoKeys.length < maxCount && (
          <Touchable
            aria-label={`Add photo: ${title}`}
            isDisabled={isDisabled}
            onPress={openCamera}
            style={styles.addTile}
          >
            <Icon name="camera" color="accent" />
            <Text variant="caption">
              {photoKeys.length > 0 ? `${photoKeys.length} of ${maxCount}` : 'Add photo'}
            </Text>
          </Touchable>
        )}
      </PhotoGallery>
      {error && <FieldError message={error} />}
      {camera}
    </Stack>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.caption,
  },
}));
