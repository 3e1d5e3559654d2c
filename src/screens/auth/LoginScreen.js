import { useForm } from 'react-hook-form';

import { AuthPage, Banner, Button, FormTextField } from '../../components/ui/index.js';
import { useAuth } from '../../context/AuthContext.js';
import { formatCount } from '../../utils/format.js';

const EMAIL_RULES = {
  required: 'Enter your company e-mail',
  pattern: { value: /^\s*[^\s@]+@[^\s@]+\s*$/, message: 'Enter an e-mail like name@company.com' },
};

function SessionEndBanner({ sessionEnd: { reason, unsentCount } }) {
  const unsentWork = formatCount(unsentCount, 'unsent change');
  if (reason === 'deactivated') {
    const message =
      unsentCount > 0
        ? `This device still holds ${unsentWork}. Ask your supervisor to reactivate it, then sign in to send your work.`
        : 'Ask your supervisor if you still need access.';
    return <Banner tone="warning" title="Your account was deactivated." message={message} />;
  }
  const message =
    unsentCount > 0
      ? `Sign in again to send ${unsentWork}. Nothing was lost.`
      : 'Sign in again to carry on where you left off.';
  return <Banner title="Your session ended." message={message} />;
}

export function LoginScreen() {
  const { signIn, sessionEnd } = useAuth();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    defaultValues: { email: sessionEnd?.user.email ?? '', password: '' },
  });
  const signInError = formState.errors.root;

  const submitForm = handleSubmit(async ({ email, password }) => {
    try {
      await signIn({ email: email.trim(), password });
    } catch (error) {
      const emailMessage = error.fields?.email;
      setError(emailMessage ? 'email' : 'root', { message: emailMessage ?? error.message });
    }
  });

  return (
    <AuthPage
      title="Sign in to Daymark"
      subtitle="Use your company e-mail and password."
      note="No account? Ask your supervisor for an invitation."
    >
      {signInError && <Banner tone="danger" message={signInError.message} />}
      {sessionEnd && !signInError && <SessionEndBanner sessionEnd={sessionEnd} />}
      <FormTextField
        control={control}
        name="email"
        label="Company e-mail"
        rules={EMAIL_RULES}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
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
        onSubmitEditing={() => !formState.isSubmitting && submitForm()}
      />
      <Button
        label="Sign in"
        size="large"
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
    </AuthPage>
  );
}
