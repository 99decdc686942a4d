import Card from '../../common/Card';
import Fact from '../../common/Fact';
import FactTable from './FactTable';

/** What someone's papers must show, over the papers themselves. */
const Papers = ({ facts, children }) => (
  <>
    <Card>
      <FactTable facts={facts} />
    </Card>
    {children}
    <Fact icon="eye-outline">Each view of these documents is logged under your name.</Fact>
  </>
);

export default Papers;
