import { StyleSheet } from 'react-native';

import { useInputBoxStyles } from './Field.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** Looks like an input, shows the chosen `text` and opens a picker. */
export function InputButton({ label, text, placeholder, hasError, isCompact, ...touchableProps }) {
  const boxStyles = useInputBoxStyles();
  return (
    <Touchable
      aria-label={`${label}: ${text || placeholder}`}
      style={[
        boxStyles.box,
        isCompact && boxStyles.compact,
        hasError && boxStyles.invalid,
        touchableProps.isDisabled && boxStyles.disabled,
      ]}
      {...touchableProps}
    >
      <Text
        variant={isCompact ? 'label' : 'input'}
        weight={isCompact ? 'semibold' : undefined}
        color={text || isCompact ? 'text' : 'textSecondary'}
        numberOfLines={1}
        style={styles.text}
      >
        {text || placeholder}
      </Text>
      <Icon name="chevron-down" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ text: { flexGrow: 1, flexShrink: 1 } });
