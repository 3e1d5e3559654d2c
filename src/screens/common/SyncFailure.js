import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button, Inline, showErrorToast, Stack, Text } from '../../components/ui/index.js';
import { ROUTES } from '../../config/routes.js';
import { useAuth } from '../../context/AuthContext.js';
import { useSync } from '../../context/SyncContext.js';
import { useReopenChecklist } from '../../hooks/visits/checklistDraft.js';

// The server keeps a visit's first result, so a retry cannot succeed.
const DUPLICATE_RESULT_CODES = ['already_submitted', 'already_reported', 'visit_completed'];

/** Returns the explanation of a rejection, and the action that can resolve it, if there is one. */
function useResolution({ id, type, recordId, failure }) {
  const navigation = useNavigation();
  const { isAdmin } = useAuth();
  const { retry } = useSync();
  const reopenChecklist = useReopenChecklist();

  function editChecklist() {
    reopenChecklist(id).then(
      () => navigation.navigate(ROUTES.Checklist, { visitId: recordId }),
      showErrorToast,
    );
  }

  if (DUPLICATE_RESULT_CODES.includes(failure.code)) {
    return {
      message:
        'You already finished this visit on another device, and that result is kept. You can discard this copy.',
    };
  }
  if (failure.code === 'photos_missing' && type === 'reportIncompleteVisit') {
    const onPress = () => retry(id, { photoKey: null });
    return {
      message: failure.message,
      action: { label: 'Send without it', icon: 'send', onPress },
    };
  }
  // An employee who has since become an admin has no checklist screen.
  if (failure.code === 'photos_missing' && !isAdmin) {
    return {
      message: `${failure.message} Your other answers are kept: retake it and submit again.`,
      action: { label: 'Edit checklist', icon: 'edit-2', onPress: editChecklist },
    };
  }
  const action = { label: 'Retry', icon: 'refresh-cw', onPress: () => retry(id) };
  return { message: failure.message, action };
}

export function SyncFailure({ summary, onDiscard }) {
  const { message, action } = useResolution(summary);
  return (
    <Stack gap="sm" style={styles.failure}>
      <Text variant="secondary" color="danger">
        Not sent. {message}
      </Text>
      <Inline shouldWrap>
        {action && (
          <Button
            {...action}
            aria-label={`${action.label} ${summary.subject}`}
            variant="secondary"
            size="small"
          />
        )}
        <Button
          label="Discard"
          aria-label={`Discard ${summary.subject}`}
          variant="dangerOutline"
          size="small"
          onPress={onDiscard}
        />
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  failure: { paddingVertical: 4 },
});
