import { View } from 'react-native';

import { formatLeg } from './formatLeg.js';
import { Icon, Inline, ListRow, Text } from '../../../components/ui/index.js';
import { NavigateButton } from '../../../components/visits/NavigateButton.js';
import { createStyles } from '../../../theme/index.js';
import { formatDuration, formatTime, joinDetails } from '../../../utils/format.js';

export function StopRow({ stop, number, onPress }) {
  const styles = useStyles();
  const { visit, leg, minutesLate } = stop;

  return (
    <ListRow
      title={visit.site.name}
      subtitle={joinDetails(
        formatTime(visit.scheduledStart),
        leg ? formatLeg(leg) : visit.site.address,
      )}
      leading={
        <View style={styles.number}>
          <Text variant="label" weight="semibold" color="onAccent" maxFontSizeMultiplier={1.3}>
            {number}
          </Text>
        </View>
      }
      action={<NavigateButton site={visit.site} />}
      hasChevron={false}
      onPress={onPress}
    >
      {minutesLate > 0 && (
        <Inline gap="xs">
          <Icon name="alert-triangle" size={13} color="warning" />
          <Text variant="secondary" color="warning" style={styles.warning}>
            {`Arrives ${formatDuration(minutesLate)} late`}
          </Text>
        </Inline>
      )}
    </ListRow>
  );
}

const useStyles = createStyles(({ colors }) => ({
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 28,
    minHeight: 28,
    borderRadius: 14,
    backgroundColor: colors.accent,
  },
  warning: { flexShrink: 1 },
}));
