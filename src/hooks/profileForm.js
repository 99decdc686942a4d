import { profileChanges } from '../../rules/accounts';
import { toast } from '../utils/toast';
import { useMe, useSaveProfile } from './accounts';
import { useServerForm } from './forms';
import { useGoBack } from './navigation';

/** A form that edits the named fields of my profile, and then goes back. */
export const useProfileForm = (names) => {
  const me = useMe();
  const goBack = useGoBack();
  return useServerForm({
    schema: profileChanges,
    defaultValues: Object.fromEntries(names.map((name) => [name, me[name]])),
    send: useSaveProfile(),
    onDone: () => {
      toast.done('Saved');
      goBack();
    },
  });
};
