import { useForm } from 'react-hook-form';

import { EmailField } from '../../components/accounts/CredentialFields.js';
import {
  AuthPage,
  Banner,
  Button,
  createSubmitHandler,
  FormTextField,
} from '../../components/ui/index.js';
import { ROUTES } from '../../config/routes.js';
import { useAuth } from '../../context/AuthContext.js';
import { formatCount } from '../../utils/format.js';

function SessionEndBanner({ sessionEnd: { reason, unsentCount } }) {
  const unsentWork = formatCount(unsentCount, 'unsent change');
  if (reason === 'deleted') {
    const message =
      unsentCount > 0
        ? `${unsentWork} on this device can no longer be sent.`
        : 'Ask your supervisor for a new invitation if you still need access.';
    return <Banner tone="warning" title="Your account was deleted." message={message} />;
  }
  if (reason === 'deactivated') {
    const message =
      unsentCount > 0
        ? `This device still holds ${unsentWork}. Ask your supervisor to reactivate your account, then sign in to send your work.`
        : 'Ask your supervisor if you still need access.';
    return <Banner tone="warning" title="Your account was deactivated." message={message} />;
  }
  const message =
    unsentCount > 0
      ? `Sign in again to send ${unsentWork}. Nothing was lost.`
      : 'Sign in again to carry on where you left off.';
  return <Banner title="Your session ended." message={message} />;
}

export function LoginScreen({ navigation }) {
  const { signIn, sessionEnd } = useAuth();
  const form = useForm({ defaultValues: { email: sessionEnd?.user.email ?? '', password: '' } });
  const { control, setFocus, formState } = form;
  const signInError = formState.errors.root;

  const submitForm = createSubmitHandler(form, ({ email, password }) =>
    signIn({ email: email.trim(), password }),
  );

  return (
    <AuthPage
      title="Sign in to Daymark"
      subtitle="Use your company e-mail and password."
      note="No account? Ask your supervisor for an invitation."
    >
      {signInError && <Banner tone="danger" message={signInError.message} />}
      {sessionEnd && !signInError && <SessionEndBanner sessionEnd={sessionEnd} />}
      <EmailField
        control={control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        rules={{ required: 'Enter your password' }}
        isPassword
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <Button
        label="Sign in"
        size="large"
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
      <Button
        label="Forgot password"
        variant="plain"
        onPress={() => navigation.navigate(ROUTES.ForgotPassword)}
      />
    </AuthPage>
  );
}
