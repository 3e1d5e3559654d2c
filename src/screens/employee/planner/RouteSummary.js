import { formatLeg } from './formatLeg.js';
import { Banner, Skeleton, Stack, Text } from '../../../components/ui/index.js';
import { useIsOnline } from '../../../context/SyncContext.js';
import { sumLegs } from '../../../domain/route.js';
import { formatCount, joinDetails } from '../../../utils/format.js';

// The summary does not scroll, so it must leave room for the stops.
const MAX_FONT_SCALE = 1.3;

function describeRoute(route, stops) {
  const method = route.isEstimate ? 'Estimated' : 'By road';
  const origin = stops[0].leg ? 'your position' : 'the first visit';
  const lateCount = stops.filter((stop) => stop.minutesLate > 0).length;
  return joinDetails(`${method} from ${origin}`, lateCount > 0 ? `${lateCount} late` : 'on time');
}

function RouteStatus({ route, stops, query }) {
  const isOnline = useIsOnline();
  if (route) {
    return (
      <Text variant="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {describeRoute(route, stops)}
      </Text>
    );
  }
  if (!isOnline || query.error?.code === 'network_error') {
    return <Banner tone="warning" icon="wifi-off" title="Routes unavailable offline" />;
  }
  if (query.isError) {
    return (
      <Banner
        tone="danger"
        title="The route didn’t load."
        actionLabel="Retry"
        onAction={() => query.refetch()}
      />
    );
  }
  return <Skeleton width={220} height={18} />;
}

export function RouteSummary({ route, stops, query, style }) {
  const totals = route?.legs.length > 0 && formatLeg(sumLegs(route.legs));
  return (
    <Stack gap="xs" style={style}>
      <Text variant="heading" headingLevel={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {joinDetails(formatCount(stops.length, 'stop'), totals)}
      </Text>
      <RouteStatus route={route} stops={stops} query={query} />
    </Stack>
  );
}
