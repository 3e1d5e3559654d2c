import { StyleSheet } from 'react-native';

import { Card, Inline, ProgressBar, Text } from '../../../components/ui/index.js';
import { isOpenVisit } from '../../../domain/visitStatus.js';
import { formatCount } from '../../../utils/format.js';

/** How many of today's visits are done. Cancelled and not completed ones count on neither side. */
export function DayProgress({ visits }) {
  const doneCount = visits.filter((visit) => visit.submission).length;
  const totalCount = doneCount + visits.filter(isOpenVisit).length;
  if (totalCount === 0) {
    return null;
  }

  return (
    <Card style={styles.card}>
      <Inline shouldWrap style={styles.heading}>
        <Text weight="semibold">{`${doneCount} of ${formatCount(totalCount, 'visit')} done`}</Text>
      </Inline>
      <ProgressBar
        isSegmented
        label="Visits done"
        tone="success"
        value={doneCount}
        max={totalCount}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 12 },
  heading: { justifyContent: 'space-between' },
});
