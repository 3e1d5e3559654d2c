import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button, Card, Inline, Text, Touchable } from '../../../components/ui/index.js';
import { useDeviceLinks } from '../../../components/visits/useDeviceLinks.js';
import { VisitStatusChip } from '../../../components/visits/VisitStatusChip.js';
import { ROUTES } from '../../../config/routes.js';
import { useTravelRoute } from '../../../hooks/route.js';
import { formatTime, joinDetails } from '../../../utils/format.js';
import { formatLeg } from '../planner/formatLeg.js';
import { NextStepButton } from '../visit/NextStepButton.js';

export function NextVisitCard({ visit, now }) {
  const navigation = useNavigation();
  const { openDirections } = useDeviceLinks();
  const openVisit = (params) => navigation.navigate(ROUTES.Visit, { visitId: visit.id, ...params });
  const isPlanned = visit.status === 'planned';
  const { route } = useTravelRoute(isPlanned ? [visit] : []);
  const leg = route?.legs[0];

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => openVisit()} style={styles.summary} activeStyle={styles.active}>
        <Inline shouldWrap style={styles.heading}>
          <Text variant="label" weight="semibold" color="accent">
            {`${isPlanned ? 'Next' : 'Now'} · ${formatTime(visit.scheduledStart)}`}
          </Text>
          <VisitStatusChip visit={visit} now={now} />
        </Inline>
        <Text variant="title" numberOfLines={3}>
          {visit.site.name}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {joinDetails(visit.site.address, leg && formatLeg(leg, route.isEstimate))}
        </Text>
      </Touchable>
      <Inline shouldWrap>
        {isPlanned && (
          <Button
            shouldGrow
            label="Navigate"
            icon="navigation"
            variant="secondary"
            onPress={() => openDirections(visit.site)}
          />
        )}
        <NextStepButton visit={visit} onVerify={() => openVisit({ action: 'verify' })} />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  summary: { gap: 2 },
  heading: { justifyContent: 'space-between', marginBottom: 2 },
  active: { opacity: 0.75 },
});
