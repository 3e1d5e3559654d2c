import { differenceInMinutes } from 'date-fns';
import { View } from 'react-native';

import { describeNotSharing, describePosition, LIVE_STATES } from './liveLabels.js';
import { getLiveState } from '../../domain/liveLocations.js';
import { createStyles } from '../../theme/index.js';
import { formatAge, formatDuration } from '../../utils/format.js';
import { Avatar, IconButton, Inline, StatusChip, Text } from '../ui/index.js';

const NOT_SHARING_STATE = { label: 'Not sharing', tone: 'neutral' };

function describePerson(person, state, serverNow) {
  if (state === 'on_site') {
    const minutes = Math.max(1, differenceInMinutes(serverNow, person.arrivedAt));
    return `At ${person.siteName} for ${formatDuration(minutes)}`;
  }
  if (state === 'no_contact') {
    return describePosition(person, serverNow);
  }
  return state
    ? `Updated ${formatAge(person.recordedAt, serverNow)}`
    : describeNotSharing(person, serverNow);
}

/** The selected person of a map, who may not be sharing, above `children`. */
export function PersonCard({ person, serverNow, onClose, children }) {
  const styles = useStyles();
  const state = person.reason ? null : getLiveState(person, serverNow);
  const { label, tone } = LIVE_STATES[state] ?? NOT_SHARING_STATE;

  return (
    <View>
      <Inline gap="md" style={styles.header}>
        <Avatar name={person.name} size={40} isMuted={!state || state === 'no_contact'} />
        <View style={styles.texts}>
          <Inline shouldWrap style={styles.titleRow}>
            <Text variant="heading" headingLevel={2} numberOfLines={2} style={styles.name}>
              {person.name}
            </Text>
            <StatusChip label={label} tone={tone} />
          </Inline>
          <Text variant="secondary">{describePerson(person, state, serverNow)}</Text>
        </View>
        <IconButton icon="x" label="Close" color="caption" onPress={onClose} />
      </Inline>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { paddingVertical: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  texts: { flex: 1, gap: 2 },
  titleRow: { rowGap: 2 },
  name: { flexShrink: 1 },
}));
