import { useNavigation } from '@react-navigation/native';
import Button from '../common/Button';

const NewRequestButton = ({ propertyId }) => {
  const navigation = useNavigation();
  const open = () => navigation.navigate('NewMaintenanceRequest', propertyId && { propertyId });
  return <Button title="New request" icon="plus" onPress={open} />;
};

export default NewRequestButton;
