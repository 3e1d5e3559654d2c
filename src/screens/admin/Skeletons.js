import { StyleSheet } from 'react-native';

import { Card, Skeleton, SkeletonList, Stack } from '../../components/ui/index.js';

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

/** The loading state of a record: a map or a summary of `headerHeight`, above a list. */
export function RecordSkeleton({ headerHeight }) {
  return (
    <>
      <Skeleton height={headerHeight} />
      <SkeletonList />
    </>
  );
}

const styles = StyleSheet.create({ form: { gap: 20 } });
