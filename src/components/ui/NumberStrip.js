import { View } from 'react-native';

import { Card } from './Card.js';
import { Inline } from './Stack.js';
import { StatusDot } from './StatusDot.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { useFontScale } from './useIsWide.js';
import { createStyles } from '../../theme/index.js';
import { UNKNOWN_VALUE } from '../../utils/format.js';

const MIN_CELL_WIDTH = 68;

function CompactNumber({ label, value }) {
  return (
    <>
      <Text variant="title" align="center">
        {value ?? UNKNOWN_VALUE}
      </Text>
      <Text variant="caption" align="center" maxFontSizeMultiplier={1.75}>
        {label}
      </Text>
    </>
  );
}

function LargeNumber({ label, value, detail, tone }) {
  return (
    <>
      <Inline>
        {tone && <StatusDot tone={tone} />}
        <Text variant="label">{label}</Text>
      </Inline>
      <Text variant="display">{value ?? UNKNOWN_VALUE}</Text>
      {Boolean(detail) && <Text variant="caption">{detail}</Text>}
    </>
  );
}

/**
 * @param {object} props
 * @param {{label: string, value?: string|number, detail?: string, tone?: string, onPress?: Function}[]} props.items
 * @param {'compact'|'large'} [props.variant] `large` also shows each item's `tone` and `detail`.
 * @param {boolean} [props.hasCard]
 */
export function NumberStrip({ items, variant = 'compact', hasCard = true, style }) {
  const styles = useStyles();
  const fontScale = useFontScale();
  // Enlarged text makes the cells wrap, and a divider would then start a line.
  const hasDividers = fontScale < 1.3;
  const Container = hasCard ? Card : View;
  const Content = variant === 'large' ? LargeNumber : CompactNumber;
  return (
    <Container style={[styles.strip, style]}>
      {items.map(({ onPress, ...item }, index) => {
        const Cell = onPress ? Touchable : View;
        return (
          <Cell
            key={item.label}
            accessible
            style={[
              styles.cell,
              styles[variant],
              { flexBasis: MIN_CELL_WIDTH * fontScale },
              hasDividers && index > 0 && styles.divided,
            ]}
            {...(onPress && { onPress, activeStyle: styles.active })}
          >
            <Content {...item} />
          </Cell>
        );
      })}
    </Container>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    paddingHorizontal: 0,
    paddingVertical: 14,
  },
  cell: { flexGrow: 1 },
  compact: { paddingHorizontal: 2 },
  large: { gap: spacing.xs, paddingHorizontal: 18, paddingVertical: spacing.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.divider },
  active: { opacity: 0.75 },
}));
