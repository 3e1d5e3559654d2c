import { useNavigation } from '@react-navigation/native';

import { AuthPage, Button, QueryView, Skeleton, Stack } from '../../components/ui/index.js';
import { ROUTES } from '../../config/routes.js';
import { useAuth } from '../../context/AuthContext.js';

function LinkFormSkeleton() {
  return (
    <Stack accessible role="progressbar" aria-label="Loading" gap="lg">
      <Skeleton width="70%" />
      <Skeleton height={48} />
      <Skeleton height={48} />
      <Skeleton height={52} />
    </Stack>
  );
}

function UnusableLinkPage({ title, subtitle, canRequestLink }) {
  const navigation = useNavigation();
  const { user } = useAuth();
  const isRequestOffered = canRequestLink && !user;
  return (
    <AuthPage title={title} subtitle={subtitle}>
      {isRequestOffered && (
        <Button
          label="Get a new link"
          size="large"
          onPress={() => navigation.replace(ROUTES.ForgotPassword)}
        />
      )}
      <Button
        label={user ? 'Open Daymark' : 'Go to sign in'}
        size="large"
        variant={isRequestOffered ? 'plain' : 'primary'}
        onPress={() => navigation.popTo(user ? ROUTES.Tabs : ROUTES.Login)}
      />
    </AuthPage>
  );
}

/**
 * Renders `children(account)` while the link of `query` is valid, and otherwise its state.
 * `unusablePages` holds `{title, subtitle, canRequestLink}` for `link_used` and `link_expired`.
 */
export function LinkGate({ query, title, unusablePages, children }) {
  if (query.error?.status === 410) {
    return <UnusableLinkPage {...unusablePages[query.error.code]} />;
  }
  if (query.data) {
    return children(query.data);
  }
  return (
    <AuthPage title={title}>
      <QueryView query={query} skeleton={<LinkFormSkeleton />} />
    </AuthPage>
  );
}
