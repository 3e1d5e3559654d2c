import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { Field, useInputBoxStyles } from './Field.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';
import { createStyles, useTheme } from '../../theme/index.js';
import { countCharacters } from '../../utils/text.js';

/**
 * A labelled TextInput; other props, `ref` included, go to the input.
 * @param {object} props
 * @param {string} props.label Also the accessible name when `isLabelHidden`.
 * @param {number} [props.characterLimit] Shows a counter. It never truncates the text.
 * @param {boolean} [props.isPassword] Masks the text and adds a button that reveals it.
 * @param {string} [props.suffix] Text inside the box, such as a unit.
 * @param {import('react').ReactNode} [props.action] An IconButton inside the box.
 */
export function TextField({
  label,
  isLabelHidden,
  value,
  error,
  hint,
  characterLimit,
  icon,
  iconColor,
  suffix,
  action,
  isPassword = false,
  isCompact = false,
  isDisabled = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const boxStyles = useInputBoxStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const text = value ?? '';
  const counter = characterLimit && `${countCharacters(text)} / ${characterLimit}`;

  return (
    <Field {...{ label, isLabelHidden, error, hint, counter, style }}>
      <View
        style={[
          boxStyles.box,
          isCompact && boxStyles.compact,
          isFocused && boxStyles.focused,
          Boolean(error) && boxStyles.invalid,
          isDisabled && boxStyles.disabled,
        ]}
      >
        {icon && <Icon name={icon} size={17} color={iconColor} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={text}
          readOnly={isDisabled}
          placeholderTextColor={colors.caption}
          {...(isPassword && {
            secureTextEntry: !isRevealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          // iOS scrolls the page to the caret only if the input itself does not scroll. It grows.
          {...(inputProps.multiline && { scrollEnabled: false })}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {Boolean(suffix) && (
          <Text variant="secondary" style={styles.suffix}>
            {suffix}
          </Text>
        )}
        {action && <View style={styles.action}>{action}</View>}
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off' : 'eye'}
            label={isRevealed ? 'Hide password' : 'Show password'}
            color="caption"
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.action}
          />
        )}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors, typography, spacing }) => ({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 92,
    paddingVertical: spacing.md,
    lineHeight: typography.input.lineHeight,
    textAlignVertical: 'top',
  },
  suffix: { maxWidth: '60%' },
  action: { marginRight: 1 - spacing.md, marginVertical: -1 },
}));
