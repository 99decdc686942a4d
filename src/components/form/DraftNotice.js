import { confirm } from '../../stores/confirmation';
import Button from '../common/Button';
import Notice from '../common/Notice';

const QUESTION = {
  title: 'Start again?',
  message: 'What you have filled in will be cleared.',
  action: 'Clear the form',
};

/** Tells the user that a form was brought back, and lets them begin afresh. */
const DraftNotice = ({ form }) =>
  form.isRestored && (
    <Notice icon="history" message="We kept what you had filled in.">
      <Button
        title="Start again"
        variant="secondary"
        size="sm"
        onPress={async () => (await confirm(QUESTION)) && form.startOver()}
      />
    </Notice>
  );

export default DraftNotice;
