import { useRef } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ErrorBoundary.js';
import { DetailPage, OverlayProvider, showToast } from './components/ui/index.js';
import { AppProviders } from './context/AppProviders.js';
import { RootNavigator } from './navigation/RootNavigator.js';
import { ThemeProvider, useTheme } from './theme/index.js';
import { configureClock } from './utils/format.js';

function ThemedStatusBar() {
  return <StatusBar barStyle={useTheme().isDark ? 'light-content' : 'dark-content'} />;
}

function showRejectionToast({ title, subject }) {
  showToast({
    // An error toast would cover the banner that offers Review.
    tone: 'warning',
    message: `${title} not sent: ${subject}. It’s kept on this device.`,
  });
}

const renderRecoveryPage = (content) => <DetailPage title="Daymark">{content}</DetailPage>;

/** @param {{adapters: import('./adapters/contract.js').Adapters}} props */
export function App({ adapters }) {
  // Held here because AppProviders remounts the navigator whenever the user changes.
  const launchRef = useRef({});
  configureClock(adapters.device.uses24HourClock());
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ThemeProvider>
          <ThemedStatusBar />
          <OverlayProvider>
            <ErrorBoundary renderPage={renderRecoveryPage}>
              <AppProviders adapters={adapters} onOperationRejected={showRejectionToast}>
                <RootNavigator launchRef={launchRef} />
              </AppProviders>
            </ErrorBoundary>
          </OverlayProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
