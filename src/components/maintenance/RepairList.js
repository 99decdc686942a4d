import { useState } from 'react';
import { STAGES } from '../../../rules/maintenance';
import { useRequests } from '../../hooks/maintenance';
import AllOrOne from '../common/AllOrOne';
import PagedList from '../common/PagedList';
import Row from '../common/Row';
import RepairCard from './RepairCard';

const NONE_IN_STAGE = {
  ongoing: { icon: 'check-all', tone: 'verified', title: 'Nothing is waiting to be fixed' },
  done: { icon: 'clock-outline', title: 'Nothing has been resolved yet' },
};

/** The requests that match `filters`, under a `header` and a choice of stage. */
const RepairList = ({ filters, header, empty }) => {
  const [stage, setStage] = useState(null);
  const query = useRequests({ ...filters, stage });
  const showAll = { title: 'Show all', variant: 'secondary', onPress: () => setStage(null) };

  const stages = (stage || query.data?.length > 0) && (
    <Row role="radiogroup" aria-label="Show" wrap>
      <AllOrOne options={STAGES} value={stage} onChange={setStage} />
    </Row>
  );

  return (
    <PagedList
      query={query}
      header={
        <>
          {header}
          {stages}
        </>
      }
      renderRow={(request) => <RepairCard request={request} />}
      empty={stage ? { ...NONE_IN_STAGE[stage], action: showAll } : empty}
    />
  );
};

export default RepairList;
