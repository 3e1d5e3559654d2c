import { useQuery } from '@tanstack/react-query';

import { useApi } from '../context/ApiContext';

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
    staleTime: Infinity,
  };
}

export function useTemplateVersion(templateId, version) {
  const api = useApi();
  return useQuery({
    ...createTemplateVersionQuery(api, templateId, version),
    enabled: Boolean(templateId && version),
  });
}
