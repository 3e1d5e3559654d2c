import { useEffect, useState } from 'react';

import { Banner } from '../components/ui/index.js';
import { useAdapters } from '../context/AdaptersContext.js';

/** Offers a waiting version of the web app. It sits beside the navigation, never over a form. */
export function AppUpdateBanner({ style }) {
  const { appUpdates } = useAdapters();
  const [isUpdateWaiting, setIsUpdateWaiting] = useState(false);
  useEffect(() => appUpdates.subscribe(() => setIsUpdateWaiting(true)), [appUpdates]);

  return (
    isUpdateWaiting && (
      <Banner
        tone="accent"
        icon="refresh-cw"
        message="Update available"
        actionLabel="Reload"
        onAction={() => appUpdates.apply()}
        style={style}
      />
    )
  );
}
