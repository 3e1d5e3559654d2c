import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import { memo, useEffect, useRef } from 'react';

import { AppUpdateBanner } from './AppUpdateBanner.js';
import { ScreenFrame } from './ScreenFrame.js';
import { TabBar } from './TabBar.js';
import { useHasSidebar } from '../components/ui/index.js';
import { ROUTES } from '../config/routes.js';
import { useAuth } from '../context/AuthContext.js';

const Tab = createBottomTabNavigator();

function TabFrame({ screen, navigation, children }) {
  const hasTabBar = !useHasSidebar();
  const { user } = useAuth();
  const hasBackButton = hasTabBar && screen.isUnderMore;
  const account = { name: user.name, onPress: () => navigation.navigate(ROUTES.Profile) };
  return (
    <ScreenFrame
      isTab
      title={screen.title}
      hasTabBar={hasTabBar}
      account={hasTabBar && !hasBackButton ? account : undefined}
      onBack={hasBackButton ? () => navigation.navigate(ROUTES.More) : undefined}
    >
      {children}
    </ScreenFrame>
  );
}

/**
 * Opens the tab that a pushed screen asked for, once that screen has been popped. Doing both in
 * one step would replace the previous tab's entry in the browser's history.
 */
function useTabRequest() {
  const navigation = useNavigation();
  const tabRequest = useRoute().params?.tabRequest;
  const handledRequestsRef = useRef(new WeakSet());
  useEffect(() => {
    if (!tabRequest || handledRequestsRef.current.has(tabRequest)) {
      return undefined;
    }
    const timer = setTimeout(() => {
      handledRequestsRef.current.add(tabRequest);
      navigation.navigate(ROUTES.Tabs, tabRequest);
    });
    return () => clearTimeout(timer);
  }, [navigation, tabRequest]);
}

// Memoized, because the stack renders it again whenever a screen is pushed or popped.
export const TabNavigator = memo(function TabNavigator({ screens }) {
  useTabRequest();
  const hasSidebar = useHasSidebar();
  const renderTabBar = (props) =>
    hasSidebar ? null : (
      <>
        <AppUpdateBanner style={{ borderRadius: 0 }} />
        <TabBar {...props} screens={screens} />
      </>
    );
  const renderFrame = ({ route, navigation, children }) => (
    <TabFrame screen={screens.find(({ name }) => name === route.name)} navigation={navigation}>
      {children}
    </TabFrame>
  );
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      tabBar={renderTabBar}
      screenLayout={renderFrame}
      screenOptions={{ headerShown: false }}
    >
      {screens.map((screen) => (
        <Tab.Screen
          key={screen.name}
          name={screen.name}
          component={screen.component}
          options={{ title: screen.title }}
        />
      ))}
    </Tab.Navigator>
  );
});
