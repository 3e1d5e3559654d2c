import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { EmailField } from '../../components/accounts/CredentialFields.js';
import { AuthPage, Banner, Button, createSubmitHandler } from '../../components/ui/index.js';
import { ROUTES } from '../../config/routes.js';
import { useRequestPasswordReset } from '../../hooks/account.js';

export function ForgotPasswordScreen({ navigation }) {
  const requestPasswordReset = useRequestPasswordReset();
  const [requestedEmail, setRequestedEmail] = useState(null);
  const form = useForm({ defaultValues: { email: '' } });
  const { errors, isSubmitting } = form.formState;
  const returnToLogin = () => navigation.popTo(ROUTES.Login);

  const submitForm = createSubmitHandler(form, async ({ email }) => {
    await requestPasswordReset(email.trim());
    setRequestedEmail(email.trim());
  });

  if (requestedEmail) {
    return (
      <AuthPage
        title="Check your e-mail"
        note="Nothing after a few minutes? Look in your spam folder."
      >
        <Banner
          tone="success"
          icon="mail"
          message={`If ${requestedEmail} has an account, a reset link is on its way. It works for 1 hour.`}
        />
        <Button label="Back to sign in" size="large" onPress={returnToLogin} />
        <Button label="Try again" variant="plain" onPress={() => setRequestedEmail(null)} />
      </AuthPage>
    );
  }

  return (
    <AuthPage
      title="Forgot your password?"
      subtitle="Enter your company e-mail and we’ll send you a link to choose a new one."
      note="Never signed in? Use the link in your invitation."
    >
      {errors.root && <Banner tone="danger" message={errors.root.message} />}
      <EmailField control={form.control} enterKeyHint="send" onSubmitEditing={submitForm} />
      <Button label="Send reset link" size="large" isLoading={isSubmitting} onPress={submitForm} />
      <Button label="Back to sign in" variant="plain" onPress={returnToLogin} />
    </AuthPage>
  );
}
