import { useQuery, useQueryClient } from '@tanstack/react-query';
import { accountsApi } from '../services/accounts';
import { ME } from '../services/queryCache';

export const useProfileQuery = () =>
  useQuery({ queryKey: ME, queryFn: accountsApi.profile, meta: { live: true } });

/** The signed-in person. Inside the navigator this is always loaded. */
export const useMe = () => useProfileQuery().data;

export const useSaveProfile = () => {
  const queryClient = useQueryClient();
  return async (changes) => queryClient.setQueryData(ME, await accountsApi.editProfile(changes));
};
