import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { RoleField } from '../../../components/accounts/RoleField.js';
import {
  Banner,
  createSubmitHandler,
  FormField,
  FormSheet,
  FormTextField,
  GroupedList,
  ListRow,
  Section,
  showToast,
} from '../../../components/ui/index.js';
import { parseInvitees, validateInvitees } from '../../../domain/invitees.js';
import { useInvitePeople } from '../../../hooks/userManagement.js';
import { formatCount } from '../../../utils/format.js';

const REFUSALS = {
  already_invited: { icon: 'mail', subtitle: 'Already invited. Resend it from their page.' },
  already_active: { icon: 'user-check', subtitle: 'Already has an account.' },
  deactivated: { icon: 'user-x', subtitle: 'Deactivated. Reactivate them from their page.' },
  outside_organization: {
    icon: 'alert-circle',
    subtitle: 'Not an address of your organization.',
    subtitleColor: 'danger',
  },
  invalid_address: {
    icon: 'alert-circle',
    subtitle: 'Not a valid e-mail address.',
    subtitleColor: 'danger',
  },
};
const CORRECTABLE_OUTCOMES = ['outside_organization', 'invalid_address'];

const isRefused = ({ outcome }) => outcome !== 'invited';
const describeInvited = (count) => `${formatCount(count, 'person', 'people')} invited`;

function InvitationResults({ results }) {
  const refusals = results.filter(isRefused);
  const invitedCount = results.length - refusals.length;
  return (
    <>
      {invitedCount > 0 && <Banner tone="success" message={describeInvited(invitedCount)} />}
      <Section title="Not invited" detail={refusals.length}>
        <GroupedList>
          {refusals.map(({ email, outcome }) => (
            <ListRow key={email} title={email} {...REFUSALS[outcome]} />
          ))}
        </GroupedList>
      </Section>
    </>
  );
}

export function InviteSheet({ onClose }) {
  const invitePeople = useInvitePeople();
  const [results, setResults] = useState(null);
  const form = useForm({ defaultValues: { addresses: '', role: 'employee' } });
  const inviteeCount = parseInvitees(useWatch({ control: form.control, name: 'addresses' })).length;

  const submitForm = createSubmitHandler(form, async ({ addresses, role }) => {
    const { items } = await invitePeople.mutateAsync({ invitees: parseInvitees(addresses), role });
    if (!items.some(isRefused)) {
      showToast({ message: describeInvited(items.length) });
      onClose();
      return;
    }
    setResults(items);
    const mistypedItems = items.filter(({ outcome }) => CORRECTABLE_OUTCOMES.includes(outcome));
    form.reset({ addresses: mistypedItems.map(({ email }) => email).join('\n'), role });
  });

  return (
    <FormSheet
      form={form}
      title="Invite people"
      subtitle="They get a link that works for 7 days."
      submitLabel={inviteeCount > 1 ? `Send ${inviteeCount} invitations` : 'Send invitation'}
      closeLabel={results ? 'Done' : 'Cancel'}
      onSubmit={submitForm}
      onClose={onClose}
    >
      {results && <InvitationResults results={results} />}
      <FormTextField
        control={form.control}
        name="addresses"
        label="E-mail addresses"
        hint="One address, or a list pasted from an e-mail or a spreadsheet, with or without names."
        placeholder="name@company.com"
        rules={{ validate: validateInvitees }}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField component={RoleField} control={form.control} name="role" />
    </FormSheet>
  );
}
