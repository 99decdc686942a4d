import { openURL } from 'expo-linking';
import { toast } from '../../utils/toast';
import Button from '../common/Button';
import Notice from '../common/Notice';

const call = () =>
  openURL('tel:112').catch(() => toast.failed({ message: 'Dial 112 from a phone.' }));

const EmergencyNotice = ({ message }) => (
  <Notice tone="caution" title="In danger now?" message={message}>
    <Button title="Call 112" icon="phone" variant="warning" size="sm" onPress={call} />
  </Notice>
);

export default EmergencyNotice;
