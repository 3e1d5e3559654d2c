import { StyleSheet, View } from 'react-native';

import { GroupedList, Inline, Skeleton, Stack } from '../ui/index.js';

const NAME_WIDTHS = ['80%', '60%', '90%', '70%'];

/** The loading state of a heading above a list of `VisitRow`. */
export function VisitListSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <Skeleton width={72} height={12} style={styles.heading} />
      <GroupedList>
        {NAME_WIDTHS.map((nameWidth) => (
          <Inline key={nameWidth} gap="md" style={styles.row}>
            <Skeleton width={44} />
            <Stack gap="sm" style={styles.texts}>
              <Skeleton width={nameWidth} />
              <Skeleton width="50%" height={10} />
            </Stack>
            <Skeleton width={72} height={20} />
          </Inline>
        ))}
      </GroupedList>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { margin: 4, marginTop: 12, marginBottom: 10 },
  row: { minHeight: 60, paddingHorizontal: 16 },
  texts: { flex: 1 },
});
