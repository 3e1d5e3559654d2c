import { View } from 'react-native';

import { Card } from './Card.js';
import { GroupedList } from './GroupedList.js';
import { Inline, Stack } from './Stack.js';
import { createStyles } from '../../theme/index.js';

const TITLE_WIDTHS = ['55%', '40%', '65%'];

/** A grey block in the place of content that is loading. */
export function Skeleton({ width = '100%', height = 14, style }) {
  const styles = useStyles();
  return <View style={[styles.block, { width, height }, style]} />;
}

/** The loading state of a grouped list. */
export function SkeletonList({ rowCount = 4, hasAvatar = false, style }) {
  const styles = useStyles();
  return (
    <GroupedList accessible role="progressbar" aria-label="Loading" style={style}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Inline key={index} gap="md" style={styles.row}>
          {hasAvatar && <Skeleton width={36} height={36} style={styles.avatar} />}
          <Stack gap="sm" style={styles.texts}>
            <Skeleton width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
            <Skeleton width="30%" height={10} />
          </Stack>
        </Inline>
      ))}
    </GroupedList>
  );
}

/** The loading state of a form. */
export function FormSkeleton({ fieldCount = 4 }) {
  const styles = useStyles();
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

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  block: { borderRadius: radius.small, backgroundColor: colors.track },
  row: { minHeight: 60, paddingHorizontal: spacing.lg },
  avatar: { borderRadius: radius.round },
  form: { gap: 20 },
  texts: { flex: 1 },
}));
