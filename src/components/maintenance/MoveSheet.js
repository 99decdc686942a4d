import { moveTo, REOPEN_DAYS } from '../../../rules/maintenance';
import { useMoveForm } from '../../hooks/maintenance';
import { toast } from '../../utils/toast';
import Sheet from '../common/Sheet';
import Text from '../common/Text';
import SubmitButton from '../form/SubmitButton';
import TextField from '../form/TextField';

const WORDS = {
  acknowledged: {
    effect: 'Your tenant is told that you have seen this.',
    prompt: 'What will you do next?',
    outcome: 'Request acknowledged',
  },
  in_progress: {
    effect: 'Your tenant is told that work has begun.',
    prompt: 'Who is coming, and when?',
    outcome: 'Work started',
  },
  resolved: {
    effect: `Your tenant can then close the request, or reopen it within ${REOPEN_DAYS} days.`,
    prompt: 'What was done?',
    outcome: 'Request resolved',
  },
  open: {
    effect: 'The request goes back to your landlord.',
    prompt: 'What is still wrong?',
    outcome: 'Request reopened',
  },
  closed: {
    effect: 'Close it if the problem is fixed. A closed request cannot be reopened.',
    prompt: 'Anything to add?',
    outcome: 'Request closed',
  },
};

const MoveForm = ({ id, status, onClose }) => {
  const { effect, prompt, outcome } = WORDS[status];
  const onDone = () => {
    onClose();
    toast.done(outcome);
  };
  const form = useMoveForm({ id, status, onDone });

  return (
    <>
      <Text>{effect}</Text>
      <TextField form={form} name="note" label="Note" placeholder={prompt} optional multiline />
      <SubmitButton form={form} title="Confirm" />
    </>
  );
};

/** Asks for an optional note, and moves a request to `status`. */
const MoveSheet = ({ id, status, ...sheet }) => (
  <Sheet title={moveTo(status)?.label} {...sheet}>
    <MoveForm key={status} id={id} status={status} onClose={sheet.onClose} />
  </Sheet>
);

export default MoveSheet;
