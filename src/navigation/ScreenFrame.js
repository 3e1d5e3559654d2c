import { createContext, useContext } from 'react';

import { FocusScope } from './FocusScope.js';
import { ErrorBoundary } from '../components/ErrorBoundary.js';
import { DetailPage, PageContext, SkeletonList, TabPage } from '../components/ui/index.js';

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
