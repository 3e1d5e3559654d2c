import { format } from 'date-fns';
import { View } from 'react-native';

import { STATUS_ICONS } from './statusIcons.js';
import {
  Icon,
  Inline,
  StatusDot,
  Text,
  Touchable,
  useIsWide,
} from '../../../components/ui/index.js';
import { DISPLAY_STATUSES, getDisplayStatus } from '../../../domain/visitStatus.js';
import { createStyles } from '../../../theme/index.js';
import { toDateKey } from '../../../utils/dates.js';
import { formatCount, formatLongDate } from '../../../utils/format.js';

const MAX_LINE_COUNT = 4;
// In narrower windows a cell has no room for site names and shows a count.
const PREVIEW_MIN_WIDTH = 1280;

function VisitPreview({ visit, now }) {
  const styles = useStyles();
  const status = getDisplayStatus(visit, now);
  const icon = STATUS_ICONS[status];
  return (
    <Inline gap="xs">
      <View style={styles.status}>
        {icon ? (
          <Icon name={icon} size={11} color={DISPLAY_STATUSES[status].tone} />
        ) : (
          <StatusDot size={5} />
        )}
      </View>
      <Text variant="caption" color="text" numberOfLines={1} style={styles.preview}>
        {visit.siteName}
      </Text>
    </Inline>
  );
}

function VisitPreviews({ visits, now }) {
  const styles = useStyles();
  const shownCount = visits.length > MAX_LINE_COUNT ? MAX_LINE_COUNT - 1 : visits.length;
  const hiddenCount = visits.length - shownCount;
  return (
    <>
      {visits.slice(0, shownCount).map((visit) => (
        <VisitPreview key={visit.id} visit={visit} now={now} />
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" weight="medium" style={styles.hiddenCount}>
          +{hiddenCount} more
        </Text>
      )}
    </>
  );
}

/** The number of visits, with the icon of the first one that has a problem. */
function VisitCount({ visits, now }) {
  const status = visits
    .map((visit) => getDisplayStatus(visit, now))
    .find((name) => ['warning', 'danger'].includes(DISPLAY_STATUSES[name].tone));
  return (
    <Inline gap="xs">
      <Text weight="semibold" maxFontSizeMultiplier={1.3}>
        {visits.length}
      </Text>
      {status && (
        <Icon name={STATUS_ICONS[status]} size={12} color={DISPLAY_STATUSES[status].tone} />
      )}
    </Inline>
  );
}

/** One person's `visits` on one `day`. It opens that day, or the form when the day is free. */
export function WeekDayCell({ person, day, visits, now, hasDayLabel, handlers, style }) {
  const styles = useStyles();
  const isCompact = !useIsWide(PREVIEW_MIN_WIDTH);
  const isFree = visits.length === 0;
  const summary = isFree ? 'no visits, plan one' : formatCount(visits.length, 'visit');
  return (
    <Touchable
      aria-label={`${person.name}, ${formatLongDate(day)}: ${summary}`}
      isDisabled={isFree && !person.active}
      onPress={() =>
        isFree ? handlers.planVisit(person, toDateKey(day)) : handlers.openDay(person, day)
      }
      style={[
        styles.cell,
        (isCompact || isFree) && styles.centered,
        hasDayLabel && styles.labelled,
        style,
      ]}
    >
      {hasDayLabel && (
        <Text variant="caption" maxFontSizeMultiplier={1.3}>
          {format(day, 'EEEEEE')}
        </Text>
      )}
      {isFree && <Icon name="plus" size={14} style={styles.plus} />}
      {!isFree && isCompact && <VisitCount visits={visits} now={now} />}
      {!isFree && !isCompact && <VisitPreviews visits={visits} now={now} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  cell: {
    flex: 1,
    gap: 2,
    minHeight: sizes.touch,
    paddingHorizontal: 6,
    paddingVertical: spacing.sm,
  },
  centered: { alignItems: 'center', justifyContent: 'center' },
  labelled: { justifyContent: 'flex-start' },
  plus: { lineHeight: 21 },
  preview: { flex: 1 },
  status: { alignItems: 'center', width: 12 },
  hiddenCount: { paddingLeft: spacing.lg },
}));
