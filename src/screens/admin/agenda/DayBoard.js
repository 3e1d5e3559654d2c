import { useEffect, useMemo, useRef, useState } from 'react';
import { Animated, FlatList, Platform, useWindowDimensions, View } from 'react-native';

import { createRows, createTimeScale, HEADER_HEIGHT, NAME_COLUMN_WIDTH } from './boardLayout.js';
import { BoardRow, NowLine, PinnedCell } from './BoardRow.js';
import { useVisitDrag } from './useVisitDrag.js';
import { Card, createPagingProps, Text, useHasSidebar } from '../../../components/ui/index.js';
import { getTimeAxis } from '../../../domain/agenda.js';
import { listPlanWarnings } from '../../../domain/planning.js';
import { useOrganization } from '../../../hooks/organization.js';
import { createStyles, useTheme } from '../../../theme/index.js';
import { formatCount, formatHour } from '../../../utils/format.js';

function BoardHeader({ scale, scrollX, now, personCount }) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <PinnedCell scrollX={scrollX} style={styles.countCell}>
        <Text variant="label" maxFontSizeMultiplier={1.5}>
          {formatCount(personCount, 'person', 'people')}
        </Text>
      </PinnedCell>
      <View aria-hidden style={styles.hours}>
        {scale.hours.map((hour) => (
          <Text
            key={hour}
            variant="caption"
            maxFontSizeMultiplier={1.5}
            style={[styles.hour, { width: scale.hourWidth }]}
          >
            {formatHour(hour)}
          </Text>
        ))}
        <NowLine scale={scale} now={now} style={styles.nowDot} />
      </View>
    </View>
  );
}

function getDropPreview({ entry, target, start }, workingPeriods) {
  const visit = { ...entry.visit, scheduledStart: start };
  const warnings = listPlanWarnings([visit], { assigneeVisits: target.visits, workingPeriods });
  const end = start + entry.end - entry.start;
  return { title: visit.siteName, start, end, hasWarning: warnings.length > 0 };
}

/** One row per person on a time axis. Only the rows near the viewport are rendered. */
export function DayBoard({
  day,
  people,
  personCount,
  query,
  now,
  selectedIds,
  openedId,
  handlers,
}) {
  const styles = useStyles();
  const { sizes, spacing } = useTheme();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const workingPeriods = useOrganization().data?.workingPeriods;
  // Estimated first, so that the rows need not wait for a layout pass.
  const sidebarWidth = useHasSidebar() ? sizes.sidebar : 0;
  const [boardWidth, setBoardWidth] = useState(windowWidth - sidebarWidth - 2 * spacing.xxl - 2);
  const [scrollX] = useState(() => new Animated.Value(0));
  const scrollRef = useRef(null);
  const listRef = useRef(null);
  const viewportRef = useRef({ x: 0, y: 0, height: 0 });

  const { start, end } = useMemo(() => {
    const entries = people.flatMap((person) => person.entries);
    return getTimeAxis(day, entries, workingPeriods);
  }, [day, people, workingPeriods]);
  const scale = useMemo(
    () => createTimeScale({ start, end }, boardWidth, fontScale),
    [start, end, boardWidth, fontScale],
  );
  const rows = useMemo(() => createRows(people, scale.blockHeight), [people, scale.blockHeight]);
  const { drag, panHandlers, onBlockTouch } = useVisitDrag({
    ...{ rows, scale, listRef, viewportRef },
    onDrop: handlers.dropVisit,
  });

  // When the axis is wider than the board, open it near the current time.
  useEffect(() => {
    const hourIndex = Math.floor(scale.toX(Date.now()) / scale.hourWidth);
    const x = Date.now() < scale.axis.end ? (hourIndex - 2) * scale.hourWidth : 0;
    scrollRef.current.scrollTo({ x: Math.max(x, 0), animated: false });
  }, [scale]);

  const trackScrollX = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: Platform.OS !== 'web',
        listener: (event) => (viewportRef.current.x = event.nativeEvent.contentOffset.x),
      }),
    [scrollX],
  );

  const renderRow = ({ item: row }) => (
    <BoardRow
      {...{ row, scale, scrollX, now, selectedIds, openedId, handlers, onBlockTouch }}
      draggedId={drag?.source.id === row.id ? drag.entry.id : undefined}
      dropPreview={drag?.target.id === row.id ? getDropPreview(drag, workingPeriods) : undefined}
    />
  );

  return (
    <Card isPadded={false} style={styles.board} {...panHandlers}>
      <Animated.ScrollView
        ref={scrollRef}
        horizontal
        bounces={false}
        scrollEventThrottle={1}
        onScroll={trackScrollX}
        onLayout={(event) => setBoardWidth(Math.floor(event.nativeEvent.layout.width))}
      >
        <View style={{ width: NAME_COLUMN_WIDTH + scale.trackWidth }}>
          {scale.hours.slice(1).map((hour) => (
            <View
              key={hour}
              style={[styles.gridLine, { left: NAME_COLUMN_WIDTH + scale.toX(hour) }]}
            />
          ))}
          <BoardHeader {...{ scale, scrollX, now, personCount }} />
          <FlatList
            ref={listRef}
            data={rows}
            renderItem={renderRow}
            getItemLayout={(_, index) => ({
              index,
              offset: rows[index].offset,
              length: rows[index].height,
            })}
            initialNumToRender={12}
            maxToRenderPerBatch={2}
            updateCellsBatchingPeriod={16}
            windowSize={3}
            scrollEventThrottle={16}
            onScroll={(event) => (viewportRef.current.y = event.nativeEvent.contentOffset.y)}
            onLayout={(event) => (viewportRef.current.height = event.nativeEvent.layout.height)}
            {...createPagingProps(query)}
          />
        </View>
      </Animated.ScrollView>
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  board: { flexShrink: 1, marginBottom: spacing.xl },
  gridLine: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.divider },
  header: {
    zIndex: 1,
    flexDirection: 'row',
    height: HEADER_HEIGHT,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.subtle,
  },
  countCell: { paddingLeft: 14, backgroundColor: colors.subtle },
  hours: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  hour: { paddingLeft: 6 },
  nowDot: { top: HEADER_HEIGHT - 8, width: 8, height: 8, marginLeft: -3, borderRadius: 4 },
}));
