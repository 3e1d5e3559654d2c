import { useState } from 'react';
import { View } from 'react-native';

import { Inline } from './Stack.js';
import { Text } from './Text.js';
import { useFontScale } from './useIsWide.js';
import { createStyles, useTheme } from '../../theme/index.js';
import { formatNumber } from '../../utils/format.js';

const MIN_LABEL_WIDTH = 48;
const MIN_TOTAL_WIDTH = 22;
const DIGIT_WIDTH = 8;
const MAX_TEXT_SCALE = 1.2;

function useSeriesColors(series) {
  const { colors, tones } = useTheme();
  return series.map(({ tone }) => (tone === 'neutral' ? colors.track : tones[tone].dot));
}

export function ChartLegend({ series }) {
  const styles = useStyles();
  const seriesColors = useSeriesColors(series);
  return (
    <Inline gap="md" shouldWrap>
      {series.map(({ label }, index) => (
        <Inline key={label} gap="xs">
          <View style={[styles.swatch, { backgroundColor: seriesColors[index] }]} />
          <Text variant="caption">{label}</Text>
        </Inline>
      ))}
    </Inline>
  );
}

/**
 * Stacked bars. Labels thin out as the bars narrow.
 * @param {object} props
 * @param {{label: string, tone: string}[]} props.series From the bottom of the stack up.
 * @param {{label: string, values: number[]}[]} props.bars One value per series.
 */
export function BarChart({ series, bars, height = 144 }) {
  const styles = useStyles();
  const seriesColors = useSeriesColors(series);
  const [chartWidth, setChartWidth] = useState(0);
  const totals = bars.map(({ values }) => values.reduce((sum, value) => sum + value, 0));
  const scale = height / Math.max(...totals, 1);
  const textScale = Math.min(useFontScale(), MAX_TEXT_SCALE);
  const labelWidth = MIN_LABEL_WIDTH * textScale;
  const slotWidth = chartWidth > 0 ? chartWidth / bars.length : labelWidth;
  const labelInterval = Math.ceil(labelWidth / slotWidth);
  const totalWidth = formatNumber(Math.max(...totals, 0)).length * DIGIT_WIDTH;
  const hasTotals = slotWidth >= Math.max(totalWidth, MIN_TOTAL_WIDTH) * textScale;
  const describeBar = ({ label, values }) =>
    `${label}: ${values.map((value, index) => `${formatNumber(value)} ${series[index].label}`).join(', ')}`;

  return (
    <View style={styles.chart} onLayout={(event) => setChartWidth(event.nativeEvent.layout.width)}>
      {bars.map((bar, barIndex) => (
        <View
          key={barIndex}
          accessible
          role="img"
          aria-label={describeBar(bar)}
          style={styles.slot}
        >
          <View style={[styles.plot, { minHeight: height + 20 * textScale }]}>
            {hasTotals && totals[barIndex] > 0 && (
              <Text variant="caption" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
                {formatNumber(totals[barIndex])}
              </Text>
            )}
            <View style={styles.bar}>
              {bar.values.map((value, index) => (
                <View
                  key={series[index].label}
                  style={{ height: value * scale, backgroundColor: seriesColors[index] }}
                />
              ))}
            </View>
          </View>
          {barIndex % labelInterval === 0 && (
            <Text
              variant="caption"
              align="center"
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
              style={{ width: labelWidth }}
            >
              {bar.label}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  chart: { flexDirection: 'row' },
  slot: { flex: 1, alignItems: 'center', gap: 6 },
  plot: { width: '100%', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
  bar: {
    flexDirection: 'column-reverse',
    overflow: 'hidden',
    width: '70%',
    maxWidth: 56,
    minHeight: 2,
    borderRadius: spacing.xs,
    backgroundColor: colors.track,
  },
  swatch: { width: 8, height: 8, borderRadius: 2 },
}));
