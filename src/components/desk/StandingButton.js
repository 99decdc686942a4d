import { useState } from 'react';
import { suspensionInput } from '../../../rules/desk';
import { useDeskChanges } from '../../hooks/desk';
import { toast } from '../../utils/toast';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import Text from '../common/Text';
import ReasonForm from './ReasonForm';
import { REASONS } from './reasons';

const CHANGES = {
  suspend: {
    button: { title: 'Suspend', icon: 'account-cancel-outline', variant: 'warning' },
    confirm: { title: 'Suspend now', variant: 'danger' },
    effect:
      'They are locked out at once, and what they posted goes out of sight until you restore them.',
    outcome: 'Account suspended',
  },
  restore: {
    button: { title: 'Restore', icon: 'account-check-outline', variant: 'secondary' },
    confirm: { title: 'Restore now' },
    effect: 'They can use Pakka again at once, and what they posted comes back.',
    outcome: 'Account restored',
  },
};

const StandingSheet = ({ person, action, onClose }) => {
  const { changeStanding } = useDeskChanges();
  const { button, confirm, effect, outcome } = CHANGES[action];

  const send = async (body) => {
    await changeStanding(person.id, action, body);
    toast.done(outcome);
    onClose();
  };

  return (
    <Sheet isOpen title={`${button.title} ${person.name ?? 'this person'}?`} onClose={onClose}>
      <Text>{effect}</Text>
      <ReasonForm
        field="reason"
        label="The reason that they are told"
        reasons={REASONS[action]}
        schema={suspensionInput}
        action={confirm}
        send={send}
        onCancel={onClose}
      />
    </Sheet>
  );
};

const StandingButton = ({ person }) => {
  // Held apart from `person`, so that a colleague's change cannot turn an open sheet into its opposite.
  const [asked, setAsked] = useState(null);
  const action = person.suspendedAt ? 'restore' : 'suspend';
  return (
    <>
      <Button {...CHANGES[action].button} size="sm" onPress={() => setAsked(action)} />
      {asked && <StandingSheet person={person} action={asked} onClose={() => setAsked(null)} />}
    </>
  );
};

export default StandingButton;
