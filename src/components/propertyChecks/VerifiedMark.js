import { PROPERTY_BADGE } from '../../../rules/propertyChecks';
import { formatDate } from '../../utils/format';
import Pill from '../common/Pill';

const VerifiedMark = ({ listing: { propertyVerifiedOn } }) =>
  propertyVerifiedOn ? (
    <Pill
      tone="verified"
      icon="shield-home"
      label={`${PROPERTY_BADGE} · ${formatDate(propertyVerifiedOn)}`}
    />
  ) : null;

export default VerifiedMark;
