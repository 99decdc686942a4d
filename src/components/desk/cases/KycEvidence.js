import { BADGES } from '../../../../rules/kyc';
import Card from '../../common/Card';
import Fact from '../../common/Fact';
import Documents, { numbered } from './Documents';
import FactTable from './FactTable';

const KycEvidence = ({ details: { name, idImagePath, selfiePath, propertyDocPaths } }) => (
  <>
    <Card>
      <FactTable
        facts={{
          'Name that the papers must show': name,
          'Badge if approved': BADGES[propertyDocPaths.length > 0 ? 'landlord' : 'id'],
          'Property documents': propertyDocPaths.length,
        }}
      />
    </Card>
    <Documents urls={{ ID: idImagePath, Selfie: selfiePath }} />
    <Documents urls={numbered('Property document', propertyDocPaths)} />
    <Fact icon="eye-outline">Each view of these documents is logged under your name.</Fact>
  </>
);

export default KycEvidence;
