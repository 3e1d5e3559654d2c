import { useIsFocused } from '@react-navigation/native';
import { Suspense } from 'react';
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

/** Gives one screen its PageContext, a placeholder while its code loads, and an error boundary. */
export function ScreenFrame({ title, isTab = false, children, ...pageContext }) {
  const Page = isTab ? TabPage : DetailPage;
  return (
    <PageContext.Provider value={pageContext}>
      <FocusScope>
        <ErrorBoundary renderPage={(content) => <Page title={title}>{content}</Page>}>
          <Suspense
            fallback={
              <Page title={title} width="full">
                <SkeletonList rowCount={6} />
              </Page>
            }
          >
            {children}
          </Suspense>
        </ErrorBoundary>
      </FocusScope>
    </PageContext.Provider>
  );
}

const styles = StyleSheet.create({ scope: { flex: 1 } });
