import { useForm } from 'react-hook-form';

import { NewPasswordField } from '../../components/accounts/CredentialFields.js';
import {
  createSubmitHandler,
  FormPage,
  FormTextField,
  GroupedList,
  ListRow,
  Section,
  showToast,
  useLeaveGuard,
} from '../../components/ui/index.js';
import { useChangePassword } from '../../hooks/account.js';

const NOTES = (
  <Section title="Good to know">
    <GroupedList>
      <ListRow
        icon="smartphone"
        title="You stay signed in here"
        subtitle="Your other devices are signed out."
        numberOfLines={0}
      />
      <ListRow
        icon="help-circle"
        title="Forgot the current one?"
        subtitle="Sign out and choose “Forgot password”."
        numberOfLines={0}
      />
    </GroupedList>
  </Section>
);

export function ChangePasswordScreen({ navigation }) {
  const changePassword = useChangePassword();
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  const allowLeave = useLeaveGuard(form.formState.isDirty);

  const submitForm = createSubmitHandler(form, async (passwords) => {
    await changePassword(passwords);
    showToast({ message: 'Password changed' });
    allowLeave();
    navigation.goBack();
  });

  return (
    <FormPage
      title="Change password"
      heading="Your password"
      formState={form.formState}
      submitLabel="Save password"
      onSubmit={submitForm}
      aside={NOTES}
    >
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
      <NewPasswordField control={form.control} name="newPassword" onSubmitEditing={submitForm} />
    </FormPage>
  );
}
