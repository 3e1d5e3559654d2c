import { useRoute } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import { NewPasswordField } from '../../components/accounts/CredentialFields.js';
import { NameField } from '../../components/accounts/NameField.js';
import {
  AuthPage,
  Banner,
  Button,
  createSubmitHandler,
  showErrorToast,
  TextField,
} from '../../components/ui/index.js';
import { ROUTE_PATHS } from '../../config/routes.js';
import { useAdapters } from '../../context/AdaptersContext.js';
import { useAuth } from '../../context/AuthContext.js';

/** The form behind a valid link. `link` is the result of `useAccountLink`. */
export function LinkPasswordForm({ link, hasName, passwordLabel, submitLabel, ...pageProps }) {
  const route = useRoute();
  const { openPhoneApp } = useAdapters().links;
  const { user } = useAuth();
  const { name, email } = link.query.data;
  const form = useForm({ defaultValues: { ...(hasName && { name }), password: '' } });
  const { errors, isSubmitting } = form.formState;

  const submitForm = createSubmitHandler(form, async (values) => {
    try {
      await link.redeemLink(values);
    } catch (error) {
      if (user) {
        // The sign-out has already unmounted this form.
        showErrorToast(error);
      } else if (error.status === 410) {
        await link.query.refetch();
      }
      throw error;
    }
  });

  return (
    <AuthPage {...pageProps}>
      {errors.root && <Banner tone="danger" message={errors.root.message} />}
      {user && user.email !== email && (
        <Banner
          tone="warning"
          title={`${user.name} is signed in here.`}
          message="Continuing signs them out. Their unsent work stays on this device."
        />
      )}
      <TextField label="Company e-mail" value={email} autoComplete="username" isDisabled />
      {hasName && (
        <NameField
          control={form.control}
          label="Your name"
          autoComplete="name"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      <NewPasswordField
        control={form.control}
        name="password"
        label={passwordLabel}
        onSubmitEditing={submitForm}
      />
      <Button label={submitLabel} size="large" isLoading={isSubmitting} onPress={submitForm} />
      {openPhoneApp && (
        <Button
          label="Continue in the Daymark app"
          variant="plain"
          onPress={() =>
            openPhoneApp(`${ROUTE_PATHS[route.name]}?code=${encodeURIComponent(route.params.code)}`)
          }
        />
      )}
    </AuthPage>
  );
}
