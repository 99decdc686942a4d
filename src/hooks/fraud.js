import { fraudApi } from '../services/fraud';
import { useRefresh } from './changes';
import { usePagedQuery } from './paging';

const FRAUD = ['fraud'];

// Never kept: an old "no match" could be shown at the moment before a payment.
export const useFraudSearch = (q) =>
  usePagedQuery({
    queryKey: [...FRAUD, 'search', q],
    fetchPage: (paging) => fraudApi.search({ ...paging, q }),
    gcTime: 0,
    meta: { live: true },
  });

const useMine = (name, fetchPage) =>
  usePagedQuery({ queryKey: [...FRAUD, name], fetchPage, meta: { live: true } });

export const useMyFraudReports = () => useMine('reports', fraudApi.myReports);
export const useMyFraudDisputes = () => useMine('disputes', fraudApi.myDisputes);

const useFiling = (send) => {
  const refresh = useRefresh(FRAUD);
  return async (body, attemptKey) => {
    await send(body, attemptKey);
    await refresh();
  };
};

export const useReportFraud = () => useFiling(fraudApi.report);
export const useDisputeEntry = () => useFiling(fraudApi.dispute);
