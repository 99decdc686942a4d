import Card from '../../common/Card';
import Fact from '../../common/Fact';
import Documents, { numbered } from './Documents';
import FactTable from './FactTable';

const PropertyCheckEvidence = ({ details: { ownerName, address, areaName, documentPaths } }) => (
  <>
    <Card>
      <FactTable
        facts={{
          'Address that the document must show': address,
          'Name that it must show': ownerName,
          'Locality that seekers see': areaName,
        }}
      />
    </Card>
    <Documents urls={numbered('Property document', documentPaths)} />
    <Fact icon="eye-outline">Each view of these documents is logged under your name.</Fact>
  </>
);

export default PropertyCheckEvidence;
