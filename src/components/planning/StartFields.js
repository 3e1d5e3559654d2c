import { StyleSheet } from 'react-native';

import { DateField, Inline, TimeField } from '../ui/index.js';

/** Edits the date and the time of one `value`. */
export function StartFields({ value, onChange, error, isDisabled }) {
  const fieldProps = { value, onChange, isDisabled, style: styles.field };
  return (
    <Inline shouldWrap gap="md" style={styles.row}>
      <DateField label="Date" error={error} {...fieldProps} />
      <TimeField label="Time" {...fieldProps} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexBasis: 150 },
});
