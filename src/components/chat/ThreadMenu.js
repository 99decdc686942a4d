import { useBlocking } from '../../hooks/blocks';
import { useSheet } from '../../hooks/sheet';
import ChoiceSheet from '../common/ChoiceSheet';
import IconButton from '../common/IconButton';
import { useOpenReport } from './ThreadReporting';

const ThreadMenu = ({ thread: { other, closedReason } }) => {
  const menu = useSheet();
  const openReport = useOpenReport();
  const { block, unblock } = useBlocking();
  const isBlocked = closedReason === 'blocked_by_me';

  const choices = [
    {
      icon: 'flag-outline',
      tone: 'caution',
      title: 'Report',
      detail: 'Ask a moderator to read this chat',
      onPress: openReport,
    },
    isBlocked && { icon: 'account-check-outline', title: 'Unblock', onPress: () => unblock(other) },
    other &&
      !isBlocked && {
        icon: 'cancel',
        tone: 'danger',
        title: 'Block',
        detail: `Stop all messages between you and ${other.firstName}`,
        onPress: () => block(other),
      },
  ];

  return (
    <>
      <IconButton icon="dots-vertical" label="Block or report" onPress={menu.open} />
      <ChoiceSheet title="This chat" choices={choices} {...menu.props} />
    </>
  );
};

export default ThreadMenu;
