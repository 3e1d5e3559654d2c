import {
  ListRow,
  showErrorToast,
  showToast,
  Spinner,
  useConfirm,
} from '../../components/ui/index.js';
import { useAuth } from '../../context/AuthContext.js';
import { useDeletionRequest } from '../../hooks/account.js';
import { formatDate } from '../../utils/format.js';

const REQUEST_CONFIRMATION = {
  title: 'Request deletion of your data?',
  message:
    'An admin will be asked to delete your account, with your name, e-mail, positions, tasks and office logs. Your visits and checklists stay under “Deleted user”. Until then you can keep working, or withdraw the request.',
  confirmLabel: 'Send request',
  isDestructive: true,
};
const WITHDRAWAL_CONFIRMATION = {
  title: 'Withdraw your request?',
  message: 'Your account and your data stay as they are.',
  confirmLabel: 'Withdraw',
};

export function DeletionRequestRow() {
  const { deletionRequestedAt } = useAuth().user;
  const confirm = useConfirm();
  const { mutate, isPending } = useDeletionRequest();
  const isRequested = Boolean(deletionRequestedAt);

  async function toggleRequest() {
    if (await confirm(isRequested ? WITHDRAWAL_CONFIRMATION : REQUEST_CONFIRMATION)) {
      const message = isRequested ? 'Request withdrawn' : 'Request sent to your admins';
      mutate(!isRequested, { onSuccess: () => showToast({ message }), onError: showErrorToast });
    }
  }

  return (
    <ListRow
      icon={isRequested ? 'clock' : 'trash-2'}
      title={isRequested ? 'Withdraw deletion request' : 'Request deletion of my data'}
      subtitle={isRequested && `Requested on ${formatDate(deletionRequestedAt)}`}
      trailing={isPending && <Spinner label="Sending" />}
      onPress={toggleRequest}
    />
  );
}
