import { useNavigation } from '@react-navigation/native';
import { ownerActions } from '../../../rules/publishing';
import { useGoBack } from '../../hooks/navigation';
import { confirm } from '../../stores/confirmation';
import { toast } from '../../utils/toast';
import Button from '../common/Button';
import Row from '../common/Row';
import ActionButton from './ActionButton';

const OwnerActions = ({ view, record }) => {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { lifecycle } = view.hooks;
  const removal = view.hooks.useRemove(record.id);

  const remove = async () => {
    const question = {
      title: `Delete this ${lifecycle.noun}?`,
      message: 'This cannot be undone. Your chats about it stay.',
      action: `Delete ${lifecycle.noun}`,
    };
    const onSuccess = () => {
      toast.done('Deleted');
      goBack();
    };
    if (await confirm(question)) removal.mutate(undefined, { onSuccess });
  };

  return (
    <Row wrap>
      <Button title="Delete" variant="warning" loading={removal.isPending} onPress={remove} grow />
      {ownerActions(lifecycle, record.status).map((action) =>
        action === 'edit' ? (
          <Button
            key={action}
            title="Edit"
            variant="secondary"
            onPress={() => navigation.navigate(view.routes.edit, { id: record.id })}
            grow
          />
        ) : (
          <ActionButton key={action} view={view} record={record} action={action} grow />
        ),
      )}
    </Row>
  );
};

export default OwnerActions;
