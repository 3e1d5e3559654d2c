import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ErrorBoundary.js';
import { DetailPage, OverlayProvider } from './components/ui/index.js';
import { AppProviders } from './context/AppProviders.js';
import { RootNavigator } from './navigation/RootNavigator.js';
import { ThemeProvider, useTheme } from './theme/index.js';
import { configureClock } from './utils/format.js';

function ThemedStatusBar() {
  return <StatusBar barStyle={useTheme().isDark ? 'light-content' : 'dark-content'} />;
}

const renderRecoveryPage = (content) => <DetailPage title="Daymark">{content}</DetailPage>;

/** @param {{adapters: import('./adapters/contract.js').Adapters}} props */
export function App({ adapters }) {
  configureClock(adapters.device.uses24HourClock());
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ThemeProvider>
          <ThemedStatusBar />
          <AppProviders adapters={adapters}>
            <OverlayProvider>
              {/* Inside the providers, so that unsent work keeps syncing after a render error. */}
              <ErrorBoundary renderPage={renderRecoveryPage}>
                <RootNavigator />
              </ErrorBoundary>
            </OverlayProvider>
          </AppProviders>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
