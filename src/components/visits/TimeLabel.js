import { StyleSheet, View } from 'react-native';

import { formatShortDate, formatTime } from '../../utils/format.js';
import { Text } from '../ui/index.js';

// A wider column would leave the row's title too little room.
const MAX_FONT_SCALE = 1.4;

/** The leading column of an agenda row. */
export function TimeLabel({ time, hasDate = false }) {
  const [clockTime, dayPeriod] = formatTime(time).split(' ');

  return (
    <View style={styles.column}>
      {hasDate && (
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} variant="caption">
          {formatShortDate(time)}
        </Text>
      )}
      <Text maxFontSizeMultiplier={MAX_FONT_SCALE} variant="bodyStrong" isTabular>
        {clockTime}
      </Text>
      {dayPeriod && (
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} variant="caption">
          {dayPeriod}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { minWidth: 44 },
});
