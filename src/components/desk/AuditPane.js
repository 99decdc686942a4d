import { useState } from 'react';
import { AUDIT_ACTIONS } from '../../../rules/audit';
import { useAuditLog } from '../../hooks/desk';
import { useShowSection } from '../../hooks/deskControls';
import Card from '../common/Card';
import Chip from '../common/Chip';
import PagedList from '../common/PagedList';
import Row from '../common/Row';
import AuditEntry from './AuditEntry';
import ReadingColumn from './ReadingColumn';

const EMPTY = {
  icon: 'history',
  title: 'Nothing like this is logged',
  message: 'Decisions, document views and suspensions appear here as they happen.',
};

const AuditPane = ({ personId }) => {
  const show = useShowSection();
  const [action, setAction] = useState(null);
  const log = useAuditLog({ action, subjectId: personId });

  const filters = (
    <Row wrap>
      {[[null, 'All'], ...Object.entries(AUDIT_ACTIONS)].map(([value, label]) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          selected={value === action}
          onPress={() => setAction(value)}
        />
      ))}
      {personId && (
        <Chip
          icon="close"
          label={`Only ${log.data?.[0]?.subjectName ?? 'one person'}`}
          selected
          onPress={() => show('audit')}
        />
      )}
    </Row>
  );

  return (
    <ReadingColumn>
      <PagedList
        query={log}
        header={filters}
        empty={EMPTY}
        renderRow={(entry) => (
          <Card onPress={entry.subjectId ? () => show('people', entry.subjectId) : undefined}>
            <AuditEntry entry={entry} namesSubject />
          </Card>
        )}
      />
    </ReadingColumn>
  );
};

export default AuditPane;
