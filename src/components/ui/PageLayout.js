import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePageContext } from './PageContext.js';
import { Inline } from './Stack.js';
import { useIsWide } from './useIsWide.js';
import { usePullToRefresh } from './usePullToRefresh.js';
import { createStyles, useTheme } from '../../theme/index.js';

/** The bottom padding that lets content scroll clear of a floating action. */
export const FLOATING_ACTION_CLEARANCE = 76;

/** Returns the style of a page's centred column: its gutters and its maximum `width`. */
export function usePageColumn(width = 'content') {
  const { sizes, spacing } = useTheme();
  const { isPanel } = usePageContext();
  const wideGutter = isPanel ? spacing.xl : spacing.xxl;
  const gutter = useIsWide() ? wideGutter : spacing.lg;
  const contentWidth = { content: sizes.content, wide: 1160 }[width];
  return {
    width: '100%',
    maxWidth: contentWidth && contentWidth + 2 * gutter,
    alignSelf: 'center',
    paddingHorizontal: gutter,
  };
}

/**
 * The body that every page scaffold shares; they pass these props through.
 * @param {object} props
 * @param {'content'|'wide'|'full'} [props.width] At most 720, at most 1,160, or unlimited.
 * @param {boolean} [props.isScrollable] False when the content is a list, a table or a map.
 * @param {boolean} [props.isPadded] False lets the content reach the edges.
 * @param {() => Promise<unknown>} [props.onRefresh] Enables pull to refresh when scrollable.
 * @param {import('react').ReactNode} [props.footer] Buttons in a bar that owns the bottom inset.
 * @param {import('react').ReactNode} [props.footerNote] Shown above the footer's buttons.
 * @param {import('react').ReactNode} [props.floatingAction] Floats at the bottom right.
 * @param {import('react').Ref<ScrollView>} [props.scrollRef]
 */
export function PageLayout({
  top,
  width,
  isScrollable = true,
  isPadded = true,
  onRefresh,
  footer,
  footerNote,
  floatingAction,
  scrollRef,
  contentStyle,
  style,
  children,
}) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const { hasTabBar, isPanel } = usePageContext();
  const column = usePageColumn(width);
  const refreshProps = usePullToRefresh(onRefresh);
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  const bodyStyle = [isPadded && [column, styles.padded], contentStyle];
  const scrollPadding = contentInset + (floatingAction ? FLOATING_ACTION_CLEARANCE : spacing.xl);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, isPanel && styles.panel, style]}>
      {top}
      <View style={styles.body}>
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.scrollContent,
              { paddingBottom: scrollPadding },
              bodyStyle,
            ]}
            {...refreshProps}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.body, isPadded && { paddingBottom: contentInset }, bodyStyle]}>
            {children}
          </View>
        )}
        {floatingAction && (
          <View style={[styles.floatingAction, { bottom: contentInset + spacing.lg }]}>
            {floatingAction}
          </View>
        )}
      </View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>
          <View style={[column, styles.footerContent]}>
            {footerNote}
            <Inline shouldWrap style={styles.footerButtons}>
              {footer}
            </Inline>
          </View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  panel: { backgroundColor: colors.card },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  padded: { gap: spacing.md, paddingTop: spacing.xs },
  floatingAction: { position: 'absolute', right: spacing.lg },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  footerContent: { gap: spacing.sm },
  footerButtons: { justifyContent: 'flex-end' },
}));
