import { StyleSheet } from 'react-native';

import { Icon, Inline, ProgressBar, Stack, Text } from '../../../components/ui/index.js';

export function ChecklistProgress({ answeredCount, itemCount, hasSaveFailed }) {
  return (
    <Stack gap="sm">
      <Inline shouldWrap style={styles.row}>
        <Text variant="label" weight="semibold" color="text">
          {`${answeredCount} of ${itemCount} answered`}
        </Text>
        {hasSaveFailed ? (
          <Text role="alert" variant="secondary" color="danger">
            Not saved: free up some space
          </Text>
        ) : (
          answeredCount > 0 && (
            <Inline gap="xs">
              <Icon name="smartphone" size={14} />
              <Text variant="secondary">Saved on this device</Text>
            </Inline>
          )
        )}
      </Inline>
      <ProgressBar label="Items answered" value={answeredCount} max={itemCount} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
});
