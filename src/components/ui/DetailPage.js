import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton.js';
import { usePageContext } from './PageContext.js';
import { PageLayout, usePageColumn } from './PageLayout.js';
import { Inline } from './Stack.js';
import { Text } from './Text.js';
import { useIsWide } from './useIsWide.js';
import { createStyles } from '../../theme/index.js';

function BackBar({ title, subtitle, actions, onBack }) {
  const styles = useStyles();
  const isWide = useIsWide();
  // The bar does not scroll, so its text grows less than the page's.
  const textProps = {
    align: isWide ? 'left' : 'center',
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.3,
  };
  return (
    <Inline gap="xs" style={[styles.bar, isWide && styles.wideBar]}>
      <View style={!isWide && styles.side}>
        {onBack && <IconButton icon="chevron-left" label="Back" onPress={() => onBack()} />}
      </View>
      <View style={isWide ? styles.titles : styles.centeredTitles}>
        <Text variant="heading" headingLevel={1} {...textProps}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" {...textProps}>
            {subtitle}
          </Text>
        )}
      </View>
      <Inline gap={isWide ? 'sm' : undefined} style={[styles.actions, !isWide && styles.side]}>
        {actions || <View style={styles.spacer} />}
      </Inline>
    </Inline>
  );
}

function PanelBar({ title, subtitle, actions, onBack }) {
  const styles = useStyles();
  return (
    <View style={styles.panelBar}>
      <Inline gap="xs">
        <Text variant="title" headingLevel={1} numberOfLines={2} style={styles.titles}>
          {title}
        </Text>
        {actions}
        <IconButton icon="x" label="Close" color="textSecondary" onPress={() => onBack()} />
      </Inline>
      {Boolean(subtitle) && (
        <Text variant="secondary" style={styles.panelSubtitle}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

/**
 * A pushed page with a back bar, or a side panel with a close button. `header` stays fixed below
 * the bar. See PageLayout for other props.
 */
export function DetailPage({ title, subtitle, actions, header, ...layoutProps }) {
  const styles = useStyles();
  const page = usePageContext();
  const column = usePageColumn(layoutProps.width);
  const Bar = page.isPanel ? PanelBar : BackBar;
  const hasTopPadding = !page.isPanel && layoutProps.isPadded !== false;

  const top = (
    <View style={[!page.isPanel && styles.top, { paddingTop: useSafeAreaInsets().top }]}>
      <Bar title={title} subtitle={subtitle} actions={actions} onBack={page.onBack} />
      {header && (
        <View style={styles.header}>
          <View style={column}>{header}</View>
        </View>
      )}
    </View>
  );
  return (
    <PageLayout
      top={top}
      {...layoutProps}
      contentStyle={[hasTopPadding && styles.content, layoutProps.contentStyle]}
    />
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  top: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.card },
  bar: { minHeight: sizes.primaryAction, paddingHorizontal: 6 },
  wideBar: { minHeight: 64, paddingLeft: spacing.lg, paddingRight: spacing.xl },
  side: { flexGrow: 1, flexBasis: 0, minWidth: sizes.touch },
  // Balances the back button, so that the title is centred.
  spacer: { width: sizes.touch },
  actions: { justifyContent: 'flex-end' },
  titles: { flex: 1 },
  centeredTitles: { flexShrink: 1 },
  panelBar: { padding: spacing.md, paddingLeft: spacing.xl, paddingBottom: spacing.sm },
  panelSubtitle: { marginTop: -spacing.xs },
  header: { paddingVertical: 10, borderTopWidth: 1, borderTopColor: colors.divider },
  content: { paddingTop: spacing.lg },
}));
