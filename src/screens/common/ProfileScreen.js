import { StyleSheet, View } from 'react-native';

import { DeletionRequestRow } from './DeletionRequestRow.js';
import { ROLES } from '../../components/accounts/roles.js';
import { SharingCard } from '../../components/sharing/SharingCard.js';
import {
  Avatar,
  Card,
  Columns,
  DetailPage,
  GroupedList,
  Inline,
  ListRow,
  showToast,
  Stack,
  StatusChip,
  Text,
  useConfirm,
} from '../../components/ui/index.js';
import { ROUTES } from '../../config/routes.js';
import { useAuth } from '../../context/AuthContext.js';
import { useSync } from '../../context/SyncContext.js';
import { formatCount } from '../../utils/format.js';

function SyncRow({ onPress }) {
  const { pendingCount, failedCount } = useSync();
  const pendingStatus =
    pendingCount > 0
      ? `${formatCount(pendingCount, 'change')} waiting to send`
      : 'Everything is sent';
  return (
    <ListRow
      icon="refresh-cw"
      title="Sync"
      subtitle={
        failedCount > 0 ? `${formatCount(failedCount, 'change')} couldn’t be sent` : pendingStatus
      }
      subtitleColor={failedCount > 0 ? 'danger' : undefined}
      onPress={onPress}
    />
  );
}

function SignOutRow() {
  const { signOut } = useAuth();
  const { operations, isOnline } = useSync();
  const confirm = useConfirm();

  function confirmSignOut() {
    if (operations.length > 0) {
      return confirm({
        title: `Sign out with ${formatCount(operations.length, 'unsent change')}?`,
        message:
          'Your work stays on this device, but your supervisor won’t see it until you sign in here again.',
        confirmLabel: 'Sign out anyway',
        isDestructive: true,
      });
    }
    return (
      isOnline ||
      confirm({
        title: 'Sign out while offline?',
        message: 'You’ll need a connection to sign in again.',
        confirmLabel: 'Sign out anyway',
      })
    );
  }

  async function requestSignOut() {
    if (await confirmSignOut()) {
      await signOut().catch(() => showToast({ tone: 'danger', message: 'Couldn’t sign out.' }));
    }
  }

  return (
    <ListRow
      icon="log-out"
      title="Sign out"
      titleColor="danger"
      hasChevron={false}
      onPress={requestSignOut}
    />
  );
}

function IdentityCard() {
  const { user } = useAuth();
  const { label, icon } = ROLES[user.role];
  return (
    <Card>
      <Inline shouldWrap gap="lg">
        <Avatar name={user.name} size={64} />
        <View style={styles.identity}>
          <Text variant="title">{user.name}</Text>
          <Text variant="secondary" maxFontSizeMultiplier={1.5}>
            {user.email}
          </Text>
          <StatusChip label={label} icon={icon} style={styles.role} />
        </View>
      </Inline>
    </Card>
  );
}

export function ProfileScreen({ navigation }) {
  return (
    <DetailPage title="Profile" width="wide">
      <Columns>
        <Stack>
          <IdentityCard />
          <SharingCard />
        </Stack>
        <Stack>
          <GroupedList>
            <SyncRow onPress={() => navigation.navigate(ROUTES.Sync)} />
            <ListRow
              icon="lock"
              title="Change password"
              onPress={() => navigation.navigate(ROUTES.ChangePassword)}
            />
          </GroupedList>
          <GroupedList>
            <ListRow
              icon="eye"
              title="Who can see what"
              onPress={() => navigation.navigate(ROUTES.Privacy)}
            />
            <DeletionRequestRow />
          </GroupedList>
          <GroupedList>
            <SignOutRow />
          </GroupedList>
        </Stack>
      </Columns>
    </DetailPage>
  );
}

const styles = StyleSheet.create({
  identity: { flexShrink: 1 },
  role: { alignSelf: 'flex-start', marginTop: 6 },
});
