import { useState } from 'react';
import KindChips from './KindChips';
import Workbench from './Workbench';
import { useCaseCounts } from '../../hooks/desk';

const QueuePane = () => {
  const [kind, setKind] = useState(null);
  const counts = useCaseCounts().data;
  const chips = <KindChips counts={counts} kind={kind} onChange={setKind} />;
  return <Workbench key={kind} kind={kind} chips={chips} />;
};

export default QueuePane;
