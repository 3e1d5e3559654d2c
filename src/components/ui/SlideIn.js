import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

const DURATION_MS = 180;
const DISTANCE = 32;

/** Slides its content into place along `axis` on mount, unless motion is reduced. */
export function SlideIn({ axis = 'y', style, ...viewProps }) {
  const [offset] = useState(() => new Animated.Value(DISTANCE));

  useEffect(() => {
    let isMounted = true;
    AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      if (isMounted) {
        Animated.timing(offset, {
          toValue: 0,
          duration: isReduced ? 0 : DURATION_MS,
          easing: Easing.out(Easing.cubic),
          useNativeDriver: Platform.OS !== 'web',
        }).start();
      }
    });
    return () => {
      isMounted = false;
      offset.stopAnimation();
    };
  }, [offset]);

  const transform = [axis === 'x' ? { translateX: offset } : { translateY: offset }];
  return <Animated.View style={[style, { transform }]} {...viewProps} />;
}
