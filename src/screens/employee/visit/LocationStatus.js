import { Button, Icon, ListRow, Spinner, Text } from '../../../components/ui/index.js';
import { getNextStep } from '../../../domain/visitStatus.js';
import { formatDistance, joinDetails } from '../../../utils/format.js';

function describeVerification(visit) {
  const { distanceM, accuracyM, siteRadiusM, mismatch, lat } = visit.verification;
  if (lat === null) {
    return { icon: 'alert-triangle', color: 'warning', title: 'Your location couldn’t be found' };
  }
  const limits = [
    `accurate to ${formatDistance(accuracyM)}`,
    `allowed ${formatDistance(siteRadiusM)}`,
  ];
  const subtitle = joinDetails(`${formatDistance(distanceM)} away`, ...limits);
  if (mismatch) {
    return { icon: 'alert-triangle', color: 'warning', title: 'Away from the site', subtitle };
  }
  const title = getNextStep(visit) ? 'You’re at the site' : 'Verified at the site';
  return { icon: 'check-circle', color: 'success', title, subtitle };
}

function describeLocation(visit) {
  if (visit.verification) {
    return describeVerification(visit);
  }
  if (!getNextStep(visit)) {
    return { icon: 'crosshair', title: 'Location not verified' };
  }
  return {
    icon: 'crosshair',
    title: 'Location not verified yet',
    subtitle: `Verify when you’re within ${formatDistance(visit.site.radiusM)} of the site`,
  };
}

/** Says where the location check stands: not run, running, or its saved result. */
export function LocationStatus({ visit, check, onCancel }) {
  if (check?.outcome === 'locating') {
    return (
      <ListRow
        aria-live="polite"
        leading={<Spinner size={22} aria-hidden />}
        title={check.fix ? 'Waiting for a better position' : 'Finding your location'}
        subtitle={
          check.fix
            ? `Accurate to ${formatDistance(check.fix.accuracyM)} so far`
            : 'This can take up to 15 seconds'
        }
        action={<Button label="Cancel" variant="plain" size="small" onPress={onCancel} />}
      />
    );
  }
  const { icon, color, title, subtitle } = describeLocation(visit);
  const remark = visit.verification?.mismatchRemark;

  return (
    <ListRow
      aria-live="polite"
      leading={<Icon name={icon} size={22} color={color} />}
      title={title}
      subtitle={subtitle}
    >
      {Boolean(remark) && <Text variant="secondary">“{remark}”</Text>}
    </ListRow>
  );
}
