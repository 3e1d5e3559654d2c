import { useMemo } from 'react';

import { MovePinLink } from './MovePinLink.js';
import { MapView } from '../../../components/map/MapView.js';
import { Banner, Card, Stack, Text } from '../../../components/ui/index.js';
import { findUserName } from '../../../domain/visitHistory.js';
import { isOpenVisit } from '../../../domain/visitStatus.js';
import { createStyles } from '../../../theme/index.js';
import { formatDistance, formatInitials } from '../../../utils/format.js';

function describeFix({ distanceM, accuracyM }, origin) {
  return `${formatDistance(distanceM)} from the ${origin}, accurate to ${formatDistance(accuracyM)}`;
}

function describeVerification(visit, verification) {
  if (!verification) {
    return isOpenVisit(visit) ? 'Location not verified yet' : 'Location not verified';
  }
  const { distanceM, mismatch } = verification;
  if (distanceM === null) {
    return 'The device couldn’t find its location';
  }
  return mismatch ? describeFix(verification, 'site') : 'Verified at the site';
}

/** The site's circle is the one that the verification was judged by, not the current one. */
function createMapContent(visit, verification) {
  const { lat, lng, radiusM } = visit.site;
  const circle = {
    lat: verification?.siteLat ?? lat,
    lng: verification?.siteLng ?? lng,
    radiusM: verification?.siteRadiusM ?? radiusM,
  };
  const pin = { id: 'site', kind: 'site', lat: circle.lat, lng: circle.lng };
  if (!Number.isFinite(verification?.lat)) {
    return { markers: [pin], circles: [circle] };
  }
  const tone = verification.mismatch ? 'warning' : 'success';
  const person = {
    id: verification.userId,
    kind: 'person',
    lat: verification.lat,
    lng: verification.lng,
    label: formatInitials(findUserName(visit, verification.userId)),
    tone,
  };
  const line = { points: [pin, person], pattern: 'dotted', tone };
  return { markers: [pin, person], circles: [circle], lines: [line] };
}

/** The site and the employee's position on a map, with the result in words. */
export function VerificationCard({ visit, verification }) {
  const styles = useStyles();
  const content = useMemo(() => createMapContent(visit, verification), [visit, verification]);
  const [circle] = content.circles;
  const hasPinMoved = circle.lat !== visit.site.lat || circle.lng !== visit.site.lng;

  return (
    <Card isPadded={false}>
      <MapView
        {...content}
        accessibilityLabel={`Map of ${visit.site.name}`}
        isInteractive={false}
        fitKey={`${visit.id}:${verification?.verifiedAt}`}
        style={styles.map}
      />
      <Stack gap="xs" style={styles.details}>
        <Text variant="bodyStrong">{describeVerification(visit, verification)}</Text>
        {verification?.mismatch === false && (
          <Text variant="secondary">{describeFix(verification, 'pin')}</Text>
        )}
        {Boolean(verification?.mismatchRemark) && (
          <Text selectable variant="secondary">
            “{verification.mismatchRemark}”
          </Text>
        )}
        {verification?.isMocked && (
          <Banner tone="warning" message="The device reported this position as simulated." />
        )}
        {hasPinMoved && (
          <Text variant="caption">
            The site’s pin has moved since. This map shows where it was at the time.
          </Text>
        )}
        {!hasPinMoved && <MovePinLink site={visit.site} verification={verification} />}
      </Stack>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  map: { height: 170 },
  details: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
