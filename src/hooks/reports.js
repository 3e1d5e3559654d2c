import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { keepDataOfRange, usePagedList } from './records.js';
import { useAdapters } from '../context/AdaptersContext.js';
import { useApi } from '../context/ApiContext.js';
import { TRANSFER_TIMEOUT_MS } from '../services/api/httpClient.js';
import { toDateKey } from '../utils/dates.js';

// The keys are outside `visits`: every visit step of the team would otherwise recompute a report.
const QUERY_OPTIONS = { staleTime: 0, gcTime: 5 * 60_000, meta: { persist: false } };
const PAGE_SIZE = 50;
const MAX_FILE_NAME_SITE_LENGTH = 50;

/** `range` is `{from, to}`, inclusive `yyyy-MM-dd` days, here and below. */
export function useReportSummary(range) {
  const api = useApi();
  return useQuery({
    queryKey: ['reports', 'summary', range],
    queryFn: ({ signal }) => api.get('/reports/summary', { params: range, signal }),
    ...QUERY_OPTIONS,
  });
}

/**
 * While a search or sort loads, the previous rows of the same range stay.
 * @param {'people'|'sites'|'distances'} name
 */
export function useReportTable(name, range, { search, sort, limit = PAGE_SIZE }) {
  const options = { search, sort, limit };
  return usePagedList(
    `/reports/${name}`,
    { ...range, ...options },
    {
      queryKey: ['reports', name, range, options],
      placeholderData: keepDataOfRange(range),
      ...QUERY_OPTIONS,
    },
  );
}

export function useRefetchReports() {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: ['reports'] }, { cancelRefetch: false }),
    [queryClient],
  );
}

function useDownload() {
  const api = useApi();
  const { documents } = useAdapters();
  return async (path, params, fileName) => {
    const config = { params, responseType: 'blob', timeout: TRANSFER_TIMEOUT_MS };
    await documents.save(await api.get(path, config), fileName);
  };
}

/** A mutation that takes 'visits', 'answers' or 'distances'. */
export function useSaveExport(range) {
  const downloadFile = useDownload();
  return useMutation({
    mutationFn: (name) =>
      downloadFile(`/exports/${name}`, range, `${name}-${range.from}-to-${range.to}.csv`),
  });
}

export function useSaveVisitReport(visit) {
  const downloadFile = useDownload();
  const { device } = useAdapters();
  return useMutation({
    mutationFn() {
      // A file name holds 255 bytes, and a character takes up to four.
      const siteName = [...visit.site.name].slice(0, MAX_FILE_NAME_SITE_LENGTH).join('');
      const fileName = `Visit report ${toDateKey(visit.verifiedAt ?? visit.scheduledStart)} ${siteName}.pdf`;
      const clockHours = device.uses24HourClock() ? 24 : 12;
      return downloadFile(`/visits/${visit.id}/report`, { clockHours }, fileName);
    },
  });
}
