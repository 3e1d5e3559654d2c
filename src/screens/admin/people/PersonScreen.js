import { useState } from 'react';

import { AccountStatus } from './AccountStatus.js';
import { EditPersonSheet } from './EditPersonSheet.js';
import { PersonAgenda } from './PersonAgenda.js';
import { PersonDevices } from './PersonDevices.js';
import { RemovalSheet } from './RemovalSheet.js';
import { BulkFailuresSheet } from '../../../components/planning/BulkFailuresSheet.js';
import { OfflineBanner } from '../../../components/sync/OfflineBanner.js';
import {
  ActionMenu,
  Button,
  DetailPage,
  EmptyState,
  QueryView,
  showErrorToast,
  showToast,
} from '../../../components/ui/index.js';
import { ROUTES } from '../../../config/routes.js';
import { useAccount, useAccountChange } from '../../../hooks/userManagement.js';
import { RecordSkeleton } from '../Skeletons.js';

const REMOVAL_ACTIONS = [
  { kind: 'revocation', label: 'Revoke invitation', icon: 'x-circle', states: ['invited'] },
  { kind: 'deactivation', label: 'Deactivate', icon: 'user-x', states: ['active'] },
  { kind: 'deletion', label: 'Delete account', icon: 'trash-2', states: ['active', 'deactivated'] },
];

function FooterButtons({ account, onEdit, onPlanVisit }) {
  const reactivation = useAccountChange(account, 'reactivation');

  function reactivateAccount() {
    const message = `${account.name} can sign in again`;
    reactivation.mutate({}, { onSuccess: () => showToast({ message }), onError: showErrorToast });
  }

  return (
    <>
      <Button label="Name and role" variant="secondary" shouldGrowOnPhone onPress={onEdit} />
      {!account.active && (
        <Button
          label="Reactivate"
          shouldGrowOnPhone
          isLoading={reactivation.isPending}
          onPress={reactivateAccount}
        />
      )}
      {account.active && account.role === 'employee' && (
        <Button label="Plan a visit" shouldGrowOnPhone onPress={onPlanVisit} />
      )}
    </>
  );
}

export function PersonScreen({ navigation, route }) {
  const { userId } = route.params;
  const query = useAccount(userId);
  const [isEditing, setIsEditing] = useState(false);
  const [removalKind, setRemovalKind] = useState(null);
  const [partialResult, setPartialResult] = useState(null);
  const account = query.data?.state === 'deleted' ? undefined : query.data;

  function finishRemoval(result) {
    setRemovalKind(null);
    if (result.failures.length > 0) {
      setPartialResult(result);
      return;
    }
    showToast({ message: result.summary });
    if (result.isDeleted) {
      navigation.goBack();
    }
  }

  const menuActions = REMOVAL_ACTIONS.filter(({ states }) => states.includes(account?.state)).map(
    ({ kind, label, icon }) => ({
      label,
      icon,
      isDestructive: true,
      onPress: () => setRemovalKind(kind),
    }),
  );

  return (
    <DetailPage
      title={query.data?.name ?? 'Person'}
      subtitle={account?.email}
      actions={account && <ActionMenu actions={menuActions} />}
      onRefresh={query.refetch}
      footer={
        account && (
          <FooterButtons
            account={account}
            onEdit={() => setIsEditing(true)}
            onPlanVisit={() => navigation.navigate(ROUTES.VisitForm, { assigneeId: userId })}
          />
        )
      }
    >
      <OfflineBanner />
      <QueryView query={query} skeleton={<RecordSkeleton headerHeight={88} />}>
        {() =>
          account ? (
            <>
              <AccountStatus account={account} onDelete={() => setRemovalKind('deletion')} />
              <PersonAgenda userId={userId} />
              {account.state === 'active' && <PersonDevices account={account} />}
            </>
          ) : (
            <EmptyState
              icon="user-x"
              tone="neutral"
              title="This account was deleted"
              message="Its visits and checklists stay under “Deleted user”."
              actionLabel="View visits"
              actionVariant="secondary"
              onAction={() =>
                navigation.navigate(ROUTES.AdminVisits, { assigneeId: userId, from: 'any' })
              }
            />
          )
        }
      </QueryView>
      {account && isEditing && (
        <EditPersonSheet account={account} onClose={() => setIsEditing(false)} />
      )}
      {account && removalKind && (
        <RemovalSheet
          account={account}
          kind={removalKind}
          onDone={finishRemoval}
          onClose={() => setRemovalKind(null)}
        />
      )}
      {partialResult && (
        <BulkFailuresSheet
          failures={partialResult.failures}
          summary={partialResult.summary}
          onClose={() => setPartialResult(null)}
        />
      )}
    </DetailPage>
  );
}
