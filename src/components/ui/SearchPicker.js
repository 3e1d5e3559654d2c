import { useState } from 'react';

import { Button } from './Button.js';
import { Field } from './Field.js';
import { InputButton } from './InputButton.js';
import { PickerSheet } from './PickerSheet.js';
import { formatNumber } from '../../utils/format.js';

function describeSelection(items) {
  return items.length > 1 ? `${formatNumber(items.length)} selected` : items[0]?.name;
}

/**
 * A field that chooses records by search. `value` is the item (`{id, name}`) or null, or an array
 * of items when `isMultiple`. See PickerSheet for `items` and `useItems`.
 * @param {object} props
 * @param {boolean} [props.isClearable] Offers to set a single `value` back to null.
 * @param {boolean} [props.isCompact] Toolbar size, for a filter.
 */
export function SearchPicker({
  label,
  isLabelHidden,
  value,
  onChange,
  placeholder = 'Choose',
  error,
  hint,
  isMultiple = false,
  isClearable = false,
  isCompact,
  isDisabled,
  style,
  ...sheetProps
}) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedItems = isMultiple ? value : [value].filter(Boolean);
  const selectedIds = selectedItems.map((item) => item.id);

  function toggleItem(item) {
    const isSelected = selectedIds.includes(item.id);
    onChange(isSelected ? value.filter(({ id }) => id !== item.id) : [...value, item]);
  }

  function chooseItem(item) {
    setIsOpen(false);
    onChange(item);
  }

  return (
    <Field {...{ label, isLabelHidden, error, hint, style }}>
      <InputButton
        {...{ label, placeholder, isCompact, isDisabled }}
        text={describeSelection(selectedItems)}
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={label}
          selectedIds={selectedIds}
          isMultiple={isMultiple}
          onSelect={isMultiple ? toggleItem : chooseItem}
          onClose={() => setIsOpen(false)}
          footer={
            isClearable &&
            value && <Button label="Clear" variant="secondary" onPress={() => chooseItem(null)} />
          }
          {...sheetProps}
        />
      )}
    </Field>
  );
}
