import { isSameDay } from 'date-fns';
import { View } from 'react-native';

import { Section, Stack, StatusDot, Text } from '../../../components/ui/index.js';
import { describeEvent, describeReceipt } from '../../../domain/visitHistory.js';
import { createStyles } from '../../../theme/index.js';
import { formatRelativeDay, formatTime, joinDetails } from '../../../utils/format.js';

function HistoryRow({ event, hasDayLabel }) {
  const styles = useStyles();
  return (
    <Stack role="listitem" gap="xs">
      {hasDayLabel && (
        <Text variant="caption" weight="medium">
          {formatRelativeDay(event.occurredAt)}
        </Text>
      )}
      <View style={styles.row}>
        <View style={styles.time}>
          <Text isTabular variant="secondary">
            {formatTime(event.occurredAt)}
          </Text>
          <StatusDot tone="neutral" />
        </View>
        <View style={styles.texts}>
          <Text>{describeEvent(event)}</Text>
          <Text variant="secondary">{joinDetails(event.userName, describeReceipt(event))}</Text>
        </View>
      </View>
    </Stack>
  );
}

export function VisitHistory({ history }) {
  const styles = useStyles();
  return (
    <Section title="History">
      <Stack role="list" gap="sm" style={styles.list}>
        {history.map((event, index) => (
          <HistoryRow
            key={index}
            event={event}
            hasDayLabel={index === 0 || !isSameDay(event.occurredAt, history[index - 1].occurredAt)}
          />
        ))}
      </Stack>
    </Section>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { paddingHorizontal: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  time: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: 2 },
  texts: { flex: 1 },
}));
