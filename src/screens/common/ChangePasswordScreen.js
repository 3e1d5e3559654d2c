import { useForm } from 'react-hook-form';

import { NewPasswordField } from '../../components/accounts/CredentialFields.js';
import {
  Banner,
  Button,
  Card,
  createSubmitHandler,
  DetailPage,
  FormTextField,
  showToast,
  Stack,
  Text,
  useIsWide,
  useLeaveGuard,
} from '../../components/ui/index.js';
import { useChangePassword } from '../../hooks/account.js';

export function ChangePasswordScreen({ navigation }) {
  const isWide = useIsWide();
  const changePassword = useChangePassword();
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  const { errors, isDirty, isSubmitting } = form.formState;
  const allowLeave = useLeaveGuard(isDirty);

  const submitForm = createSubmitHandler(form, async (passwords) => {
    await changePassword(passwords);
    showToast({ message: 'Password changed' });
    allowLeave();
    navigation.goBack();
  });

  return (
    <DetailPage
      title="Change password"
      footer={
        <Button
          label="Save password"
          shouldGrow={!isWide}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      {errors.root && <Banner tone="danger" message={errors.root.message} />}
      <Card>
        <Stack gap="lg">
          <FormTextField
            control={form.control}
            name="currentPassword"
            label="Current password"
            rules={{ required: 'Enter your current password' }}
            isPassword
            autoComplete="current-password"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('newPassword')}
          />
          <NewPasswordField
            control={form.control}
            name="newPassword"
            onSubmitEditing={submitForm}
          />
        </Stack>
      </Card>
      <Text variant="secondary">
        You stay signed in here and are signed out on your other devices. Forgot the current one?
        Sign out and choose “Forgot password”.
      </Text>
    </DetailPage>
  );
}
