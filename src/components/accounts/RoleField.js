import { Field, SegmentedControl } from '../ui/index.js';
import { ROLE_OPTIONS, ROLES } from './roles.js';

export function RoleField({ value, onChange, error }) {
  return (
    <Field label="Role" hint={ROLES[value].description} error={error}>
      <SegmentedControl label="Role" options={ROLE_OPTIONS} value={value} onChange={onChange} />
    </Field>
  );
}
