import { memo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { DropPreview, OfficeLogBlock, VisitBlock } from './BoardBlock.js';
import { getBlockFrame, NAME_COLUMN_WIDTH } from './boardLayout.js';
import { PersonSummary } from './PersonSummary.js';
import { getSlotStart } from '../../../domain/agenda.js';
import { isChangeableVisit } from '../../../domain/planning.js';
import { createStyles } from '../../../theme/index.js';

/** The current time, as a line across a row or the header. */
export function NowLine({ scale, now, style }) {
  const styles = useStyles();
  const isOnAxis = now >= scale.axis.start && now < scale.axis.end;
  return isOnAxis ? <View style={[styles.nowLine, style, { left: scale.toX(now) - 1 }]} /> : null;
}

/** Keeps the name column in view while the board scrolls sideways by `scrollX`. */
export function PinnedCell({ scrollX, style, children }) {
  const styles = useStyles();
  return (
    <Animated.View style={[styles.pinnedCell, style, { transform: [{ translateX: scrollX }] }]}>
      {children}
    </Animated.View>
  );
}

export const BoardRow = memo(function BoardRow({
  row,
  scale,
  scrollX,
  now,
  selectedIds,
  openedId,
  draggedId,
  dropPreview,
  handlers,
  onBlockTouch,
}) {
  const styles = useStyles();
  const { person } = row;

  function planVisitAtSlot({ nativeEvent }) {
    const start = getSlotStart(scale.axis.start + scale.toDurationMs(nativeEvent.locationX));
    handlers.planVisit(person, new Date(start).toISOString());
  }

  function renderEntry(entry) {
    const frame = getBlockFrame(entry, scale);
    if (entry.officeLog) {
      const openLog = () => handlers.openOfficeLog(entry.officeLog, person);
      return <OfficeLogBlock key={entry.id} entry={entry} frame={frame} onPress={openLog} />;
    }
    const isChangeable = isChangeableVisit(entry.visit);
    const contentY = row.offset + frame.top + frame.height / 2;
    return (
      <VisitBlock
        key={entry.id}
        {...{ entry, frame, now, handlers }}
        personName={person.name}
        state={{
          isSelectable: selectedIds !== null && isChangeable,
          isMuted: selectedIds !== null && !isChangeable,
          isSelected: selectedIds?.has(entry.id) ?? entry.id === openedId,
          isDragged: entry.id === draggedId,
        }}
        onTouch={
          isChangeable
            ? (event) => onBlockTouch(event, { entry, source: person, contentY })
            : undefined
        }
      />
    );
  }

  return (
    <View role="group" aria-label={person.name} style={[styles.row, { height: row.height }]}>
      <PinnedCell scrollX={scrollX}>
        <PersonSummary person={person} handlers={handlers} />
      </PinnedCell>
      <View style={styles.track}>
        {/* For pointers only: the person's menu has the same action. */}
        <View
          aria-hidden
          testID={`free-time-${person.id}`}
          onStartShouldSetResponder={() => person.active && selectedIds === null}
          onResponderRelease={planVisitAtSlot}
          style={styles.freeTime}
        />
        <NowLine scale={scale} now={now} />
        {row.entries.map(renderEntry)}
        {dropPreview && <DropPreview {...dropPreview} frame={getBlockFrame(dropPreview, scale)} />}
      </View>
    </View>
  );
});

const useStyles = createStyles(({ colors, tones }) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.divider },
  pinnedCell: {
    zIndex: 1,
    justifyContent: 'center',
    width: NAME_COLUMN_WIDTH,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
    backgroundColor: colors.card,
  },
  track: { flex: 1, userSelect: 'none' },
  freeTime: { ...StyleSheet.absoluteFill, cursor: 'pointer' },
  nowLine: {
    position: 'absolute',
    top: 0,
    bottom: -1,
    width: 2,
    backgroundColor: tones.danger.dot,
    pointerEvents: 'none',
  },
}));
