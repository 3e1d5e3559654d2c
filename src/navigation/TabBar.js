import { View } from 'react-native';

import { Icon, Text, Touchable } from '../components/ui/index.js';
import { ROUTES } from '../config/routes.js';
import { createStyles } from '../theme/index.js';

export function TabBar({ screens, state, navigation, insets }) {
  const styles = useStyles();
  const currentScreen = screens.find(({ name }) => name === state.routes[state.index].name);
  const selectedName = currentScreen.isUnderMore ? ROUTES.More : currentScreen.name;

  function renderTab({ name, title, icon }) {
    const isSelected = name === selectedName;
    const color = isSelected ? 'accent' : 'caption';
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={isSelected}
        onPress={() => navigation.navigate(name, undefined, { merge: true })}
        style={styles.tab}
        activeStyle={styles.activeTab}
      >
        <Icon name={icon} size={22} color={color} />
        <Text
          variant="caption"
          weight="medium"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          style={styles.label}
        >
          {title}
        </Text>
      </Touchable>
    );
  }

  return (
    <View role="tablist" aria-label="Main" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {screens.filter((screen) => !screen.isUnderMore).map(renderTab)}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: 56 },
  activeTab: { backgroundColor: colors.subtle },
  label: { fontSize: 11 },
}));
