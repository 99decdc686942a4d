import { useNavigation } from '@react-navigation/native';
import { mayBeChecked, takesDocument } from '../../../rules/propertyChecks';
import { usePropertyCheck } from '../../hooks/propertyChecks';
import Button from '../common/Button';
import CheckNotice from './CheckNotice';

const OwnCheck = ({ listing }) => {
  const navigation = useNavigation();
  const { data: check, isPending } = usePropertyCheck(listing.id);
  if (isPending) return null;

  return (
    <CheckNotice listing={listing} check={check}>
      {takesDocument(check) && (
        <Button
          title="Verify this property"
          variant="secondary"
          onPress={() => navigation.navigate('PropertyCheck', { id: listing.id })}
        />
      )}
    </CheckNotice>
  );
};

const PropertyCheckCard = ({ listing, isMine }) => {
  if (listing.propertyVerifiedOn) return <CheckNotice listing={listing} />;
  return isMine && mayBeChecked(listing) && <OwnCheck listing={listing} />;
};

export default PropertyCheckCard;
