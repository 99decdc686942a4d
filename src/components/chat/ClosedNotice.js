import { CLOSED_REASONS } from '../../../rules/chat';
import { useBlocking } from '../../hooks/blocks';
import Button from '../common/Button';
import Notice from '../common/Notice';

/** Takes the composer's place in a chat that accepts no more messages. */
const ClosedNotice = ({ thread: { closedReason, other } }) => {
  const { unblock, changingId } = useBlocking();
  return (
    <>
      <Notice
        tone={closedReason === 'suspended' ? 'danger' : 'neutral'}
        icon="cancel"
        message={CLOSED_REASONS[closedReason]}
      />
      {closedReason === 'blocked_by_me' && (
        <Button
          title="Unblock"
          variant="secondary"
          size="sm"
          loading={changingId !== null}
          onPress={() => unblock(other)}
        />
      )}
    </>
  );
};

export default ClosedNotice;
