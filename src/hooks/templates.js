import { useQuery } from '@tanstack/react-query';

import { usePagedList, useSaveRecord } from './records.js';
import { useApi } from '../context/ApiContext.js';

/** @typedef {import('../services/api/schema').components['schemas']['Template']} Template */

/** Every template by name, each at its newest version, as `{items}`. */
export function useTemplates({ isArchived = false } = {}) {
  const api = useApi();
  return useQuery({
    queryKey: ['templates', 'list', { isArchived }],
    queryFn: ({ signal }) => api.get('/templates', { params: { isArchived }, signal }),
  });
}

/** Versions are immutable, so their key is outside `templates` and they are fetched once. */
export function createTemplateVersionQuery(api, templateId, version) {
  return {
    queryKey: ['templateVersions', templateId, version],
    queryFn: ({ signal }) => api.get(`/templates/${templateId}/versions/${version}`, { signal }),
    // Unlike Infinity, `static` also ignores the invalidation that follows each start.
    staleTime: (query) => (query.state.data ? 'static' : 0),
  };
}

export function useTemplateVersion(templateId, version) {
  const api = useApi();
  return useQuery({
    ...createTemplateVersionQuery(api, templateId, version),
    enabled: Boolean(templateId && version),
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Template>} Idle without an ID. */
export function useTemplate(templateId) {
  const api = useApi();
  return useQuery({
    queryKey: ['templates', 'detail', templateId],
    queryFn: ({ signal }) => api.get(`/templates/${templateId}`, { signal }),
    enabled: Boolean(templateId),
    // An editor must start from the newest version, so nothing is kept once it closes.
    gcTime: 0,
    meta: { persist: false },
  });
}

/** The versions of a template, newest first. */
export function useTemplateHistory(templateId) {
  const queryKey = ['templates', 'history', templateId];
  return usePagedList(`/templates/${templateId}/versions`, {}, { queryKey });
}

export function useSaveTemplate() {
  return useSaveRecord('templates');
}
