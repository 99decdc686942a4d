import { STATUSES, URGENCIES } from '../../../rules/maintenance';
import Pill from '../common/Pill';
import Row from '../common/Row';
import { STATUS_LOOKS, URGENCY_LOOKS } from './looks';

const RequestTags = ({ request: { status, urgency } }) => (
  <Row wrap gap={6}>
    <Pill label={STATUSES[status]} {...STATUS_LOOKS[status]} />
    <Pill
      label={urgency === 'emergency' ? URGENCIES.emergency : `${URGENCIES[urgency]} urgency`}
      {...URGENCY_LOOKS[urgency]}
    />
  </Row>
);

export default RequestTags;
