import { StyleSheet } from 'react-native';

import { formatNumber } from '../../utils/format.js';
import { Button, IconButton, Inline, Text, useIsWide } from '../ui/index.js';

/** A page footer with the bulk `actions` (from `useVisitActions`) for the selected `visits`. */
export function SelectionBar({ visits, actions, onClose }) {
  const isWide = useIsWide();
  const isEmpty = visits.length === 0;
  const renderButton = (label, icon, action, variant = 'secondary') => (
    <Button
      label={label}
      icon={isWide ? icon : undefined}
      variant={variant}
      size="small"
      shouldGrow={!isWide}
      isDisabled={isEmpty}
      onPress={() => action(visits)}
    />
  );
  return (
    <>
      <Inline gap="xs" style={isWide ? styles.summary : styles.phoneSummary}>
        <IconButton icon="x" label="Clear selection" onPress={onClose} style={styles.close} />
        <Text variant="bodyStrong" aria-live="polite">
          {isEmpty ? 'Choose visits' : `${formatNumber(visits.length)} selected`}
        </Text>
      </Inline>
      {renderButton('Reassign', 'user', actions.reassignVisits)}
      {renderButton('Move', 'clock', actions.moveVisits)}
      {renderButton('Cancel visits', 'x-circle', actions.cancelVisits, 'dangerOutline')}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  phoneSummary: { width: '100%', marginVertical: -8 },
  close: { marginLeft: -12 },
});
