import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useAdapters } from '../context/AdaptersContext.js';
import { useApi } from '../context/ApiContext.js';
import { TRANSFER_TIMEOUT_MS } from '../services/api/httpClient.js';

/**
 * @typedef {object} ImportRequest
 * @property {{id: string, formPart: import('../adapters/contract.js').FormPart}} file
 * @property {(string | null)[]} [columnFields] The server guesses them when omitted.
 * @property {string} [templateId]
 */

function postFile(api, path, { file, columnFields, templateId }, config) {
  const form = new FormData();
  form.append('file', file.formPart);
  if (columnFields) {
    form.append('columnFields', columnFields.join(','));
  }
  if (templateId) {
    form.append('templateId', templateId);
  }
  return api.post(path, form, { timeout: TRANSFER_TIMEOUT_MS, ...config });
}

/** @param {ImportRequest} request */
export function useImportPreview(request, { isEnabled }) {
  const api = useApi();
  return useQuery({
    // Outside `sites`, so that another admin's edit does not upload the file again.
    queryKey: ['siteImportPreview', request.file?.id, request.columnFields, request.templateId],
    queryFn: ({ signal }) => postFile(api, '/site-imports/preview', request, { signal }),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
    meta: { persist: false },
  });
}

/** A mutation that takes an `ImportRequest`, with the `uploadedFraction` of its file. */
export function useImportSites() {
  const api = useApi();
  const queryClient = useQueryClient();
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const mutation = useMutation({
    onMutate: () => setUploadedFraction(0),
    mutationFn: (request) =>
      postFile(api, '/site-imports', request, {
        onUploadProgress: ({ progress }) => setUploadedFraction(progress ?? 0),
      }),
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: ['sites'] });
      queryClient.invalidateQueries({ queryKey: ['visits'] });
    },
  });
  return { ...mutation, uploadedFraction };
}

export function useSaveExampleFile() {
  const api = useApi();
  const { documents } = useAdapters();
  return useMutation({
    async mutationFn() {
      const content = await api.get('/site-imports/example', { responseType: 'blob' });
      await documents.save(content, 'sites-example.csv');
    },
  });
}
