import { useController } from 'react-hook-form';

import { TextField } from './TextField.js';

/** Binds a TextField to a react-hook-form field. */
export function FormTextField({ control, name, rules, ...textFieldProps }) {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...textFieldProps}
    />
  );
}

/** Binds `component`, any input with `value`, `onChange` and `error`, to a react-hook-form field. */
export function FormField({ component: Input, control, name, rules, ...inputProps }) {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <Input
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...inputProps}
    />
  );
}
