import VerifiedMark from './VerifiedMark';

const PropertyCheckCard = ({ listing }) => <VerifiedMark listing={listing} />;

export default PropertyCheckCard;
