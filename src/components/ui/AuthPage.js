import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from './Logo.js';
import { PageLayout } from './PageLayout.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';
import { useIsWide } from './useIsWide.js';
import { createStyles } from '../../theme/index.js';

/** A page outside the signed-in app: the logo, a title and a form; a centred card when wide. */
export function AuthPage({ title, subtitle, note, children }) {
  const styles = useStyles();
  const isWide = useIsWide();
  const paddingTop = useSafeAreaInsets().top;
  return (
    <PageLayout
      isPadded={false}
      style={[!isWide && styles.phonePage, { paddingTop }]}
      contentStyle={[styles.content, isWide && styles.wideContent]}
    >
      <Stack gap="xl" style={[styles.form, isWide ? styles.card : styles.phoneForm]}>
        <Logo />
        <View style={styles.titles}>
          <Text variant="largeTitle" headingLevel={1} maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          {Boolean(subtitle) && <Text color="textSecondary">{subtitle}</Text>}
        </View>
        <Stack gap="lg">{children}</Stack>
      </Stack>
      {Boolean(note) && (
        <Text variant="caption" align="center">
          {note}
        </Text>
      )}
    </PageLayout>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  phonePage: { backgroundColor: colors.card },
  content: { alignItems: 'center', gap: spacing.xl, paddingHorizontal: spacing.xl },
  wideContent: { justifyContent: 'center', paddingTop: spacing.xl },
  form: { width: '100%', maxWidth: 440 },
  phoneForm: { flexGrow: 1, paddingTop: 72 },
  card: {
    padding: 40,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  titles: { gap: 6 },
}));
