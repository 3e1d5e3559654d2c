import { StyleSheet } from 'react-native';

import { DISPLAY_STATUSES, getDisplayStatus, getLocationFlag } from '../../domain/visitStatus.js';
import { Inline, StatusChip } from '../ui/index.js';

/** Shows a visit's display status. With `hasFlags`, also a mismatch that the status hides. */
export function VisitStatusChip({ visit, now = Date.now(), hasFlags = false }) {
  const status = getDisplayStatus(visit, now);
  const locationFlag = hasFlags ? getLocationFlag(visit) : null;
  const chip = <StatusChip {...DISPLAY_STATUSES[status]} />;

  if (!locationFlag || locationFlag === status) {
    return chip;
  }
  return (
    <Inline shouldWrap gap="xs" style={styles.chips}>
      {chip}
      <StatusChip {...DISPLAY_STATUSES[locationFlag]} />
    </Inline>
  );
}

const styles = StyleSheet.create({ chips: { maxWidth: '100%' } });
