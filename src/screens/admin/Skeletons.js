import { StyleSheet } from 'react-native';

import { Card, Inline, Skeleton, SkeletonList, Stack } from '../../components/ui/index.js';

const BAR_HEIGHTS = [96, 128, 144, 112, 64, 104, 136, 80];

/** The loading state of a form. */
export function FormSkeleton({ fieldCount = 4 }) {
  return (
    <Card accessible role="progressbar" aria-label="Loading" style={styles.form}>
      {Array.from({ length: fieldCount }, (_, index) => (
        <Stack key={index} gap="sm">
          <Skeleton width={index % 2 ? 120 : 72} height={12} />
          <Skeleton height={48} />
        </Stack>
      ))}
    </Card>
  );
}

/** The loading state of a bar chart. */
export function ChartSkeleton() {
  return (
    <Inline gap="md" style={styles.chart}>
      {BAR_HEIGHTS.map((height) => (
        <Skeleton key={height} height={height} style={styles.bar} />
      ))}
    </Inline>
  );
}

/** The loading state of a record: a map or a summary of `headerHeight`, above a list. */
export function RecordSkeleton({ headerHeight }) {
  return (
    <>
      <Skeleton height={headerHeight} />
      <SkeletonList />
    </>
  );
}

const styles = StyleSheet.create({
  form: { gap: 20 },
  chart: { height: 186, alignItems: 'flex-end', justifyContent: 'space-around' },
  bar: { flexShrink: 1, maxWidth: 56 },
});
