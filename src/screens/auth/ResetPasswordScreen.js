import { LinkGate } from './LinkGate.js';
import { LinkPasswordForm } from './LinkPasswordForm.js';
import { useAccountLink } from '../../hooks/account.js';

const TITLE = 'Choose a new password';
const UNUSABLE_PAGES = {
  link_used: {
    title: 'This link has been used',
    subtitle: 'The password was already changed. Sign in with it, or get a new link.',
    canRequestLink: true,
  },
  link_expired: {
    title: 'This link has expired',
    subtitle: 'A reset link works for 1 hour, and only until the password changes.',
    canRequestLink: true,
  },
};

export function ResetPasswordScreen({ route }) {
  const link = useAccountLink('password_reset', route.params?.code ?? '');
  return (
    <LinkGate query={link.query} title={TITLE} unusablePages={UNUSABLE_PAGES}>
      {({ email }) => (
        <LinkPasswordForm
          key={email}
          link={link}
          title={TITLE}
          subtitle="You’ll be signed in here and signed out on your other devices."
          passwordLabel="New password"
          submitLabel="Save and sign in"
        />
      )}
    </LinkGate>
  );
}
