import { StyleSheet } from 'react-native';

import { formatLastSeen, STATES } from './accountLabels.js';
import { ROLES } from '../../../components/accounts/roles.js';
import {
  Avatar,
  Banner,
  Card,
  Inline,
  showErrorToast,
  showToast,
  Stack,
  StatusChip,
  Text,
} from '../../../components/ui/index.js';
import { useResendInvitation } from '../../../hooks/userManagement.js';
import { formatDate, joinDetails } from '../../../utils/format.js';

function describeInvitation({ status, expiresAt }) {
  switch (status) {
    case 'pending':
      return {
        icon: 'clock',
        title: 'Invitation waiting to send.',
        message: 'It goes out as soon as the mail server accepts it.',
      };
    case 'undeliverable':
      return {
        tone: 'danger',
        title: 'Invitation not delivered.',
        message: 'The mail server refused it. If the address is wrong, revoke it and invite again.',
      };
    case 'expired':
      return { tone: 'warning', title: 'Invitation expired.', message: 'Send a new link.' };
    default:
      return {
        icon: 'mail',
        title: 'Invitation sent.',
        message: `The link works until ${formatDate(expiresAt)}.`,
      };
  }
}

function InvitationBanner({ account }) {
  const { mutate, isPending } = useResendInvitation(account.id);

  function resendInvitation() {
    const message = 'A new invitation is on its way. The earlier link no longer works.';
    mutate(undefined, { onSuccess: () => showToast({ message }), onError: showErrorToast });
  }

  return (
    <Banner
      {...describeInvitation(account.invitation)}
      actionLabel={isPending ? 'Sending…' : 'Resend'}
      onAction={() => !isPending && resendInvitation()}
    />
  );
}

/** A person's role and state, and whatever about the account awaits an admin. */
export function AccountStatus({ account, onDelete }) {
  const { name, state, deletionRequestedAt } = account;
  const { label, icon } = ROLES[account.role];
  return (
    <>
      {deletionRequestedAt && (
        <Banner
          tone="warning"
          title="Deletion requested."
          message={`They asked on ${formatDate(deletionRequestedAt)} to have their data deleted.`}
          actionLabel="Review"
          onAction={onDelete}
        />
      )}
      {account.invitation && <InvitationBanner account={account} />}
      <Card>
        <Inline gap="lg">
          <Avatar name={name} size={56} isMuted={state !== 'active'} />
          <Stack gap="sm" style={styles.details}>
            <Inline shouldWrap>
              <StatusChip label={label} icon={icon} />
              <StatusChip {...STATES[state]} />
            </Inline>
            <Text variant="secondary">
              {joinDetails(formatLastSeen(account), `Added ${formatDate(account.createdAt)}`)}
            </Text>
          </Stack>
        </Inline>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ details: { flex: 1 } });
