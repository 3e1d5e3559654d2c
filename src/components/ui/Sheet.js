import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconBadge } from './IconBadge.js';
import { IconButton } from './IconButton.js';
import { Overlay } from './Overlay.js';
import { SlideIn } from './SlideIn.js';
import { Inline } from './Stack.js';
import { Text } from './Text.js';
import { useFontScale, useIsNarrow, useIsWide } from './useIsWide.js';
import { createStyles, useTheme } from '../../theme/index.js';

const DIALOG_WIDTH = 480;
// The header does not scroll, so it must leave room for the content.
const HEADER_FONT_SCALE = 1.4;

/**
 * A bottom sheet on phones; on wide windows a centred dialog or a side panel (`variant`).
 * @param {object} props
 * @param {boolean} [props.isOpen] Defaults to true, for a sheet that is mounted conditionally.
 * @param {() => void} props.onClose
 * @param {string} props.title
 * @param {'dialog'|'panel'} [props.variant]
 * @param {import('react').ReactNode} [props.footer] Buttons, laid out in a row.
 * @param {boolean} [props.isScrollable] False gives an unpadded, tall body for a list.
 */
export function Sheet({
  isOpen = true,
  onClose,
  onDismissed,
  title,
  subtitle,
  icon,
  tone,
  variant = 'dialog',
  footer,
  isScrollable = true,
  hostsConfirmations,
  children,
}) {
  const styles = useStyles();
  const { sizes, spacing } = useTheme();
  const fontScale = useFontScale();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  const layout = useIsWide() ? variant : 'bottom';
  if (!isOpen) {
    return null;
  }
  const safeArea = {
    paddingTop: layout === 'panel' ? insets.top : 0,
    paddingBottom: Math.max(layout === 'dialog' ? 0 : insets.bottom, spacing.lg),
  };

  return (
    <Overlay
      label={title}
      onClose={onClose}
      onDismissed={onDismissed}
      hostsConfirmations={hostsConfirmations}
      style={[styles[`${layout}Layer`], layout !== 'panel' && { paddingTop: insets.top + 24 }]}
    >
      <SlideIn
        axis={layout === 'panel' ? 'x' : 'y'}
        style={[
          styles.surface,
          styles[layout],
          layout !== 'bottom' && {
            width: (layout === 'panel' ? sizes.panel : DIALOG_WIDTH) * fontScale,
          },
          !isScrollable && layout !== 'panel' && styles.tall,
          safeArea,
        ]}
      >
        <Inline gap="md" style={styles.header}>
          {icon && !isNarrow && <IconBadge icon={icon} tone={tone} />}
          <View style={[styles.titles, Boolean(subtitle) && styles.subtitled]}>
            <Text variant="heading" headingLevel={2} maxFontSizeMultiplier={HEADER_FONT_SCALE}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="secondary" maxFontSizeMultiplier={HEADER_FONT_SCALE}>
                {subtitle}
              </Text>
            )}
          </View>
          <IconButton icon="x" label="Close" color="caption" onPress={() => onClose()} />
        </Inline>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            // On iOS a bounce would cancel the vertical strokes of a signature.
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.list}>{children}</View>
        )}
        {footer && (
          <Inline shouldWrap style={styles.footer}>
            {footer}
          </Inline>
        )}
      </SlideIn>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, radius, shadows, spacing }) => ({
  bottomLayer: { justifyContent: 'flex-end', alignItems: 'center' },
  dialogLayer: { justifyContent: 'center', alignItems: 'center', paddingBottom: spacing.xl },
  panelLayer: { alignItems: 'flex-end' },
  surface: { flexShrink: 1, backgroundColor: colors.card, boxShadow: shadows.overlay },
  bottom: {
    width: '100%',
    maxWidth: 640,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  dialog: { maxHeight: 760, paddingHorizontal: spacing.xs, borderRadius: radius.sheet },
  panel: { flexGrow: 1, paddingHorizontal: spacing.sm },
  tall: { height: 620 },
  header: { padding: spacing.xs, paddingLeft: spacing.lg, paddingTop: spacing.md },
  titles: { flex: 1 },
  subtitled: { paddingVertical: spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  list: { flex: 1 },
  footer: { justifyContent: 'flex-end', paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
