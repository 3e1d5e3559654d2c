import {
  Button,
  GroupedList,
  ListRow,
  Section,
  showErrorToast,
  showToast,
  useConfirm,
} from '../../../components/ui/index.js';
import { useSignOutDevice } from '../../../hooks/userManagement.js';
import { formatAge, joinDetails } from '../../../utils/format.js';

const SYSTEM_NAMES = { ios: 'iOS', android: 'Android' };

function describeSession({ platform, osVersion, appVersion, lastUsedAt }) {
  // A browser reports the system's name as its `osVersion`.
  const system = [SYSTEM_NAMES[platform], osVersion].filter(Boolean).join(' ');
  return joinDetails(system, appVersion && `App ${appVersion}`, `Used ${formatAge(lastUsedAt)}`);
}

function DeviceRow({ account, session }) {
  const confirm = useConfirm();
  const signOutDevice = useSignOutDevice(account.id);
  const deviceName = session.deviceName || 'Unknown device';

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: `Sign out ${deviceName}?`,
      message: `${account.name} will need their password to use it again. Unsent work stays on the device until then.`,
      confirmLabel: 'Sign out device',
      isDestructive: true,
    });
    if (isConfirmed) {
      await signOutDevice
        .mutateAsync(session.id)
        .then(() => showToast({ message: `${deviceName} signed out` }), showErrorToast);
    }
  }

  return (
    <ListRow
      icon={session.platform in SYSTEM_NAMES ? 'smartphone' : 'monitor'}
      title={deviceName}
      subtitle={describeSession(session)}
      action={
        <Button
          label="Sign out"
          aria-label={`Sign out ${deviceName}`}
          variant="plain"
          size="small"
          isLoading={signOutDevice.isPending}
          onPress={confirmSignOut}
        />
      }
    />
  );
}

export function PersonDevices({ account }) {
  return (
    <Section title="Signed-in devices">
      <GroupedList>
        {account.sessions.length === 0 && (
          <ListRow title="Not signed in anywhere" titleColor="textSecondary" />
        )}
        {account.sessions.map((session) => (
          <DeviceRow key={session.id} account={account} session={session} />
        ))}
      </GroupedList>
    </Section>
  );
}
