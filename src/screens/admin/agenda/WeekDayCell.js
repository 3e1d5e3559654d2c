import { format } from 'date-fns';

import { Icon, Inline, StatusDot, Text, Touchable } from '../../../components/ui/index.js';
import { DISPLAY_STATUSES, getDisplayStatus } from '../../../domain/visitStatus.js';
import { createStyles } from '../../../theme/index.js';
import { toDateKey } from '../../../utils/dates.js';
import { formatCount, formatLongDate, formatTime } from '../../../utils/format.js';

const PREVIEW_COUNT = 3;

function VisitPreviews({ visits, now }) {
  const styles = useStyles();
  const hiddenCount = visits.length - PREVIEW_COUNT;
  return (
    <>
      {visits.slice(0, PREVIEW_COUNT).map((visit) => (
        <Inline key={visit.id} gap="xs">
          <StatusDot size={6} tone={DISPLAY_STATUSES[getDisplayStatus(visit, now)].tone} />
          <Text variant="caption" color="text" numberOfLines={1} style={styles.preview}>
            <Text variant="caption" isTabular>
              {formatTime(visit.scheduledStart).split(' ')[0]}
            </Text>{' '}
            {visit.siteName}
          </Text>
        </Inline>
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" weight="medium" style={styles.hiddenCount}>
          +{hiddenCount} more
        </Text>
      )}
    </>
  );
}

/** One person's `visits` on one `day`. It opens that day, or the form when the day is free. */
export function WeekDayCell({ person, day, visits, now, isCompact, handlers, style }) {
  const styles = useStyles();
  const isFree = visits.length === 0;
  const summary = isFree ? 'no visits, plan one' : formatCount(visits.length, 'visit');
  return (
    <Touchable
      aria-label={`${person.name}, ${formatLongDate(day)}: ${summary}`}
      isDisabled={isFree && !person.active}
      onPress={() =>
        isFree ? handlers.planVisit(person, toDateKey(day)) : handlers.openDay(person, day)
      }
      style={[styles.cell, (isCompact || isFree) && styles.centered, style]}
    >
      {isCompact && (
        <Text variant="caption" maxFontSizeMultiplier={1.3}>
          {format(day, 'EEEEEE')}
        </Text>
      )}
      {isFree && <Icon name="plus" size={14} color="inputBorder" style={styles.plus} />}
      {!isFree && isCompact && (
        <Text weight="semibold" maxFontSizeMultiplier={1.3}>
          {visits.length}
        </Text>
      )}
      {!isFree && !isCompact && <VisitPreviews visits={visits} now={now} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  cell: { flex: 1, gap: 2, minHeight: sizes.touch, padding: spacing.sm },
  centered: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 0 },
  plus: { lineHeight: 21 },
  preview: { flex: 1 },
  hiddenCount: { paddingLeft: 10 },
}));
