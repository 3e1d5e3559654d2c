import { StyleSheet } from 'react-native';

import { useMapHeight } from './useMapHeight.js';
import {
  Card,
  Columns,
  Skeleton,
  SkeletonList,
  Stack,
  useIsWide,
} from '../../../components/ui/index.js';

/** The loading state of a visit: its summary, its map and its details. */
export function VisitSkeleton() {
  const isWide = useIsWide();
  const mapHeight = useMapHeight();
  const map = (
    <Card isPadded={false}>
      <Skeleton height={mapHeight} style={styles.map} />
      <Skeleton width="50%" style={styles.status} />
    </Card>
  );
  const details = (
    <Stack>
      <Stack gap="sm" style={styles.summary}>
        <Skeleton width="60%" height={22} />
        <Skeleton width="75%" height={12} />
      </Stack>
      {!isWide && map}
      <SkeletonList />
    </Stack>
  );
  return isWide ? (
    <Columns>
      {details}
      {map}
    </Columns>
  ) : (
    details
  );
}

const styles = StyleSheet.create({
  summary: { padding: 4, paddingBottom: 12 },
  map: { borderRadius: 0 },
  status: { marginHorizontal: 16, marginVertical: 22 },
});
