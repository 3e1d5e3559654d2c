import { ActionMenu, FilterSelect, useIsNarrow } from '../../components/ui/index.js';

/**
 * A FilterSelect beside a search field. On a narrow window it is an icon, which is filled while
 * `value` is set, so that both fit in one row.
 */
export function ToolbarFilter(props) {
  const { label, options, value, onChange } = props;
  if (!useIsNarrow()) {
    return <FilterSelect {...props} />;
  }
  const actions = options.map((option) => ({
    label: option.label,
    isSelected: option.value === value,
    onPress: () => onChange(option.value),
  }));
  return (
    <ActionMenu
      label={label}
      icon="filter"
      variant={value ? 'primary' : 'outlined'}
      actions={actions}
    />
  );
}
