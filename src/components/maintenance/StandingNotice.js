import { REOPEN_DAYS, reopenDeadline } from '../../../rules/maintenance';
import { formatMoment } from '../../utils/format';
import Notice from '../common/Notice';

const noticeFor = (request) => {
  const { role, status, admin, tenancyEnded, nextStatuses } = request;
  if (tenancyEnded) {
    return {
      tone: 'neutral',
      title: admin ? 'This tenancy has ended' : 'Your landlord has left Pakka',
      message: 'The request is kept for your records.',
    };
  }
  if (status !== 'resolved' || role !== 'tenant') return null;
  if (nextStatuses.includes('open')) {
    const deadline = formatMoment(reopenDeadline(request));
    return {
      title: 'Is it fixed?',
      message: `If so, close the request. If not, you can reopen it until ${deadline}.`,
    };
  }
  return {
    tone: 'neutral',
    title: `Resolved more than ${REOPEN_DAYS} days ago`,
    message: 'It can no longer be reopened. If the problem is back, send a new request.',
  };
};

/** Says why a request offers the moves that it does, where that is not plain. */
const StandingNotice = ({ request }) => {
  const notice = noticeFor(request);
  return notice && <Notice {...notice} />;
};

export default StandingNotice;
