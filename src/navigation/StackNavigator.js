import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PanelFrame } from './PanelFrame.js';
import { ScreenFrame } from './ScreenFrame.js';
import { isTabScreen } from './screenList.js';
import { Sidebar } from './Sidebar.js';
import { TabNavigator } from './TabNavigator.js';
import { useHasSidebar, useIsWide } from '../components/ui/index.js';
import { ROUTES } from '../config/routes.js';
import { createStyles } from '../theme/index.js';

const Stack = createNativeStackNavigator();

/** Keeps the sidebar beside every screen of the stack. */
function Shell({ tabScreens, children }) {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const hasSidebar = useHasSidebar() && tabScreens.length > 0;
  return (
    <View style={[styles.shell, { paddingLeft: left, paddingRight: right }]}>
      {hasSidebar && <Sidebar screens={tabScreens.filter((screen) => !screen.isPhoneOnly)} />}
      <View role="main" style={styles.main}>
        {children}
      </View>
    </View>
  );
}

/** The tabs among `screens`, with every other screen pushed above them. */
export function StackNavigator({ screens }) {
  const styles = useStyles();
  const isWide = useIsWide();
  const tabScreens = screens.filter(isTabScreen);
  // iOS cannot change the presentation of a mounted screen, and an iPad rotates between widths.
  const shouldOverlayPanels = isWide || Platform.isPad;
  const panelOptions = {
    presentation: 'containedTransparentModal',
    animation: 'none',
    contentStyle: styles.panelContent,
  };

  function renderScreen({ name, title, component, isPanel = false }) {
    const Frame = isPanel ? PanelFrame : ScreenFrame;
    return (
      <Stack.Screen
        key={name}
        name={name}
        component={component}
        options={{ title, ...(isPanel && shouldOverlayPanels && panelOptions) }}
        layout={({ children, navigation }) => (
          <Frame title={title} onBack={navigation.goBack}>
            {children}
          </Frame>
        )}
      />
    );
  }

  return (
    <Shell tabScreens={tabScreens}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {tabScreens.length > 0 && (
          <Stack.Screen name={ROUTES.Tabs}>
            {() => <TabNavigator screens={tabScreens} />}
          </Stack.Screen>
        )}
        {screens.filter((screen) => !isTabScreen(screen)).map(renderScreen)}
      </Stack.Navigator>
    </Shell>
  );
}

const useStyles = createStyles(({ colors }) => ({
  shell: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  main: { flex: 1, overflow: 'hidden' },
  panelContent: { backgroundColor: colors.transparent },
}));
