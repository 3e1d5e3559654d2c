import { StyleSheet, View } from 'react-native';

import { formatShortDate, formatTime } from '../../utils/format.js';
import { Text } from '../ui/index.js';

/** The leading column of an agenda row. */
export function TimeLabel({ time, hasDate = false }) {
  const [clockTime, dayPeriod] = formatTime(time).split(' ');

  return (
    <View style={styles.column}>
      {hasDate && <Text variant="caption">{formatShortDate(time)}</Text>}
      <Text variant="bodyStrong" isTabular>
        {clockTime}
      </Text>
      {dayPeriod && <Text variant="caption">{dayPeriod}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { minWidth: 44 },
});
