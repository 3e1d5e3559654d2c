import { useNavigation } from '@react-navigation/native';

import {
  Button,
  GroupedList,
  IconBadge,
  IconButton,
  ListRow,
  showErrorToast,
  Text,
} from '../../../components/ui/index.js';
import { ROUTES } from '../../../config/routes.js';
import { getLogMinutes } from '../../../domain/officeLogs.js';
import { useOfficeLogDraft } from '../../../hooks/officeLogs.js';
import { formatDuration, joinDetails } from '../../../utils/format.js';

/** `variant` is a `Button` variant, or `icon` where a label would not fit. */
export function StartOfficeWorkButton({ variant }) {
  const navigation = useNavigation();
  const { draft, saveDraft } = useOfficeLogDraft();

  function startWork() {
    saveDraft({ ...draft, start: new Date().toISOString() }).catch(showErrorToast);
    navigation.navigate(ROUTES.OfficeLog);
  }

  if (draft?.start) {
    return null;
  }
  const props = { label: 'Start office work', icon: 'briefcase', onPress: startWork };
  return variant === 'icon' ? (
    <IconButton {...props} variant="outlined" />
  ) : (
    <Button {...props} variant={variant} />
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
        subtitle={joinDetails(
          draft.title?.trim(),
          minutes > 0 ? formatDuration(minutes) : 'Just started',
        )}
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
