import { useRef, useState } from 'react';
import { Platform, RefreshControl, StyleSheet, View } from 'react-native';

import { Icon } from './Icon.js';
import { Spinner } from './Spinner.js';
import { useTheme } from '../../theme/index.js';

const TRIGGER_DISTANCE = 56;
const PULL_RESISTANCE = 0.5;
// A query that is paused offline never settles; the indicator stops after this timeout.
const INDICATOR_TIMEOUT_MS = 8000;

function PullIndicator({ distance, isRefreshing }) {
  return (
    <View style={[styles.indicator, { height: isRefreshing ? TRIGGER_DISTANCE : distance }]}>
      {isRefreshing && <Spinner label="Refreshing" />}
      {!isRefreshing && distance > 0 && (
        <Icon name={distance === TRIGGER_DISTANCE ? 'refresh-cw' : 'arrow-down'} color="accent" />
      )}
    </View>
  );
}

/** RefreshControl does nothing in browsers, so these scroll view props track the pull. */
function useTouchPullProps({ isRefreshing, onRefresh }) {
  const scrollOffsetRef = useRef(0);
  const startYRef = useRef(null);
  const [distance, setDistance] = useState(0);
  const getTouchY = (event) => event.nativeEvent.changedTouches[0].pageY;

  function measurePull(event) {
    if (startYRef.current === null) {
      return 0;
    }
    const pulledDistance = (getTouchY(event) - startYRef.current) * PULL_RESISTANCE;
    return Math.min(Math.max(pulledDistance, 0), TRIGGER_DISTANCE);
  }

  function endPull(event) {
    // After a quick pull, `distance` may not have been rendered yet.
    if (measurePull(event) === TRIGGER_DISTANCE && !isRefreshing) {
      onRefresh();
    }
    startYRef.current = null;
    setDistance(0);
  }

  return {
    // React Native for Web renders this element above the content, inside the scroll view.
    refreshControl: <PullIndicator distance={distance} isRefreshing={isRefreshing} />,
    scrollEventThrottle: 50,
    onScroll: (event) => {
      scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
    },
    onTouchStart: (event) => {
      startYRef.current = scrollOffsetRef.current <= 0 ? getTouchY(event) : null;
    },
    onTouchMove: (event) => setDistance(measurePull(event)),
    onTouchEnd: endPull,
    onTouchCancel: endPull,
  };
}

/** Returns the ScrollView or FlatList props that call `onRefresh` (async) on a downward pull. */
export function usePullToRefresh(onRefresh) {
  const { colors } = useTheme();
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

  const touchPullProps = useTouchPullProps({ isRefreshing, onRefresh: refreshContent });
  if (!onRefresh) {
    return {};
  }
  if (Platform.OS === 'web') {
    return touchPullProps;
  }
  return {
    refreshControl: (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshContent}
        tintColor={colors.caption}
        colors={[colors.accent]}
      />
    ),
  };
}

const styles = StyleSheet.create({
  indicator: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
