import { LinkGate } from './LinkGate.js';
import { LinkPasswordForm } from './LinkPasswordForm.js';
import { useAccountLink } from '../../hooks/account.js';

const TITLE = 'Welcome to Daymark';
const UNUSABLE_PAGES = {
  link_used: {
    title: 'You’ve already joined',
    subtitle: 'This invitation was accepted. Sign in with the password that you chose.',
  },
  link_expired: {
    title: 'This invitation has expired',
    subtitle:
      'An invitation works for 7 days. Look for a newer one in your e-mail, or ask your supervisor to send it again.',
  },
};

export function AcceptInvitationScreen({ route }) {
  const link = useAccountLink('invitation', route.params?.code ?? '');
  return (
    <LinkGate query={link.query} title={TITLE} unusablePages={UNUSABLE_PAGES}>
      {({ email, organizationName }) => (
        <LinkPasswordForm
          key={email}
          link={link}
          hasName
          title={TITLE}
          subtitle={`Check your name and choose a password to join ${organizationName}.`}
          passwordLabel="Password"
          submitLabel="Join"
          note="Your location is shared only after you turn sharing on."
        />
      )}
    </LinkGate>
  );
}
