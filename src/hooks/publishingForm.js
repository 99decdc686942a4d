import { useNavigation } from '@react-navigation/native';
import { toast } from '../utils/toast';
import { useServerForm } from './forms';
import { useGoBack } from './navigation';

/**
 * The form that makes a listing or an item, or edits `record`. `blank` holds every field's empty
 * value. A new one by someone not yet verified is saved as a draft, and leads to verification.
 */
export const usePublishingForm = ({ view, schema, blank, record, draftKey }) => {
  const navigation = useNavigation();
  const goBack = useGoBack();

  const afterCreating = (saved) => {
    if (saved.status !== 'draft') return navigation.replace(view.routes.one, { id: saved.id });
    toast.done('Saved as a draft');
    return navigation.replace('Kyc', { need: view.hooks.lifecycle.badgeNeeded(saved) });
  };

  const afterEditing = () => {
    toast.done('Changes saved');
    goBack();
  };

  return useServerForm({
    schema,
    defaultValues: Object.fromEntries(
      Object.entries(blank).map(([name, empty]) => [name, record?.[name] ?? empty]),
    ),
    draftKey: record ? `edit/${record.id}` : draftKey,
    send: view.hooks.useSave(record?.id),
    onDone: record ? afterEditing : afterCreating,
  });
};
