import { BADGES, KYC_STATUSES } from '../../../rules/kyc';
import { formatPhone } from '../../../rules/phone';
import { useMe } from '../../hooks/accounts';
import { useDossier } from '../../hooks/desk';
import { useShowSection } from '../../hooks/deskControls';
import { colors } from '../../theme';
import { formatDate, timeAgo } from '../../utils/format';
import Button from '../common/Button';
import Card from '../common/Card';
import Notice from '../common/Notice';
import Pill from '../common/Pill';
import QueryView from '../common/QueryView';
import Row from '../common/Row';
import Skeleton from '../common/Skeleton';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Avatar from '../people/Avatar';
import AuditEntry from './AuditEntry';
import StandingButton from './StandingButton';

const CASE_ENDS = { open: 'Waiting', approved: 'Approved', rejected: 'Rejected' };

const Identity = ({ person }) => {
  const { name, phone, city, badge, kycStatus, createdAt, caseCounts, suspendedAt } = person;
  const isMe = useMe().id === person.id;

  return (
    <Card>
      <Row gap={10}>
        <Avatar person={person} />
        <Stack gap={0} grow>
          <Text variant="heading">{name ?? 'No name yet'}</Text>
          <Text variant="meta">
            {[phone && formatPhone(phone), city].filter(Boolean).join(' · ')}
          </Text>
          <Text variant="meta">Joined {timeAgo(createdAt)}</Text>
        </Stack>
      </Row>
      <Row wrap>
        {badge ? (
          <Pill tone="verified" icon="check-decagram" label={BADGES[badge.level]} />
        ) : (
          <Pill icon="card-account-details-outline" label={KYC_STATUSES[kycStatus]} />
        )}
        {person.isModerator && <Pill tone="info" label="Moderator" />}
      </Row>
      {suspendedAt && (
        <Notice
          tone="danger"
          title={`Suspended on ${formatDate(suspendedAt)}`}
          message={person.suspensionReason}
        />
      )}
      <Row>
        {Object.entries(CASE_ENDS).map(([end, label]) => (
          <Stack key={end} gap={0} grow>
            <Text
              variant="heading"
              color={end === 'rejected' && caseCounts[end] > 0 && colors.danger}
            >
              {caseCounts[end]}
            </Text>
            <Text variant="meta">{label}</Text>
          </Stack>
        ))}
      </Row>
      {!isMe && <StandingButton person={person} />}
    </Card>
  );
};

/** A person as moderators see them: who they are, how their cases ended, and their standing. */
const Dossier = ({ id }) => {
  const show = useShowSection();
  return (
    <QueryView query={useDossier(id)} skeleton={<Skeleton count={2} />}>
      {(person) => (
        <Stack>
          <Identity person={person} />
          <Card>
            <Text variant="label">History</Text>
            {person.history.length === 0 && <Text variant="meta">No earlier decisions.</Text>}
            {person.history.map((entry) => (
              <AuditEntry key={entry.id} entry={entry} />
            ))}
            <Button
              title="Their audit log"
              variant="plain"
              size="sm"
              onPress={() => show('audit', id)}
            />
          </Card>
        </Stack>
      )}
    </QueryView>
  );
};

export default Dossier;
