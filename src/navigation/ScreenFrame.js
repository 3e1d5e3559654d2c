import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorBoundary } from '../components/ErrorBoundary.js';
import { DetailPage, PageContext, SkeletonList, TabPage } from '../components/ui/index.js';

/** In a browser, a covered screen stays in the document and would otherwise take keyboard focus. */
function FocusScope({ children }) {
  return (
    <View inert={!useIsFocused()} style={styles.scope}>
      {children}
    </View>
  );
}

const FallbackPageContext = createContext(null);

/** The current screen's page with a skeleton, shown while its code loads. */
export function ScreenPlaceholder() {
  return useContext(FallbackPageContext)(<SkeletonList rowCount={6} />);
}

/** Gives one screen its PageContext and an error boundary. */
export function ScreenFrame({ title, isTab = false, children, ...pageContext }) {
  const Page = isTab ? TabPage : DetailPage;
  const renderPage = (content) => (
    <Page title={title} width="full">
      {content}
    </Page>
  );
  return (
    <PageContext.Provider value={pageContext}>
      <FallbackPageContext.Provider value={renderPage}>
        <FocusScope>
          <ErrorBoundary renderPage={renderPage}>{children}</ErrorBoundary>
        </FocusScope>
      </FallbackPageContext.Provider>
    </PageContext.Provider>
  );
}

const styles = StyleSheet.create({ scope: { flex: 1 } });
