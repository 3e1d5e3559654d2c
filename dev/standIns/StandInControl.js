import { useState, useSyncExternalStore } from 'react';
import { View } from 'react-native';

import { Card, Divider, Icon, ListRow, Touchable } from '../../src/components/ui/index.js';
import { createStyles } from '../../src/theme/index.js';

const TAB_WIDTH = 12;

function ChoiceList({ label, choice, onSelected }) {
  const selectedValue = useSyncExternalStore(choice.subscribe, choice.getValue);
  return (
    <View role="radiogroup" aria-label={label}>
      {Object.entries(choice.options).map(([value, option]) => (
        <ListRow
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          title={option.label}
          isSelected={value === selectedValue}
          hasChevron={false}
          onPress={() => {
            choice.setValue(value);
            onSelected();
          }}
        />
      ))}
    </View>
  );
}

/** A tab narrower than the page margin, so that it covers none of the app's controls. */
export function StandInControl({ positionChoice, cameraChoice }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);

  return (
    <View role="region" aria-label="Development tools" style={styles.anchor}>
      <Touchable
        aria-label="Simulated position and camera"
        aria-expanded={isOpen}
        style={styles.tab}
        activeStyle={styles.activeTab}
        onPress={() => setIsOpen(!isOpen)}
      >
        <Icon name="map-pin" size={10} color="onInverse" />
      </Touchable>
      {isOpen && (
        <Card isPadded={false} style={styles.menu}>
          <ChoiceList label="Position" choice={positionChoice} onSelected={closeMenu} />
          <Divider />
          <ChoiceList label="Camera" choice={cameraChoice} onSelected={closeMenu} />
        </Card>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, shadows, spacing }) => ({
  anchor: {
    position: 'absolute',
    top: '25%',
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
  menu: { width: 240, boxShadow: shadows.overlay },
}));
