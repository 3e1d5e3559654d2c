import { Suspense } from 'react';

import { ErrorBoundary } from '../components/ErrorBoundary.js';
import { DetailPage, PageContext, SkeletonList, TabPage } from '../components/ui/index.js';

/** Gives one screen its PageContext, a placeholder while its code loads, and an error boundary. */
export function ScreenFrame({ title, isTab = false, children, ...pageContext }) {
  const Page = isTab ? TabPage : DetailPage;
  return (
    <PageContext.Provider value={pageContext}>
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
    </PageContext.Provider>
  );
}
