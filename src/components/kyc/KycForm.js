import {
  firstSubmissionInput,
  MAX_PROPERTY_DOCS,
  submissionInput,
  withPropertyDoc,
} from '../../../rules/kyc';
import { useMe } from '../../hooks/accounts';
import { useServerForm } from '../../hooks/forms';
import { useSubmitKyc } from '../../hooks/kyc';
import Notice from '../common/Notice';
import CheckField from '../form/CheckField';
import PhotoField from '../form/PhotoField';
import SubmitButton from '../form/SubmitButton';
import TextField from '../form/TextField';

const KycForm = ({ asksIdentity, needsPropertyDoc }) => {
  const { name } = useMe();
  const schema = asksIdentity ? firstSubmissionInput : submissionInput;
  const form = useServerForm({
    schema: needsPropertyDoc ? withPropertyDoc(schema) : schema,
    defaultValues: {
      ...(asksIdentity && { name, idImagePath: '', selfiePath: '' }),
      propertyDocPaths: [],
      consent: false,
    },
    draftKey: asksIdentity ? 'kyc/identity' : 'kyc/property',
    send: useSubmitKyc(),
  });
  const papers = { form, purpose: 'kyc' };

  return (
    <>
      {asksIdentity && (
        <>
          <TextField form={form} name="name" label="Name on your ID" autoCapitalize="words" />
          <PhotoField
            {...papers}
            name="idImagePath"
            label="Government ID"
            noun="ID"
            hint="Passport, driving licence, voter ID or PAN. Aadhaar only with its number masked."
          />
          <PhotoField
            {...papers}
            name="selfiePath"
            label="Selfie"
            noun="selfie"
            hint="Face the light, with no cap or sunglasses."
            isSelfie
          />
        </>
      )}
      <PhotoField
        {...papers}
        name="propertyDocPaths"
        label="Property document"
        noun="document"
        max={MAX_PROPERTY_DOCS}
        optional={!needsPropertyDoc}
        hint="To rent out a home: a sale deed, a utility bill or the owner's authorisation letter."
      />
      <Notice
        tone="neutral"
        icon="lock-outline"
        message="Only our moderators can open these files, and each view is logged. We store no ID number."
      />
      <CheckField
        form={form}
        name="consent"
        label="I agree that Pakka may keep and check these documents to verify me."
      />
      <SubmitButton form={form} title="Send for verification" />
    </>
  );
};

export default KycForm;
