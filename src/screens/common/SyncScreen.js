import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { SyncFailure } from './SyncFailure.js';
import {
  Banner,
  Button,
  DetailPage,
  EmptyState,
  GroupedListCell,
  ListRow,
  showToast,
  StatusChip,
  useConfirm,
  useIsWide,
} from '../../components/ui/index.js';
import { useSync } from '../../context/SyncContext.js';
import { useOperationSummaries } from '../../hooks/operations.js';
import { formatCount, formatDateTime, joinDetails } from '../../utils/format.js';

function OperationRow({ summary, onDiscard }) {
  const { title, subject, createdAt, failure, isBlocked, photoCount, uploadedPhotoCount } = summary;
  const photoProgress =
    photoCount > 0 && `${uploadedPhotoCount} of ${formatCount(photoCount, 'photo')} uploaded`;
  const waitingLabel = isBlocked ? 'On hold' : 'Waiting';
  return (
    <ListRow
      title={subject}
      subtitle={joinDetails(title, formatDateTime(createdAt), photoProgress)}
      trailing={
        !failure && <StatusChip label={waitingLabel} tone={isBlocked ? 'warning' : 'neutral'} />
      }
    >
      {failure && <SyncFailure summary={summary} onDiscard={onDiscard} />}
    </ListRow>
  );
}

export function SyncScreen({ navigation }) {
  const { isOnline, discard, sendNow } = useSync();
  const summaries = useOperationSummaries();
  const confirm = useConfirm();
  const isWide = useIsWide();
  const [isSending, setIsSending] = useState(false);
  const canSend = summaries.some(({ failure, isBlocked }) => !failure && !isBlocked);

  async function sendChanges() {
    setIsSending(true);
    const hasPostponed = await sendNow();
    setIsSending(false);
    if (hasPostponed) {
      showToast({ tone: 'warning', message: 'Couldn’t send yet. Daymark will keep trying.' });
    }
  }

  async function confirmDiscard({ id, recordId, title, subject }) {
    const laterCount = summaries.filter(
      (summary) => summary.recordId === recordId && summary.isBlocked,
    ).length;
    const laterChanges = laterCount > 0 ? ` and ${formatCount(laterCount, 'later change')}` : '';
    const isConfirmed = await confirm({
      title: `Discard “${subject}”?`,
      message: `This change (${title})${laterChanges} will be deleted from this device and never sent.`,
      confirmLabel: 'Discard for good',
      isDestructive: true,
    });
    if (isConfirmed) {
      await discard(id).catch(() => showToast({ tone: 'danger', message: 'Couldn’t discard it.' }));
    }
  }

  if (summaries.length === 0) {
    return (
      <DetailPage title="Sync">
        <EmptyState
          icon="check"
          tone="success"
          title="Everything is sent"
          message="Work you do without a connection waits here and sends by itself."
          actionLabel="Done"
          actionVariant="secondary"
          onAction={navigation.goBack}
        />
      </DetailPage>
    );
  }
  const sendButton = canSend && (
    <Button label="Send now" shouldGrowOnPhone isLoading={isSending} onPress={sendChanges} />
  );
  return (
    <DetailPage
      title="Sync"
      isScrollable={false}
      width="wide"
      actions={isWide && sendButton}
      footer={!isWide && sendButton}
    >
      <Banner
        tone={isOnline ? 'info' : 'warning'}
        icon={isOnline ? 'smartphone' : 'wifi-off'}
        title={isOnline ? undefined : 'Offline.'}
        message="These changes stay on this device until they are sent."
      />
      <FlatList
        data={summaries}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <GroupedListCell index={index} rowCount={summaries.length}>
            <OperationRow summary={item} onDiscard={() => confirmDiscard(item)} />
          </GroupedListCell>
        )}
      />
    </DetailPage>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: 24 },
});
