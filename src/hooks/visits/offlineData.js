import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '../../context/ApiContext.js';
import { prefetchSiteDirectory } from '../siteDirectory.js';
import { createTemplateVersionQuery, useTemplates } from '../templates.js';
import { useScheduleQuery } from './myVisits.js';

/** Returns the template of self-planned visits, undefined if there is none, and its `query`. */
export function useDefaultTemplate() {
  const query = useTemplates();
  return { template: query.data?.items.find(({ isDefault }) => isDefault), query };
}

/** Keeps on the device what visits need offline: their checklists, the default one and all sites. */
export function useOfflinePrefetch() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { data: schedule, dataUpdatedAt } = useScheduleQuery();
  const { template: defaultTemplate } = useDefaultTemplate();

  // `dataUpdatedAt` changes with every refresh, which retries whatever failed to load.
  useEffect(() => {
    const versions = (schedule?.items ?? []).map((visit) => [
      visit.templateId,
      visit.templateVersion,
    ]);
    if (defaultTemplate) {
      versions.push([defaultTemplate.id, defaultTemplate.version]);
    }
    for (const [templateId, version] of versions) {
      queryClient.prefetchQuery(createTemplateVersionQuery(api, templateId, version));
    }
    prefetchSiteDirectory(queryClient, api);
  }, [api, queryClient, schedule, dataUpdatedAt, defaultTemplate]);
}
