import { useMutation, useQuery } from '@tanstack/react-query';
import { links } from '../../rules/links';
import { dateInIndia } from '../../rules/time';
import { useParts } from '../context/parts';
import { privacyApi } from '../services/privacy';
import { session } from '../services/session';
import { toast } from '../utils/toast';

/** Nothing until it has loaded, or if the operator has named nobody. */
export const useGrievanceContact = () =>
  useQuery({
    queryKey: ['privacy', 'contact'],
    queryFn: privacyApi.grievanceContact,
    meta: { stored: true },
  }).data?.contact;

export const useDataDownload = () => {
  const { shareFile } = useParts();
  return useMutation({
    mutationFn: async () =>
      shareFile({
        name: `My Pakka data ${dateInIndia(new Date())}.json`,
        mimeType: 'application/json',
        bytes: new TextEncoder().encode(JSON.stringify(await privacyApi.exportData(), null, 2)),
      }),
    onError: toast.failed,
  });
};

export const useCameToDelete = () => useParts().addressBar?.isAt(links.deleteAccount) ?? false;

export const useAccountDeletion = () => {
  const { addressBar } = useParts();
  return useMutation({
    mutationFn: privacyApi.deleteAccount,
    onSuccess: async () => {
      // Or whoever signs in next would be offered deletion first.
      addressBar?.clear();
      await session.forget();
      toast.done('Your account is deleted');
    },
    onError: toast.failed,
  });
};
