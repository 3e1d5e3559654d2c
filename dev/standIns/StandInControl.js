import { useState, useSyncExternalStore } from 'react';
import { View } from 'react-native';

import { Card, Icon, ListRow, Touchable } from '../../src/components/ui/index.js';
import { createStyles } from '../../src/theme/index.js';
import { POSITION_MODES } from './simulatedLocation.js';

const TAB_WIDTH = 12;

/** A tab narrower than the page margin, so that it covers none of the app's controls. */
export function PositionControl({ simulation }) {
  const styles = useStyles();
  const mode = useSyncExternalStore(simulation.subscribe, simulation.getMode);
  const [isOpen, setIsOpen] = useState(false);

  function selectMode(nextMode) {
    simulation.setMode(nextMode);
    setIsOpen(false);
  }

  return (
    <View role="region" aria-label="Development tools" style={styles.anchor}>
      <Touchable
        aria-label={`Simulated position: ${POSITION_MODES[mode].label}`}
        aria-expanded={isOpen}
        style={styles.tab}
        activeStyle={styles.activeTab}
        onPress={() => setIsOpen(!isOpen)}
      >
        <Icon name="map-pin" size={10} color="onInverse" />
      </Touchable>
      {isOpen && (
        <Card
          isPadded={false}
          role="radiogroup"
          aria-label="Simulated position"
          style={styles.menu}
        >
          {Object.entries(POSITION_MODES).map(([value, { label }]) => (
            <ListRow
              key={value}
              role="radio"
              aria-checked={value === mode}
              title={label}
              isSelected={value === mode}
              hasChevron={false}
              onPress={() => selectMode(value)}
            />
          ))}
        </Card>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, shadows, spacing }) => ({
  anchor: {
    position: 'absolute',
    top: '40%',
    left: 0,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  tab: {
    width: TAB_WIDTH,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: radius.small,
    borderBottomRightRadius: radius.small,
    backgroundColor: colors.caption,
  },
  activeTab: { backgroundColor: colors.inverse },
  menu: { width: 200, boxShadow: shadows.overlay },
}));
