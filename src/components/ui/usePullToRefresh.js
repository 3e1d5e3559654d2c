import { useRef, useState } from 'react';
import { Platform, RefreshControl, View } from 'react-native';

import { createStyles, useTheme } from '../../theme/index.js';
import { Icon } from './Icon.js';
import { Spinner } from './Spinner.js';

const TRIGGER_DISTANCE = 56;
const PULL_RESISTANCE = 0.5;
// A query that is paused offline never settles; the indicator stops after this timeout.
const INDICATOR_TIMEOUT_MS = 8000;

/** RefreshControl does nothing in browsers. The scroll view arrives as `children`. */
function TouchRefreshControl({ scrollOffsetRef, refreshing, onRefresh, children, style }) {
  const styles = useStyles();
  const startYRef = useRef(null);
  const [distance, setDistance] = useState(0);
  const getTouchY = (event) => event.nativeEvent.touches[0].pageY;

  function trackPull(event) {
    if (startYRef.current !== null) {
      const pulledDistance = (getTouchY(event) - startYRef.current) * PULL_RESISTANCE;
      setDistance(Math.min(Math.max(pulledDistance, 0), TRIGGER_DISTANCE));
    }
  }

  function endPull() {
    if (distance === TRIGGER_DISTANCE && !refreshing) {
      onRefresh();
    }
    startYRef.current = null;
    setDistance(0);
  }

  return (
    <View
      style={[styles.container, style]}
      onTouchStart={(event) => {
        startYRef.current = scrollOffsetRef.current <= 0 ? getTouchY(event) : null;
      }}
      onTouchMove={trackPull}
      onTouchEnd={endPull}
      onTouchCancel={endPull}
    >
      <View style={[styles.indicator, { height: refreshing ? TRIGGER_DISTANCE : distance }]}>
        {refreshing && <Spinner label="Refreshing" />}
        {!refreshing && distance > 0 && (
          <Icon name={distance === TRIGGER_DISTANCE ? 'refresh-cw' : 'arrow-down'} color="accent" />
        )}
      </View>
      {children}
    </View>
  );
}

/** Returns the ScrollView or FlatList props that call `onRefresh` (async) on a downward pull. */
export function usePullToRefresh(onRefresh) {
  const { colors } = useTheme();
  const scrollOffsetRef = useRef(0);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    setIsRefreshing(true);
    const timer = setTimeout(() => setIsRefreshing(false), INDICATOR_TIMEOUT_MS);
    try {
      await onRefresh();
    } finally {
      clearTimeout(timer);
      setIsRefreshing(false);
    }
  }

  if (!onRefresh) {
    return {};
  }
  const controlProps = { refreshing: isRefreshing, onRefresh: refreshContent };
  if (Platform.OS !== 'web') {
    return {
      refreshControl: (
        <RefreshControl {...controlProps} tintColor={colors.caption} colors={[colors.accent]} />
      ),
    };
  }
  return {
    refreshControl: <TouchRefreshControl {...controlProps} scrollOffsetRef={scrollOffsetRef} />,
    scrollEventThrottle: 50,
    onScroll: (event) => {
      scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
    },
  };
}

const useStyles = createStyles(() => ({
  container: { flexGrow: 1, flexShrink: 1 },
  indicator: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
}));
