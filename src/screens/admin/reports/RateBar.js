import { StyleSheet, View } from 'react-native';

import { Inline, ProgressBar, Text, useIsWide } from '../../../components/ui/index.js';
import { formatRate } from '../../../domain/reports.js';

const BAR_MIN_WINDOW_WIDTH = 1200;

/** One of RATES for `row`, as a percentage with a bar where there is room. */
export function RateBar({ rate, row }) {
  const hasBar = useIsWide(BAR_MIN_WINDOW_WIDTH);
  const value = row[rate.key];
  return (
    <Inline>
      {hasBar && value !== null && (
        <View aria-hidden style={styles.bar}>
          <ProgressBar label={rate.label} value={value} tone={rate.tone} />
        </View>
      )}
      <Text variant="bodyStrong" align="right" isTabular style={styles.value}>
        {formatRate(value)}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({ bar: { width: 72 }, value: { minWidth: 44 } });
