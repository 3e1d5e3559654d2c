import { useRef, useState } from 'react';

import { Field } from './Field.js';
import { InputButton } from './InputButton.js';
import { Menu } from './Menu.js';

/** Chooses one of a few `options` (`{value, label, description?, icon?}`). */
export function SelectField({
  label,
  options,
  value,
  onChange,
  placeholder = 'Choose',
  isCompact,
  isDisabled,
  ...fieldProps
}) {
  const anchorRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);
  const items = options.map(({ value: optionValue, ...option }) => ({
    ...option,
    isSelected: optionValue === value,
    onPress: () => onChange(optionValue),
  }));
  return (
    <Field label={label} {...fieldProps}>
      <InputButton
        ref={anchorRef}
        label={label}
        text={items.find((item) => item.isSelected)?.label}
        placeholder={placeholder}
        hasError={Boolean(fieldProps.error)}
        isCompact={isCompact}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Menu title={label} anchorRef={anchorRef} items={items} onClose={() => setIsOpen(false)} />
      )}
    </Field>
  );
}
