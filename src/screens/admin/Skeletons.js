import { StyleSheet, View } from 'react-native';

import {
  FormSkeleton,
  Inline,
  Skeleton,
  SkeletonList,
  useIsWide,
} from '../../components/ui/index.js';

const BAR_HEIGHTS = [96, 128, 144, 112, 64, 104, 136, 80];

/** The loading state of a form that has a map or a preview beside it on wide windows. */
export function SplitFormSkeleton({ formFlex, asideFlex }) {
  const form = <FormSkeleton fieldCount={6} />;
  return useIsWide() ? (
    <Inline gap="lg" style={styles.split}>
      <View style={{ flex: formFlex }}>{form}</View>
      <Skeleton height="auto" style={{ flex: asideFlex }} />
    </Inline>
  ) : (
    form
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
  split: { alignItems: 'stretch' },
  chart: { height: 186, alignItems: 'flex-end', justifyContent: 'space-around' },
  bar: { flexShrink: 1, maxWidth: 56 },
});
