import { personQuery } from '../../../rules/desk';
import { useShowSection } from '../../hooks/deskControls';
import { useServerForm } from '../../hooks/forms';
import { deskApi } from '../../services/desk';
import Card from '../common/Card';
import Scroller from '../common/Scroller';
import StateMessage from '../common/StateMessage';
import SubmitButton from '../form/SubmitButton';
import TextField from '../form/TextField';
import Dossier from './Dossier';
import ReadingColumn from './ReadingColumn';

const PeoplePane = ({ personId }) => {
  const show = useShowSection();
  const form = useServerForm({
    schema: personQuery,
    defaultValues: { phone: '' },
    send: deskApi.findPeople,
    onDone: ({ items: [person] }) => {
      show('people', person?.id);
      if (!person) form.setError('phone', { message: 'No account has this number.' });
    },
  });

  return (
    <ReadingColumn>
      <Scroller>
        <Card>
          <TextField
            form={form}
            name="phone"
            label="Mobile number"
            icon="magnify"
            inputMode="tel"
            autoComplete="off"
            autoFocus={!personId}
            onSubmitEditing={form.submit}
          />
          <SubmitButton form={form} title="Find" size="sm" />
        </Card>
        {personId ? (
          <Dossier id={personId} />
        ) : (
          <StateMessage
            icon="account-search-outline"
            title="Find a person by their number"
            message="See their history, and suspend or restore their account."
          />
        )}
      </Scroller>
    </ReadingColumn>
  );
};

export default PeoplePane;
