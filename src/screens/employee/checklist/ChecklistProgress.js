import { StyleSheet } from 'react-native';

import { Icon, Inline, ProgressBar, Stack, Text } from '../../../components/ui/index.js';
import { useIsOnline } from '../../../context/SyncContext.js';

// The header does not scroll, so it must leave room for the items.
const MAX_FONT_SCALE = 1.3;

function DraftStatus({ hasAnswers, hasSaveFailed }) {
  const isOnline = useIsOnline();
  const textProps = { variant: 'secondary', maxFontSizeMultiplier: MAX_FONT_SCALE };
  if (hasSaveFailed) {
    return (
      <Text {...textProps} role="alert" color="danger">
        Not saved: free up some space
      </Text>
    );
  }
  if (isOnline && !hasAnswers) {
    return null;
  }
  return (
    <Inline gap="xs">
      <Icon name={isOnline ? 'smartphone' : 'wifi-off'} size={14} />
      <Text {...textProps}>{hasAnswers ? 'Saved on this device' : 'Works offline'}</Text>
    </Inline>
  );
}

export function ChecklistProgress({ answeredCount, itemCount, hasSaveFailed }) {
  return (
    <Stack gap="sm">
      <Inline shouldWrap style={styles.row}>
        <Text variant="label" weight="semibold" color="text" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {`${answeredCount} of ${itemCount} answered`}
        </Text>
        <DraftStatus hasAnswers={answeredCount > 0} hasSaveFailed={hasSaveFailed} />
      </Inline>
      <ProgressBar label="Items answered" value={answeredCount} max={itemCount} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', rowGap: 0 },
});
