import { View } from 'react-native';

import { Text } from './Text.js';
import { TextLink } from './TextLink.js';
import { createStyles } from '../../theme/index.js';

/** A list heading with an optional `detail` text, `trailing` node or link on its right. */
export function SectionHeader({ title, detail, trailing, actionLabel, onAction, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.header, style]}>
      <Text variant="label" weight="semibold" headingLevel={2} style={styles.title}>
        {title}
      </Text>
      {detail !== undefined && <Text variant="secondary">{detail}</Text>}
      {trailing}
      {actionLabel && <TextLink label={actionLabel} onPress={onAction} />}
    </View>
  );
}

/** A SectionHeader above its content. */
export function Section({ children, style, ...headerProps }) {
  return (
    <View style={style}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: {
    zIndex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingTop: 6,
    paddingBottom: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
}));
