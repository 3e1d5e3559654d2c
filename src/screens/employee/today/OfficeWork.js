import { useNavigation } from '@react-navigation/native';

import {
  Button,
  GroupedList,
  IconBadge,
  ListRow,
  showErrorToast,
  Text,
} from '../../../components/ui/index.js';
import { ROUTES } from '../../../config/routes.js';
import { getLogMinutes } from '../../../domain/officeLogs.js';
import { useOfficeLogDraft } from '../../../hooks/officeLogs.js';
import { formatDuration, joinDetails } from '../../../utils/format.js';

export function StartOfficeWorkButton({ variant }) {
  const navigation = useNavigation();
  const { draft, saveDraft } = useOfficeLogDraft();

  function startWork() {
    saveDraft({ ...draft, start: new Date().toISOString() }).catch(showErrorToast);
    navigation.navigate(ROUTES.OfficeLog);
  }

  return draft?.start ? null : (
    <Button label="Start office work" icon="briefcase" variant={variant} onPress={startWork} />
  );
}

export function RunningOfficeWork({ now }) {
  const navigation = useNavigation();
  const { draft } = useOfficeLogDraft();
  if (!draft?.start) {
    return null;
  }
  const minutes = getLogMinutes({ start: draft.start, end: now });
  return (
    <GroupedList>
      <ListRow
        title="Office work is running"
        subtitle={joinDetails(draft.title?.trim(), formatDuration(minutes))}
        leading={<IconBadge icon="briefcase" tone="accent" />}
        trailing={
          <Text variant="label" weight="semibold" color="accent">
            Finish
          </Text>
        }
        onPress={() => navigation.navigate(ROUTES.OfficeLog)}
      />
    </GroupedList>
  );
}
