import { useInviteForm } from '../../hooks/properties';
import { toast } from '../../utils/toast';
import Sheet from '../common/Sheet';
import Text from '../common/Text';
import SubmitButton from '../form/SubmitButton';
import TextField from '../form/TextField';

const InviteForm = ({ propertyId, onDone }) => {
  const form = useInviteForm({ propertyId, onDone });
  return (
    <>
      <Text>
        The invite waits in their Profile. We send no SMS, so if they are new to Pakka, ask them to
        sign in with this number.
      </Text>
      <TextField
        form={form}
        name="phone"
        label="Tenant's mobile number"
        prefix="+91"
        inputMode="tel"
        autoComplete="off"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} title="Send invite" />
    </>
  );
};

const InviteSheet = ({ propertyId, ...sheet }) => {
  const onDone = () => {
    sheet.onClose();
    toast.done('Invite sent');
  };
  return (
    <Sheet title="Invite a tenant" {...sheet}>
      <InviteForm propertyId={propertyId} onDone={onDone} />
    </Sheet>
  );
};

export default InviteSheet;
