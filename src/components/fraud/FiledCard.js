import { formatDate } from '../../utils/format';
import Card from '../common/Card';
import Pill from '../common/Pill';
import Row from '../common/Row';
import Text from '../common/Text';
import PhotoStrip from '../media/PhotoStrip';

const LOOKS = {
  pending: { tone: 'caution', icon: 'clock-outline' },
  confirmed: { tone: 'verified', icon: 'check' },
  removed: { tone: 'verified', icon: 'check' },
  dismissed: { icon: 'close' },
  kept: { icon: 'close' },
};

/** One of my reports or disputes. `labels` words its statuses, and `children` say how it ended. */
const FiledCard = ({
  record: { status, evidence, createdAt },
  labels,
  heading,
  text,
  children,
}) => (
  <Card>
    <Row spread wrap>
      <Pill label={labels[status]} {...LOOKS[status]} />
      <Text variant="meta">Sent {formatDate(createdAt)}</Text>
    </Row>
    {heading}
    <Text>{text}</Text>
    <PhotoStrip urls={evidence} isPrivate side={56} />
    {children}
  </Card>
);

export default FiledCard;
