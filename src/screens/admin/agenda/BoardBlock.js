import { useRef } from 'react';
import { View } from 'react-native';

import { STATUS_ICONS } from './statusIcons.js';
import { Icon, Inline, Text, Touchable } from '../../../components/ui/index.js';
import { DISPLAY_STATUSES, getDisplayStatus } from '../../../domain/visitStatus.js';
import { createStyles, useTheme } from '../../../theme/index.js';
import { formatTime, formatTimeRange } from '../../../utils/format.js';

// Below this width the name takes both lines, and the axis gives the time.
const MIN_WIDTH_FOR_TIME = 68;

function getBlockColors(status, { colors, tones }) {
  if (status === 'planned') {
    return { text: colors.text, background: colors.card, border: colors.inputBorder };
  }
  if (status === 'in_progress') {
    return { text: colors.onAccent, background: colors.accent, border: colors.accent };
  }
  return tones[DISPLAY_STATUSES[status].tone];
}

/** The colours of a visit that cannot be selected, in selection mode. */
function getMutedColors({ colors }) {
  return { text: colors.caption, background: colors.subtle, border: colors.subtle };
}

function BlockLabel({ title, start, icon, color, width }) {
  const styles = useStyles();
  if (width < MIN_WIDTH_FOR_TIME) {
    return (
      <View style={styles.narrowLabel}>
        {icon && <Icon name={icon} size={11} color={color} />}
        <Text weight="semibold" color={color} numberOfLines={1} style={styles.smallText}>
          {title}
        </Text>
        {!icon && (
          <Text color={color} numberOfLines={1} style={styles.smallText}>
            {formatTime(start).split(' ')[0]}
          </Text>
        )}
      </View>
    );
  }
  return (
    <View style={styles.label}>
      <Text variant="caption" weight="semibold" color={color} numberOfLines={1}>
        {title}
      </Text>
      <Inline gap="xs">
        {icon && <Icon name={icon} size={11} color={color} />}
        <Text color={color} numberOfLines={1} style={styles.smallText}>
          {formatTime(start)}
        </Text>
      </Inline>
    </View>
  );
}

/** Underlines the part of a widened block that the entry's duration takes. */
function DurationMark({ frame, color }) {
  const styles = useStyles();
  return frame.width > frame.durationWidth + 1 ? (
    <View style={[styles.durationMark, { width: frame.durationWidth, backgroundColor: color }]} />
  ) : null;
}

const getPosition = ({ left, top, width, height }) => ({ left, top, width, height });

export function VisitBlock({ entry, frame, personName, now, state, handlers, onTouch }) {
  const styles = useStyles();
  const anchorRef = useRef(null);
  const { visit } = entry;
  const status = getDisplayStatus(visit, now);
  const theme = useTheme();
  const blockColors = state.isMuted ? getMutedColors(theme) : getBlockColors(status, theme);
  const times = formatTimeRange(entry.start, entry.end);

  function openMenu(event) {
    event.preventDefault();
    handlers.openVisitMenu(visit, anchorRef);
  }

  return (
    <View
      ref={anchorRef}
      onStartShouldSetResponderCapture={onTouch}
      onContextMenu={openMenu}
      style={[styles.frame, getPosition(frame), state.isDragged && styles.dragged]}
    >
      {state.isSelected && <View style={styles.selectionRing} />}
      <Touchable
        aria-label={`${visit.siteName}, ${times}, ${personName}, ${DISPLAY_STATUSES[status].label}`}
        {...(state.isSelectable && { role: 'checkbox', 'aria-checked': state.isSelected })}
        onPress={(event) => handlers.pressVisit(visit, event)}
        onLongPress={openMenu}
        delayLongPress={700}
        style={[
          styles.block,
          { backgroundColor: blockColors.background, borderColor: blockColors.border },
        ]}
        activeStyle={styles.active}
      >
        <BlockLabel
          title={visit.siteName}
          start={entry.start}
          icon={STATUS_ICONS[status]}
          color={blockColors.text}
          width={frame.width}
        />
        <DurationMark
          frame={frame}
          color={status === 'in_progress' && !state.isMuted ? blockColors.text : blockColors.border}
        />
      </Touchable>
    </View>
  );
}

export function OfficeLogBlock({ entry, frame, onPress }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const { title } = entry.officeLog;
  return (
    <Touchable
      aria-label={`Office work: ${title}, ${formatTimeRange(entry.start, entry.end)}`}
      onPress={onPress}
      style={[styles.block, styles.officeLog, styles.frame, getPosition(frame)]}
      activeStyle={styles.active}
    >
      <BlockLabel
        title={title}
        start={entry.start}
        icon="briefcase"
        color="textSecondary"
        width={frame.width}
      />
      <DurationMark frame={frame} color={tones.neutral.border} />
    </Touchable>
  );
}

/** Shows where a dragged visit will land; amber when that place has a warning. */
export function DropPreview({ title, start, frame, hasWarning }) {
  const styles = useStyles();
  const tone = hasWarning ? 'warning' : 'accent';
  const { background, dot } = useTheme().tones[tone];
  const colors = { backgroundColor: background, borderColor: dot };
  return (
    <View style={[styles.block, styles.frame, styles.preview, getPosition(frame), colors]}>
      <BlockLabel
        title={title}
        start={start}
        icon={hasWarning ? 'alert-triangle' : 'move'}
        color={tone}
        width={frame.width}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, tones, radius, shadows, spacing }) => ({
  frame: { position: 'absolute' },
  dragged: { opacity: 0.4, pointerEvents: 'none' },
  block: {
    flexGrow: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.small,
    borderWidth: 1,
  },
  active: { borderColor: colors.accentText, boxShadow: shadows.low },
  officeLog: {
    borderStyle: 'dashed',
    borderColor: tones.neutral.dot,
    backgroundColor: tones.neutral.background,
  },
  preview: { borderWidth: 2, boxShadow: shadows.floating, pointerEvents: 'none' },
  selectionRing: {
    position: 'absolute',
    inset: -3,
    borderRadius: radius.small + 3,
    borderWidth: 2,
    borderColor: colors.accentText,
  },
  label: { paddingLeft: spacing.sm, paddingRight: spacing.xs },
  narrowLabel: { gap: 1, paddingLeft: spacing.xs },
  smallText: { flexShrink: 1, fontSize: 11, lineHeight: 15 },
  durationMark: { position: 'absolute', left: 0, bottom: 0, height: 2 },
}));
