import { StyleSheet } from 'react-native';

import { formatNumber } from '../../utils/format.js';
import { Button, IconButton, Inline, Text, useIsWide } from '../ui/index.js';

/** The start of a selection's footer: the button that ends it, and the `count` of visits. */
export function SelectionSummary({ count, onClose }) {
  return (
    <Inline gap="xs" style={useIsWide() ? styles.summary : styles.phoneSummary}>
      <IconButton icon="x" label="Clear selection" onPress={onClose} style={styles.close} />
      <Text variant="bodyStrong" aria-live="polite">
        {count === 0 ? 'Choose visits' : `${formatNumber(count)} selected`}
      </Text>
    </Inline>
  );
}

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
      shouldGrowOnPhone
      isDisabled={isEmpty}
      onPress={() => action(visits)}
    />
  );
  return (
    <>
      <SelectionSummary count={visits.length} onClose={onClose} />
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
