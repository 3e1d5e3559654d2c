import { useForm, useWatch } from 'react-hook-form';

import { NameField } from '../../../components/accounts/NameField.js';
import { RoleField } from '../../../components/accounts/RoleField.js';
import {
  Banner,
  createSubmitHandler,
  FormField,
  FormSheet,
  showToast,
} from '../../../components/ui/index.js';
import { useAuth } from '../../../context/AuthContext.js';
import { useSaveRecord } from '../../../hooks/records.js';
import { pickChanges } from '../../../utils/objects.js';

export function EditPersonSheet({ account, onClose }) {
  const isOwnAccount = useAuth().user?.id === account.id;
  const saveUser = useSaveRecord('users');
  const form = useForm({ defaultValues: { name: account.name, role: account.role } });
  const role = useWatch({ control: form.control, name: 'role' });
  const hasVisits = account.openVisitCount > 0 || account.seriesCount > 0;

  const submitForm = createSubmitHandler(form, async (values) => {
    // Only edited fields are sent, so that another admin's change to the other one is kept.
    const changes = pickChanges(form.formState.defaultValues, values);
    const { id, updatedAt } = account;
    await saveUser.mutateAsync({ id, updatedAt, ...changes });
    showToast({ message: 'Changes saved' });
    onClose();
  });

  return (
    <FormSheet
      form={form}
      title="Name and role"
      subtitle={account.email}
      submitLabel="Save"
      onSubmit={submitForm}
      onClose={onClose}
    >
      <NameField control={form.control} onSubmitEditing={submitForm} />
      <FormField component={RoleField} control={form.control} name="role" />
      {isOwnAccount && role === 'employee' && (
        <Banner tone="warning" message="You’ll lose access to the admin screens straight away." />
      )}
      {hasVisits && role === 'admin' && (
        <Banner
          tone="warning"
          message="Admins can’t carry out visits. Reassign this person’s open and recurring visits."
        />
      )}
    </FormSheet>
  );
}
