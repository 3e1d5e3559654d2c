import { StyleSheet } from 'react-native';

import { DateField, Inline, TimeField, useFontScale } from '../ui/index.js';

const MIN_FIELD_WIDTH = 150;

/** Edits the date and the time of one `value`. */
export function StartFields({ value, onChange, error, isDisabled }) {
  const style = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * useFontScale() };
  const fieldProps = { value, onChange, isDisabled, style };
  return (
    <Inline shouldWrap gap="md" style={styles.row}>
      <DateField label="Date" error={error} {...fieldProps} />
      <TimeField label="Time" {...fieldProps} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
});
