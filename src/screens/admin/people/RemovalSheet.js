import { useForm } from 'react-hook-form';

import { OpenVisitFields } from './OpenVisitFields.js';
import { Banner, Button, createSubmitHandler, Sheet, Text } from '../../../components/ui/index.js';
import { useAccountChange } from '../../../hooks/userManagement.js';
import { formatCount } from '../../../utils/format.js';

const CANCELLATION = {
  label: 'Cancel them',
  explanation: 'The visits are cancelled, and recurring visits stop.',
};

const REMOVALS = {
  deactivation: {
    change: 'deactivation',
    getTitle: (name) => `Deactivate ${name}?`,
    explanation:
      'They’re signed out everywhere and can’t sign in. Work that their phone hasn’t sent stays on it until you reactivate them.',
    alternative: {
      label: 'Leave them',
      explanation: 'The visits stay in their name, and recurring visits pause.',
    },
    confirmLabel: 'Deactivate',
    outcome: 'Account deactivated',
  },
  deletion: {
    change: 'deletion',
    getTitle: (name) => `Delete ${name}?`,
    explanation:
      'This erases their name, e-mail, positions, tasks and office logs for good, and work that their phone hasn’t sent is lost. Past visits and checklists stay under “Deleted user”.',
    alternative: CANCELLATION,
    confirmLabel: 'Delete for good',
    outcome: 'Account deleted',
  },
  revocation: {
    change: 'deletion',
    getTitle: (name) => `Revoke the invitation for ${name}?`,
    explanation: 'The link stops working and they leave the list. You can invite them again later.',
    alternative: CANCELLATION,
    confirmLabel: 'Revoke',
    outcome: 'Invitation revoked',
  },
};

/**
 * Confirms the end of a person's access, and what happens to their open visits.
 * @param {object} props
 * @param {keyof typeof REMOVALS} props.kind
 * @param {(result: {summary: string, failures: object[], isDeleted: boolean}) => void} props.onDone
 */
export function RemovalSheet({ account, kind, onDone, onClose }) {
  const removal = REMOVALS[kind];
  const isDeletion = removal.change === 'deletion';
  const changeAccount = useAccountChange(account, removal.change);
  const hasVisits = account.openVisitCount + account.seriesCount > 0;
  const form = useForm({ defaultValues: { shouldReassign: true, assignee: null } });
  const { errors, isSubmitting } = form.formState;

  const submitForm = createSubmitHandler(form, async ({ shouldReassign, assignee }) => {
    const newAssignee = shouldReassign ? assignee : null;
    const { changedIds, failures } = await changeAccount.mutateAsync({
      assigneeId: newAssignee?.id,
      ...(isDeletion && { shouldCancelVisits: !shouldReassign }),
    });
    const visitOutcome = `${formatCount(changedIds.length, 'visit')} ${
      newAssignee ? `reassigned to ${newAssignee.name}` : 'cancelled'
    }`;
    const summary =
      changedIds.length > 0 ? `${removal.outcome}. ${visitOutcome}.` : removal.outcome;
    onDone({ summary, failures, isDeleted: isDeletion });
  });

  return (
    <Sheet
      title={removal.getTitle(account.name)}
      onClose={onClose}
      footer={
        <>
          <Button label="Keep" variant="secondary" shouldGrowOnPhone onPress={onClose} />
          <Button
            label={removal.confirmLabel}
            variant="danger"
            shouldGrowOnPhone
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      {errors.root && <Banner tone="danger" message={errors.root.message} />}
      <Text color="textSecondary">{removal.explanation}</Text>
      {hasVisits && (
        <OpenVisitFields
          account={account}
          control={form.control}
          alternative={removal.alternative}
        />
      )}
    </Sheet>
  );
}
