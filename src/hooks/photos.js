import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAdapters } from '../context/AdaptersContext.js';
import { useServices } from '../context/ServicesContext.js';
import { TRANSFER_TIMEOUT_MS } from '../services/api/httpClient.js';
import { ignoreError } from '../utils/async.js';
import { createId } from '../utils/ids.js';

const DOWNLOAD_CACHE_TIME_MS = 5 * 60_000;

/**
 * Returns a photo's `uri`: the device's file while it waits to be sent, otherwise a download.
 *
 * @param {'thumbnail' | 'full'} size
 */
export function usePhotoUri(photoKey, size) {
  const { photos } = useAdapters();
  const { api, userId } = useServices();

  // Never cached, because the queue deletes the file after its upload.
  const fileQuery = useQuery({
    queryKey: ['photoFiles', photoKey, size],
    queryFn: () => photos.getUri(userId, photoKey),
    gcTime: 0,
    meta: { persist: false },
  });
  const downloadQuery = useQuery({
    queryKey: ['photoDownloads', photoKey, size],
    queryFn: async ({ signal }) => {
      const params = size === 'thumbnail' ? { size } : {};
      const config = { params, signal, responseType: 'blob', timeout: TRANSFER_TIMEOUT_MS };
      return photos.convertToUri(await api.get(`/photos/${photoKey}`, config));
    },
    enabled: !fileQuery.isPending && !fileQuery.data,
    staleTime: (query) => (query.state.data ? 'static' : 0),
    gcTime: DOWNLOAD_CACHE_TIME_MS,
    meta: { persist: false },
  });

  const uri = fileQuery.data ?? downloadQuery.data;
  return { uri, hasFailed: !uri && downloadQuery.isError, retry: downloadQuery.refetch };
}

/** Returns the actions on the signed-in user's photo files. */
export function usePhotoFiles() {
  const { photos } = useAdapters();
  const { userId } = useServices();

  return useMemo(
    () => ({
      /** Moves a captured image to durable storage and resolves to its photo key. */
      async savePhoto(image) {
        const photoKey = createId();
        await photos.save(userId, photoKey, image);
        return photoKey;
      },
      // A file that remains only takes up space.
      removePhoto: (photoKey) => photos.remove(userId, photoKey).catch(ignoreError),
    }),
    [photos, userId],
  );
}
