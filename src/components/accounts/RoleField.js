import { ROLE_OPTIONS, ROLES } from './roles.js';
import { Field, SegmentedControl } from '../ui/index.js';

export function RoleField({ value, onChange, error }) {
  return (
    <Field label="Role" hint={ROLES[value].description} error={error}>
      <SegmentedControl label="Role" options={ROLE_OPTIONS} value={value} onChange={onChange} />
    </Field>
  );
}
