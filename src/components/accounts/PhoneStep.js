import { codeRequestInput } from '../../../rules/accounts';
import { useServerForm } from '../../hooks/forms';
import { accountsApi } from '../../services/accounts';
import { tones } from '../../theme';
import Fact from '../common/Fact';
import Stack from '../common/Stack';
import SubmitButton from '../form/SubmitButton';
import TextField from '../form/TextField';

const ASSURANCES = [
  'Every owner and seller has had their ID checked',
  'No brokers and no brokerage',
  'Other users never see your number',
];

const PhoneStep = ({ typed, onSent }) => {
  const form = useServerForm({
    schema: codeRequestInput,
    defaultValues: { phone: typed },
    send: (values) => accountsApi.requestCode(values),
    onDone: onSent,
  });

  return (
    <>
      <TextField
        form={form}
        name="phone"
        label="Mobile number"
        prefix="+91"
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} title="Get code" />
      <Stack gap={8}>
        {ASSURANCES.map((assurance) => (
          <Fact key={assurance} icon="check-decagram" iconColor={tones.verified.text}>
            {assurance}
          </Fact>
        ))}
      </Stack>
    </>
  );
};

export default PhoneStep;
