import { useEffect, useState } from 'react';

import { useAdapters } from '../../context/AdaptersContext.js';

const LOAD_TIMEOUT_MS = 20000;

/** Tracks whether the basemap loaded. A failed one is retried when the network returns. */
export function useBasemapStatus(isRequested) {
  const { network } = useAdapters();
  const [status, setStatus] = useState('loading');

  useEffect(() => {
    if (!isRequested || status !== 'loading') {
      return undefined;
    }
    const timer = setTimeout(() => setStatus('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isRequested, status]);

  useEffect(() => {
    if (status !== 'failed') {
      return undefined;
    }
    let wasOnline = true;
    return network.subscribe((isOnline) => {
      if (isOnline && !wasOnline) {
        setStatus('loading');
      }
      wasOnline = isOnline;
    });
  }, [network, status]);

  return {
    isLoaded: status === 'loaded',
    hasFailed: status === 'failed',
    reportLoad: () => setStatus('loaded'),
    reportFailure: () => setStatus('failed'),
    retry: () => setStatus('loading'),
  };
}
