import { describeDeed } from '../../../rules/audit';
import { formatMoment } from '../../utils/format';
import IconDisc from '../common/IconDisc';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';

const LOOKS = {
  approve: { icon: 'check', tone: 'verified' },
  reject: { icon: 'close', tone: 'danger' },
  view_document: { icon: 'eye-outline', tone: 'neutral' },
  suspend: { icon: 'account-cancel-outline', tone: 'danger' },
  restore: { icon: 'account-check-outline', tone: 'verified' },
};

const AuditEntry = ({ entry, namesSubject = false }) => (
  <Row gap={10} align="flex-start">
    <IconDisc icon="pencil-outline" size={30} {...LOOKS[entry.action]} />
    <Stack gap={0} grow>
      <Text variant="label">
        {describeDeed(entry)}
        {namesSubject && entry.subjectName && ` · ${entry.subjectName}`}
      </Text>
      {entry.note && <Text variant="meta">“{entry.note}”</Text>}
      <Text variant="meta">
        {entry.actorName ?? 'A former moderator'} · {formatMoment(entry.createdAt)}
      </Text>
    </Stack>
  </Row>
);

export default AuditEntry;
