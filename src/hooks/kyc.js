import { useQuery, useQueryClient } from '@tanstack/react-query';
import { kycApi } from '../services/kyc';
import { ME } from '../services/queryCache';

export const useKyc = () =>
  useQuery({ queryKey: [...ME, 'kyc'], queryFn: kycApi.state, meta: { stored: true, live: true } });

export const useSubmitKyc = () => {
  const queryClient = useQueryClient();
  return async (documents, attemptKey) => {
    await kycApi.submit(documents, attemptKey);
    await queryClient.invalidateQueries({ queryKey: ME });
  };
};
