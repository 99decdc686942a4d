import { useNavigation } from '@react-navigation/native';
import { badgeCovers } from '../../../rules/kyc';
import { useMe } from '../../hooks/accounts';
import { confirm } from '../../stores/confirmation';
import { toast } from '../../utils/toast';
import Button from '../common/Button';

const ACTIONS = {
  publish: { title: 'Publish', done: 'Sent for review' },
  pause: { title: 'Pause', done: 'Paused' },
  resume: { title: 'Resume', done: 'Resumed' },
  confirm: { title: 'Yes, still free', done: 'Thank you. It stays live.' },
  relist: { title: 'Sell again', done: 'Put back on sale' },
  sold: {
    title: 'Mark sold',
    done: 'Marked as sold',
    question: {
      title: 'Mark it as sold?',
      message:
        'It leaves the market, and your chats stay. If the sale falls through, you can put it back.',
      action: 'Yes, it is sold',
    },
  },
};

/** One of an owner's moves in the lifecycle. Publishing leads to verification if that is missing. */
const ActionButton = ({ view, record, action, ...props }) => {
  const navigation = useNavigation();
  const { badge } = useMe();
  const { title, done, question } = ACTIONS[action];
  const { mutate, isPending } = view.hooks.useAction(record.id, () => toast.done(done));

  const press = async () => {
    const need = view.hooks.lifecycle.badgeNeeded(record);
    if (action === 'publish' && !badgeCovers(badge, need)) navigation.navigate('Kyc', { need });
    else if (!question || (await confirm(question))) mutate(action);
  };

  return <Button title={title} loading={isPending} onPress={press} {...props} />;
};

export default ActionButton;
