import { CODE_LENGTH, codeInput, codeRequestInput } from '../../../rules/accounts';
import { describeWait } from '../../../rules/time';
import { useSecondsLeft } from '../../hooks/countdown';
import { useServerForm } from '../../hooks/forms';
import { accountsApi } from '../../services/accounts';
import { session } from '../../services/session';
import Button from '../common/Button';
import Notice from '../common/Notice';
import Row from '../common/Row';
import SubmitButton from '../form/SubmitButton';
import TextField from '../form/TextField';

const CodeStep = ({ phone, resendAt, onSent, onChangeNumber }) => {
  const wait = useSecondsLeft(resendAt);
  const form = useServerForm({
    schema: codeInput,
    defaultValues: { phone, code: '' },
    send: (values) => session.signIn(values),
    fieldFor: ({ status }) => status === 401 && 'code',
  });
  const resend = useServerForm({
    schema: codeRequestInput,
    defaultValues: { phone },
    send: (values) => accountsApi.requestCode(values),
    onDone: onSent,
  });

  return (
    <>
      <TextField
        form={form}
        name="code"
        label={`${CODE_LENGTH}-digit code`}
        icon="message-lock-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} title="Sign in" />
      {resend.failure && <Notice tone="danger" message={resend.failure.message} />}
      <Row spread wrap>
        <Button title="Change number" variant="plain" size="sm" onPress={onChangeNumber} />
        <Button
          title={wait > 0 ? `Resend in ${describeWait(wait)}` : 'Send a new code'}
          variant="plain"
          size="sm"
          disabled={wait > 0}
          loading={resend.isSending}
          onPress={resend.submit}
        />
      </Row>
    </>
  );
};

export default CodeStep;
