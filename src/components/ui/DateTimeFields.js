import { StyleSheet, View } from 'react-native';

import { Field } from './Field.js';
import { IconButton } from './IconButton.js';
import { Inline } from './Stack.js';
import { useAdapters } from '../../context/AdaptersContext.js';

function DateTimeField({ label, isLabelHidden, error, hint, isClearable, style, ...inputProps }) {
  const { DateTimeInput } = useAdapters();
  return (
    <Field {...{ label, isLabelHidden, error, hint, style }}>
      <Inline gap="xs">
        <View style={styles.input}>
          <DateTimeInput accessibilityLabel={label} hasError={Boolean(error)} {...inputProps} />
        </View>
        {isClearable && inputProps.value && (
          <IconButton
            icon="x"
            label={`Clear ${label.toLowerCase()}`}
            color="caption"
            onPress={() => inputProps.onChange(null)}
          />
        )}
      </Inline>
    </Field>
  );
}

/** Edits the date part of `value` (a Date or null); see DateTimeInputProps for other props. */
export function DateField(props) {
  return <DateTimeField mode="date" {...props} />;
}

/** Edits the time part of `value` (a Date or null). */
export function TimeField(props) {
  return <DateTimeField mode="time" {...props} />;
}

const styles = StyleSheet.create({ input: { flex: 1 } });
