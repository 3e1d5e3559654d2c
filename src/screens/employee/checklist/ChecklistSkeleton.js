import { StyleSheet } from 'react-native';

import {
  Card,
  Inline,
  Skeleton,
  SkeletonList,
  Stack,
  useIsWide,
} from '../../../components/ui/index.js';

const LABEL_WIDTHS = ['60%', '45%', '70%', '50%'];

/** The loading state of a checklist's item cards and, on wide windows, its outline. */
export function ChecklistSkeleton() {
  const isWide = useIsWide();
  return (
    <Inline gap="xl" style={styles.columns}>
      <Stack accessible role="progressbar" aria-label="Loading" style={styles.items}>
        {LABEL_WIDTHS.map((labelWidth) => (
          <Card key={labelWidth}>
            <Stack>
              <Skeleton width={labelWidth} height={18} />
              <Skeleton height={52} />
            </Stack>
          </Card>
        ))}
      </Stack>
      {isWide && <SkeletonList style={styles.outline} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start' },
  items: { flex: 2 },
  outline: { flex: 1 },
});
