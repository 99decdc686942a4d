import { useAddressForm } from '../../hooks/properties';
import { toast } from '../../utils/toast';
import Sheet from '../common/Sheet';
import SubmitButton from '../form/SubmitButton';
import TextField from '../form/TextField';

const AddressForm = ({ property, onDone }) => {
  const form = useAddressForm({ property, onDone });
  return (
    <>
      <TextField
        form={form}
        name="address"
        label="Address"
        placeholder="Flat, building, locality, city and PIN code"
        hint="Only you and the people you invite see this."
        autoComplete="street-address"
        autoCapitalize="words"
        multiline
      />
      <SubmitButton form={form} title="Save" />
    </>
  );
};

/** Adds a property or, given one, corrects its address. */
const AddressSheet = ({ property, onSaved, ...sheet }) => {
  const onDone = (saved) => {
    sheet.onClose();
    toast.done(property ? 'Address saved' : 'Property added');
    onSaved?.(saved);
  };
  return (
    <Sheet title={property ? 'Edit the address' : 'Add a property'} {...sheet}>
      <AddressForm property={property} onDone={onDone} />
    </Sheet>
  );
};

export default AddressSheet;
