import { View } from 'react-native';

import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { createStyles } from '../../theme/index.js';

export function FieldError({ message }) {
  const styles = useStyles();
  return (
    <View style={styles.error}>
      <Icon name="alert-circle" size={14} color="danger" style={styles.errorIcon} />
      <Text role="alert" variant="secondary" color="danger" style={styles.note}>
        {message}
      </Text>
    </View>
  );
}

/** The label above a control, and its error or hint and `counter` below. */
export function Field({ label, isLabelHidden, error, hint, counter, children, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && !isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      {Boolean(error || hint || counter) && (
        <View style={styles.notes}>
          <View style={styles.note}>
            {error ? <FieldError message={error} /> : <Text variant="caption">{hint}</Text>}
          </View>
          {Boolean(counter) && (
            <Text variant="caption" isTabular>
              {counter}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  field: { gap: 6 },
  notes: { flexDirection: 'row', gap: spacing.md },
  note: { flex: 1 },
  error: { flexDirection: 'row', gap: 6 },
  errorIcon: { marginTop: 2 },
}));

/** The bordered box that every input shares. */
export const useInputBoxStyles = createStyles(
  ({ colors, tones, radius, shadows, sizes, spacing }) => ({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.input,
      paddingHorizontal: spacing.md,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      backgroundColor: colors.card,
    },
    compact: { minHeight: sizes.touch },
    focused: { borderColor: colors.accentText, boxShadow: shadows.focus },
    invalid: { borderColor: tones.danger.dot },
    disabled: { backgroundColor: colors.pressed },
  }),
);
