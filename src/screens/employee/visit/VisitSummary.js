import { addMinutes } from 'date-fns';
import { StyleSheet, View } from 'react-native';

import { Inline, Stack, Text } from '../../../components/ui/index.js';
import { VisitStatusChip } from '../../../components/visits/VisitStatusChip.js';
import { formatDateTime, formatTime, joinDetails } from '../../../utils/format.js';

export function VisitSummary({ visit }) {
  const end = addMinutes(visit.scheduledStart, visit.durationMinutes);
  const schedule = `${formatDateTime(visit.scheduledStart)}–${formatTime(end)}`;

  return (
    <Stack gap="xs" style={styles.summary}>
      <Inline shouldWrap style={styles.heading}>
        <Text variant="title" headingLevel={2} style={styles.name}>
          {visit.site.name}
        </Text>
        <View>
          <VisitStatusChip hasFlags visit={visit} />
        </View>
      </Inline>
      <Text variant="secondary">{joinDetails(visit.site.address, schedule)}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: 4 },
  heading: { justifyContent: 'space-between' },
  name: { flexShrink: 1 },
});
