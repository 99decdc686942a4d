import { splitAddress } from '../../../rules/properties';
import DiscLine from '../common/DiscLine';

/** A home's name over the rest of its address. Children go at the far end. */
const AddressLine = ({ address, ...props }) => {
  const { name, rest } = splitAddress(address);
  return <DiscLine icon="home-outline" size={42} title={name} detail={rest} {...props} />;
};

export default AddressLine;
