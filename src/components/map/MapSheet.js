import { useMemo } from 'react';
import { PanResponder, View } from 'react-native';

import { createStyles } from '../../theme/index.js';
import { Touchable } from '../ui/index.js';

const MIN_DRAG_DISTANCE = 12;

/** A sheet over the bottom of a map. Pressing or dragging its handle changes `isExpanded`. */
export function MapSheet({ height, isExpanded, onExpandedChange, header, style, children }) {
  const styles = useStyles();
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
          Math.abs(dy) > Math.max(MIN_DRAG_DISTANCE, Math.abs(dx)),
        // A horizontal list in the header still scrolls.
        onShouldBlockNativeResponder: () => false,
        onPanResponderRelease(_, { dy }) {
          if (Math.abs(dy) > MIN_DRAG_DISTANCE) {
            onExpandedChange(dy < 0);
          }
        },
      }),
    [onExpandedChange],
  );

  return (
    <View style={[styles.sheet, { height }, style]}>
      <View style={styles.top} {...panHandlers}>
        {header}
        <Touchable
          aria-label={isExpanded ? 'Show more of the map' : 'Show more of the list'}
          onPress={() => onExpandedChange(!isExpanded)}
          style={styles.handle}
          activeStyle={styles.activeHandle}
        >
          <View style={styles.handleBar} />
        </Touchable>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, shadows, sizes, spacing }) => ({
  sheet: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.overlay,
  },
  top: { paddingTop: spacing.lg, userSelect: 'none' },
  handle: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    alignItems: 'center',
    width: 2 * sizes.touch,
    height: sizes.touch,
    paddingTop: spacing.sm,
  },
  activeHandle: { opacity: 0.6 },
  handleBar: { width: 36, height: 4, borderRadius: 2, backgroundColor: colors.inputBorder },
}));
