import { answerDueAt } from '../../../rules/availability';
import { formatDate } from '../../utils/format';
import Notice from '../common/Notice';
import Row from '../common/Row';
import ActionButton from '../publishing/ActionButton';

const StillFreePrompt = ({ view, record }) => {
  const dueAt = answerDueAt(record);
  const answer = { view, record, size: 'sm', grow: true };
  return (
    dueAt && (
      <Notice
        tone="caution"
        icon="calendar-check-outline"
        title="Is this place still free?"
        message={`Unless you answer, we will pause it on ${formatDate(dueAt.toISOString())}.`}
      >
        <Row wrap>
          <ActionButton {...answer} action="pause" title="No, pause it" variant="secondary" />
          <ActionButton {...answer} action="confirm" />
        </Row>
      </Notice>
    )
  );
};

export default StillFreePrompt;
