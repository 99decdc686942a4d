import { formatPhone } from '../../../rules/phone';
import { useMe } from '../../hooks/accounts';
import { useAccountDeletion } from '../../hooks/privacy';
import { confirm } from '../../stores/confirmation';
import Button from '../common/Button';

const DeleteButton = () => {
  const me = useMe();
  const { mutate, isPending } = useAccountDeletion();

  const ask = () =>
    confirm({
      title: 'Delete your account for good?',
      message: `The account of ${formatPhone(me.phone)} cannot be brought back, even by us.`,
      action: 'Yes, delete it',
    });

  return (
    <Button
      title="Delete my account"
      variant="danger"
      loading={isPending}
      onPress={async () => (await ask()) && mutate()}
    />
  );
};

export default DeleteButton;
