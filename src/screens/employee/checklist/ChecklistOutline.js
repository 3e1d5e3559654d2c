import { memo } from 'react';

import {
  Card,
  GroupedList,
  Icon,
  ListRow,
  Section,
  Stack,
  Text,
} from '../../../components/ui/index.js';
import {
  isAnswered,
  isUnexpectedValue,
  parseAnswerValue,
  validateAnswer,
} from '../../../domain/checklistAnswers.js';
import { formatTime, joinDetails } from '../../../utils/format.js';

function describeItemStatus(item, answer, shouldShowError) {
  if (validateAnswer(item, answer) && shouldShowError) {
    return { icon: 'alert-circle', color: 'danger', label: 'Needs your attention' };
  }
  if (!isAnswered(answer) || validateAnswer(item, answer)) {
    return { icon: 'circle', color: 'caption', label: 'Not answered' };
  }
  if (isUnexpectedValue(item, parseAnswerValue(item, answer))) {
    return { icon: 'flag', color: 'warning', label: 'Flagged' };
  }
  return { icon: 'check-circle', color: 'success', label: 'Answered' };
}

const OutlineRow = memo(function OutlineRow({ item, answer, shouldShowError, onPress }) {
  const { icon, color, label } = describeItemStatus(item, answer, shouldShowError);
  return (
    <ListRow
      aria-label={`Go to ${item.label}: ${label}`}
      title={item.label}
      leading={<Icon name={icon} size={18} color={color} />}
      hasChevron={false}
      onPress={() => onPress({ itemId: item.id })}
    />
  );
});

/** The visit and the status of each item, beside a wide checklist. `onItemPress` gets `{itemId}`. */
export function ChecklistOutline({ visit, items, answers, shouldShowErrors, onItemPress }) {
  const { site, notes, startedAt } = visit;
  return (
    <Stack>
      <Card>
        <Stack gap="xs">
          <Text weight="semibold">{site.name}</Text>
          <Text variant="secondary">
            {joinDetails(site.address, startedAt && `Started ${formatTime(startedAt)}`)}
          </Text>
          {Boolean(notes) && <Text>{notes}</Text>}
        </Stack>
      </Card>
      <Section title="Items">
        <GroupedList>
          {items.map((item) => (
            <OutlineRow
              key={item.id}
              item={item}
              answer={answers[item.id]}
              shouldShowError={shouldShowErrors}
              onPress={onItemPress}
            />
          ))}
        </GroupedList>
      </Section>
    </Stack>
  );
}
