import Notice from '../common/Notice';
import { STATUS_LOOKS } from './statusLooks';

const StatusNotice = ({ view, record: { status, rejectReason } }) => {
  const { advice, ...look } = STATUS_LOOKS[status];
  return (
    <Notice
      {...look}
      title={view.hooks.lifecycle.statuses[status]}
      message={rejectReason ? `${rejectReason}\n${advice}` : advice}
    />
  );
};

export default StatusNotice;
