import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { checkInput } from '../../../rules/fraud';
import { cleanText } from '../../../rules/text';
import { useServerForm } from '../../hooks/forms';
import { fraudApi } from '../../services/fraud';
import Scroller from '../common/Scroller';
import SubmitButton from '../form/SubmitButton';
import TextField from '../form/TextField';
import KnownTricks from './KnownTricks';
import MessageVerdict from './MessageVerdict';
import VictimHelp from './VictimHelp';

const MessageChecker = () => {
  const [checked, setChecked] = useState(null);
  const form = useServerForm({
    schema: checkInput,
    defaultValues: { text: '' },
    send: fraudApi.check,
    onDone: (verdict, { text }) => {
      Keyboard.dismiss();
      setChecked({ verdict, text });
    },
  });
  const typed = useWatch({ control: form.control, name: 'text' });
  // A verdict stands only beside the text that it judged.
  const verdict = checked?.text === cleanText(typed) ? checked.verdict : null;

  return (
    <Scroller>
      <TextField
        form={form}
        name="text"
        label="Their message"
        placeholder="Paste it from WhatsApp, SMS or anywhere"
        hint="English, Hindi or Hinglish. We do not keep the text."
        multiline
      />
      {verdict ? (
        <MessageVerdict {...verdict} />
      ) : (
        <SubmitButton form={form} title="Check it" icon="shield-search" />
      )}
      {verdict?.signals.length > 0 ? <VictimHelp /> : <KnownTricks />}
    </Scroller>
  );
};

export default MessageChecker;
