import { MAX_PROPERTY_DOCS } from '../../../rules/kyc';
import { checkInput, checkWithAddressInput } from '../../../rules/propertyChecks';
import { useServerForm } from '../../hooks/forms';
import { useSubmitPropertyCheck } from '../../hooks/propertyChecks';
import Notice from '../common/Notice';
import CheckField from '../form/CheckField';
import PhotoField from '../form/PhotoField';
import SubmitButton from '../form/SubmitButton';
import TextField from '../form/TextField';

const PropertyCheckForm = ({ listing }) => {
  const asksAddress = !listing.address;
  const form = useServerForm({
    schema: asksAddress ? checkWithAddressInput : checkInput.omit({ address: true }),
    defaultValues: { ...(asksAddress && { address: '' }), documentPaths: [], consent: false },
    draftKey: `propertyCheck/${listing.id}`,
    send: useSubmitPropertyCheck(listing.id),
  });

  return (
    <>
      {asksAddress && (
        <TextField
          form={form}
          name="address"
          label="Street address"
          hint="Flat, building and street, as on the document."
          autoCapitalize="words"
        />
      )}
      <PhotoField
        form={form}
        name="documentPaths"
        label="Document for this address"
        hint="A recent utility bill, tax receipt or sale deed. If it is not in your name, add the owner's authorisation letter."
        noun="document"
        purpose="kyc"
        max={MAX_PROPERTY_DOCS}
      />
      <Notice
        tone="neutral"
        icon="lock-outline"
        message="Seekers see neither the address nor the document. Only our moderators do, and each view is logged."
      />
      <CheckField form={form} name="consent" label="I agree that Pakka may keep and check this." />
      <SubmitButton form={form} title="Send for checking" />
    </>
  );
};

export default PropertyCheckForm;
