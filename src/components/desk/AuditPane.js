import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AUDIT_ACTIONS } from '../../../rules/audit';
import { useAuditLog } from '../../hooks/desk';
import { useShowSection } from '../../hooks/deskControls';
import AllOrOne from '../common/AllOrOne';
import Card from '../common/Card';
import Chip from '../common/Chip';
import ChipBar from '../common/ChipBar';
import PagedList from '../common/PagedList';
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
    <>
      {personId && (
        <Chip
          icon="close"
          label={`Only ${log.data?.[0]?.subjectName ?? 'one person'}`}
          selected
          style={styles.person}
          onPress={() => show('audit')}
        />
      )}
      <ChipBar>
        <AllOrOne options={AUDIT_ACTIONS} value={action} onChange={setAction} />
      </ChipBar>
    </>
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

const styles = StyleSheet.create({
  person: { alignSelf: 'flex-start' },
});

export default AuditPane;
