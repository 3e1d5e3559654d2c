import { PASSWORD_HINT, validateEmail, validateNewPassword } from '../../domain/credentials.js';
import { FormTextField } from '../ui/index.js';

export function EmailField(props) {
  return (
    <FormTextField
      name="email"
      label="Company e-mail"
      rules={{ validate: validateEmail }}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="username"
      autoCorrect={false}
      {...props}
    />
  );
}

export function NewPasswordField(props) {
  return (
    <FormTextField
      label="New password"
      hint={PASSWORD_HINT}
      rules={{ validate: validateNewPassword }}
      isPassword
      autoComplete="new-password"
      enterKeyHint="go"
      {...props}
    />
  );
}
