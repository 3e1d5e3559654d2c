import { useEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHardwareBack } from '../../hooks/useHardwareBack.js';
import { createStyles } from '../../theme/index.js';
import { MapSheet } from '../map/MapSheet.js';
import { MapView } from '../map/MapView.js';
import {
  AccountButton,
  Inline,
  QueryView,
  SearchField,
  SkeletonList,
  Stack,
  Text,
  useFontScale,
  useIsWide,
  usePageContext,
} from '../ui/index.js';

const COLLAPSED_SHEET_RATIO = 0.42;
// Fits an error with its Retry button.
const MIN_SHEET_HEIGHT = 290;
const PANEL_WIDTH = 340;
const SEARCH_BAR_HEIGHT = 68;
const CARD_WIDTH = 400;
const CARD_CLEARANCE = 200;

function TitleRow({ title, status, variant }) {
  const styles = useStyles();
  return (
    <Inline shouldWrap style={styles.titleRow}>
      <Text variant={variant} headingLevel={1}>
        {title}
      </Text>
      {status}
    </Inline>
  );
}

function WideLayout({ title, status, search, banner, filters, list, card, mapProps }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = usePageContext().hasTabBar ? 0 : insets.bottom;
  const width = PANEL_WIDTH * Math.min(useFontScale(), 1.5);
  const padding = { top: insets.top, bottom: bottomInset + (card ? CARD_CLEARANCE : 0) };
  return (
    <View style={styles.wide}>
      <View style={[styles.panel, { width, paddingTop: insets.top, paddingBottom: bottomInset }]}>
        <Stack gap="sm" style={styles.panelHeader}>
          <TitleRow title={title} status={status} variant="title" />
          <Inline style={styles.gutter}>
            <SearchField {...search} style={styles.fill} />
            <AccountButton />
          </Inline>
          {filters}
          {banner}
        </Stack>
        {list}
      </View>
      <MapView {...mapProps} shouldCluster hasControls padding={padding} style={styles.fill}>
        {card && <View style={[styles.floatingCard, { marginBottom: bottomInset }]}>{card}</View>}
      </MapView>
    </View>
  );
}

function PhoneLayout({
  title,
  status,
  search,
  banner,
  filters,
  list,
  card,
  onCardClose,
  mapProps,
}) {
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top;
  const [height, setHeight] = useState(0);
  const [cardHeight, setCardHeight] = useState(0);
  const [isExpanded, setIsExpanded] = useState(false);
  const top = topInset + SEARCH_BAR_HEIGHT;
  const collapsedHeight = Math.max(Math.round(height * COLLAPSED_SHEET_RATIO), MIN_SHEET_HEIGHT);
  const hasCard = Boolean(card);
  const padding = { top, bottom: hasCard ? cardHeight : collapsedHeight };

  useHardwareBack(isExpanded && !hasCard, () => setIsExpanded(false));

  useEffect(() => {
    if (hasCard) {
      Keyboard.dismiss();
    }
  }, [hasCard]);

  function showSearchResults() {
    onCardClose();
    setIsExpanded(true);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View
        style={styles.fill}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        <MapView {...mapProps} shouldCluster hasControls padding={padding} style={styles.fill} />
        <Inline style={[styles.searchBar, { top: topInset }]}>
          <View style={styles.searchField}>
            <SearchField {...search} onFocus={showSearchResults} />
          </View>
          <AccountButton />
        </Inline>
        {/* The sheet stays mounted behind a card, which keeps the list's scroll position. */}
        <MapSheet
          style={card && styles.hidden}
          height={isExpanded ? height - top : collapsedHeight}
          isExpanded={isExpanded}
          onExpandedChange={setIsExpanded}
          header={
            <Stack gap="xs" style={styles.sheetHeader}>
              <TitleRow title={title} status={status} variant="heading" />
              {filters}
              {banner}
            </Stack>
          }
        >
          {list}
        </MapSheet>
        {card && (
          <ScrollView
            style={styles.dockedCard}
            onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
          >
            {card}
            {banner}
          </ScrollView>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

/**
 * A searchable list of people beside a map, or on phones in a sheet over it.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {import('react').ReactNode} props.status Shown opposite the title.
 * @param {{label: string, value: string, onChangeText: Function}} props.search
 * @param {import('react').ReactNode} [props.filters]
 * @param {import('react').ReactNode} props.banner
 * @param {object} props.query Its loading and error states replace the list.
 * @param {import('react').ReactNode} props.list
 * @param {import('react').ReactNode} [props.card] The selected person.
 * @param {() => void} props.onCardClose
 * @param {object} props.mapProps Passed to `MapView`.
 */
export function PeopleMapLayout({ query, list, ...layoutProps }) {
  const styles = useStyles();
  const Layout = useIsWide() ? WideLayout : PhoneLayout;
  useHardwareBack(Boolean(layoutProps.card), layoutProps.onCardClose);
  const listContent = query.data ? (
    list
  ) : (
    <ScrollView tabIndex={0}>
      <QueryView query={query} skeleton={<SkeletonList hasAvatar style={styles.skeleton} />} />
    </ScrollView>
  );
  return <Layout {...layoutProps} list={listContent} />;
}

const useStyles = createStyles(({ colors, radius, shadows, spacing }) => ({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  skeleton: { borderWidth: 0 },
  wide: { flex: 1, flexDirection: 'row' },
  gutter: { paddingHorizontal: spacing.lg },
  titleRow: { justifyContent: 'space-between', minHeight: 32, paddingHorizontal: spacing.lg },
  panel: {
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.card,
  },
  panelHeader: { paddingTop: 20, paddingBottom: spacing.sm },
  sheetHeader: { paddingBottom: spacing.xs },
  searchBar: { position: 'absolute', right: 0, left: 0, margin: spacing.md },
  searchField: { flex: 1, borderRadius: radius.control, boxShadow: shadows.floating },
  floatingCard: {
    position: 'absolute',
    bottom: spacing.xxl,
    left: spacing.lg,
    width: CARD_WIDTH,
    maxWidth: '90%',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.overlay,
  },
  dockedCard: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    maxHeight: '60%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.overlay,
  },
}));
