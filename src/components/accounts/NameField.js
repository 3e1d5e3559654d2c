import { TEXT_LIMITS, validateLength } from '../../domain/limits.js';
import { FormTextField } from '../ui/index.js';

const RULES = { validate: (name) => validateLength(name, TEXT_LIMITS.userName, 'Enter a name') };

export function NameField(props) {
  return <FormTextField name="name" label="Name" rules={RULES} autoCapitalize="words" {...props} />;
}
