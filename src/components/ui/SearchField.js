import { IconButton } from './IconButton.js';
import { TextField } from './TextField.js';
import { useFontScale } from './useIsWide.js';

/** A search input whose `label` is also its placeholder, unless enlarged text would cut it. */
export function SearchField({ label, value, onChangeText, ...textFieldProps }) {
  return (
    <TextField
      label={label}
      placeholder={useFontScale() < 1.3 ? label : 'Search'}
      isLabelHidden
      isCompact
      icon="search"
      role="searchbox"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      value={value}
      onChangeText={onChangeText}
      action={
        Boolean(value) && (
          <IconButton
            icon="x"
            label="Clear search"
            color="caption"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...textFieldProps}
    />
  );
}
