import { describeWait } from '../../../rules/time';
import { useSecondsLeft } from '../../hooks/countdown';
import { useIsOnline } from '../../hooks/network';
import Button from '../common/Button';
import Notice from '../common/Notice';
import Stack from '../common/Stack';

/** Sends a form from useServerForm, and says why if it cannot or did not go. */
const SubmitButton = ({ form, title, ...props }) => {
  const isOnline = useIsOnline();
  const { message, retryAt } = form.failure ?? {};
  const wait = useSecondsLeft(retryAt);
  // The button counts the wait down, so the server's figure for it would only go stale.
  const reason = retryAt ? wait > 0 && message.replace(/ Try again in .*/, '') : message;

  return (
    <Stack>
      {!isOnline && (
        <Notice
          tone="caution"
          icon="wifi-off"
          message="You can send this once you are back online. What you typed is kept."
        />
      )}
      {isOnline && reason && <Notice tone="danger" message={reason} />}
      <Button
        title={wait > 0 ? `Try again in ${describeWait(wait)}` : title}
        disabled={!isOnline || wait > 0}
        loading={form.isSending}
        onPress={form.submit}
        {...props}
      />
    </Stack>
  );
};

export default SubmitButton;
