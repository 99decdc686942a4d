import { MAX_EVIDENCE } from '../../../rules/fraud';
import PhotoField from '../form/PhotoField';

const EvidenceField = ({ examples, ...field }) => (
  <PhotoField
    name="evidence"
    label="Evidence"
    hint={`${examples} Only you and our moderators can see these.`}
    purpose="evidence"
    noun="evidence"
    max={MAX_EVIDENCE}
    {...field}
  />
);

export default EvidenceField;
