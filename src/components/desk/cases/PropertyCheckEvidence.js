import Documents, { numbered } from './Documents';
import Papers from './Papers';

const PropertyCheckEvidence = ({ details: { ownerName, address, areaName, documentPaths } }) => (
  <Papers
    facts={{
      'Address that the document must show': address,
      'Name that it must show': ownerName,
      'Locality that seekers see': areaName,
    }}
  >
    <Documents urls={numbered('Property document', documentPaths)} />
  </Papers>
);

export default PropertyCheckEvidence;
