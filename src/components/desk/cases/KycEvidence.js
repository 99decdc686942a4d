import { BADGES } from '../../../../rules/kyc';
import Documents, { numbered } from './Documents';
import Papers from './Papers';

const KycEvidence = ({ details: { name, idImagePath, selfiePath, propertyDocPaths } }) => (
  <Papers
    facts={{
      'Name that the papers must show': name,
      'Badge if approved': BADGES[propertyDocPaths.length > 0 ? 'landlord' : 'id'],
      'Property documents': propertyDocPaths.length,
    }}
  >
    <Documents urls={{ ID: idImagePath, Selfie: selfiePath }} />
    <Documents urls={numbered('Property document', propertyDocPaths)} />
  </Papers>
);

export default KycEvidence;
