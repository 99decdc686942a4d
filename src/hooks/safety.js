import { useQuery } from '@tanstack/react-query';
import { withAreaName } from '../../rules/neighbourhood';
import { safetyReportInput } from '../../rules/safety';
import { safetyApi } from '../services/safety';
import { useRefresh } from './changes';
import { useServerForm } from './forms';
import { usePagedQuery } from './paging';

const meta = { stored: true, live: true };
const reportFormInput = withAreaName(safetyReportInput);

export const useRefreshSafety = () => useRefresh(['safety']);

export const useAreaScore = (areaKey) =>
  useQuery({
    queryKey: ['safety', 'score', areaKey],
    queryFn: () => safetyApi.score(areaKey),
    meta,
  });

export const isNoArea = ({ error }) => Boolean(error?.fields?.areaKey);

export const useSafetyReports = (areaKey) =>
  usePagedQuery({
    queryKey: ['safety', 'reports', areaKey],
    fetchPage: (page) => safetyApi.reports({ areaKey, ...page }),
    meta,
  });

export const useSafetyReportForm = ({ areaKey = null, areaName = '', onDone }) => {
  const refresh = useRefreshSafety();
  return useServerForm({
    schema: reportFormInput,
    defaultValues: {
      areaKey,
      areaName,
      category: null,
      severity: null,
      timeOfDay: null,
      text: '',
      photo: null,
    },
    draftKey: `safety-report/${areaKey ?? 'anywhere'}`,
    send: safetyApi.file,
    onDone: (report) => {
      refresh();
      onDone(report);
    },
  });
};
