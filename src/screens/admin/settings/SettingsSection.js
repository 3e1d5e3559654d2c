import { View } from 'react-native';

import { Card, Inline, Section, Stack, Text, useIsWide } from '../../../components/ui/index.js';
import { createStyles } from '../../../theme/index.js';

const SIDE_HEADING_MIN_WIDTH = 1100;

/** A card of fields below its `title`, or on a desktop beside the title and its `description`. */
export function SettingsSection({ title, description, children }) {
  const styles = useStyles();
  const card = <Card style={styles.fields}>{children}</Card>;
  if (!useIsWide(SIDE_HEADING_MIN_WIDTH)) {
    return <Section title={title}>{card}</Section>;
  }
  return (
    <Inline gap="xxl" style={styles.row}>
      <Stack gap="xs" style={styles.heading}>
        <Text weight="semibold" headingLevel={2}>
          {title}
        </Text>
        <Text variant="secondary">{description}</Text>
      </Stack>
      <View style={styles.content}>{card}</View>
    </Inline>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  fields: { gap: spacing.lg },
  row: {
    alignItems: 'flex-start',
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  heading: { flex: 1, maxWidth: 360 },
  content: { flex: 2, maxWidth: 880 },
}));
