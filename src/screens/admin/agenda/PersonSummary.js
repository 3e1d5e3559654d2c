import { View } from 'react-native';

import { ActionMenu, Avatar, Inline, Text } from '../../../components/ui/index.js';
import { countOverlappingVisits } from '../../../domain/planning.js';
import { createStyles } from '../../../theme/index.js';

function describeProgress({ active, visits }) {
  if (!active) {
    return 'Deactivated';
  }
  const completedCount = visits.filter((visit) => visit.status === 'completed').length;
  return visits.length > 0 ? `${completedCount} of ${visits.length} done` : 'No visits';
}

/** A person's name and progress, and the menu of actions on their visits. */
export function PersonSummary({ person, handlers, style }) {
  const styles = useStyles();
  const overlapCount = countOverlappingVisits(person.visits);
  return (
    <Inline style={[styles.summary, style]}>
      <Avatar name={person.name} size={32} isMuted={!person.active} />
      <View style={styles.texts}>
        <Text weight="medium" numberOfLines={1} style={styles.name}>
          {person.name}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {describeProgress(person)}
        </Text>
        {overlapCount > 0 && (
          <Text variant="caption" color="warning" numberOfLines={1}>
            {overlapCount} visits overlap
          </Text>
        )}
      </View>
      <ActionMenu
        label={`Actions for ${person.name}`}
        title={person.name}
        icon="more-vertical"
        color="caption"
        actions={handlers.listPersonMenuItems(person)}
        style={styles.menu}
      />
    </Inline>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  summary: { paddingLeft: 14 },
  texts: { flex: 1 },
  name: { fontSize: 14, lineHeight: 19 },
  menu: { marginLeft: -spacing.lg },
}));
