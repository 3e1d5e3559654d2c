import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AccountButton } from './AccountButton.js';
import { IconButton } from './IconButton.js';
import { usePageContext } from './PageContext.js';
import { PageLayout, usePageColumn } from './PageLayout.js';
import { Inline } from './Stack.js';
import { Text } from './Text.js';
import { useIsWide } from './useIsWide.js';
import { createStyles } from '../../theme/index.js';

/** A top-level page: a large title, `actions` and the avatar. See PageLayout for other props. */
export function TabPage({ title, subtitle, actions, ...layoutProps }) {
  const styles = useStyles();
  const isWide = useIsWide();
  const { onBack } = usePageContext();
  const column = usePageColumn(layoutProps.width);
  const paddingTop = useSafeAreaInsets().top + (isWide ? 24 : 12);

  const header = (
    <Inline style={[column, isWide ? styles.wideHeader : styles.header, { paddingTop }]}>
      {onBack && (
        <IconButton icon="chevron-left" label="Back" onPress={onBack} style={styles.back} />
      )}
      <Inline shouldWrap style={styles.titleRow}>
        <View style={styles.titles}>
          <Text variant="largeTitle" headingLevel={1} maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text
              variant={isWide ? 'body' : 'secondary'}
              color="textSecondary"
              maxFontSizeMultiplier={1.5}
            >
              {subtitle}
            </Text>
          )}
        </View>
        {actions && (
          <Inline shouldWrap gap={isWide ? 'md' : 'sm'} style={styles.actions}>
            {actions}
          </Inline>
        )}
      </Inline>
      <AccountButton />
    </Inline>
  );
  return <PageLayout top={header} {...layoutProps} />;
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  header: { paddingBottom: spacing.sm },
  wideHeader: { paddingBottom: spacing.md },
  back: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  titleRow: { flex: 1, minHeight: sizes.touch, alignContent: 'center' },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  actions: { maxWidth: '100%' },
}));
