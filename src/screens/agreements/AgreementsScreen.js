import AgreementCard from '../../components/agreements/AgreementCard';
import Button from '../../components/common/Button';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import { useAgreements, useRemoveAgreement } from '../../hooks/agreements';
import { NEW_DRAFT, useUnsaved } from '../../stores/agreements';
import { confirm } from '../../stores/confirmation';

const EMPTY = {
  icon: 'file-sign',
  title: 'No saved agreements yet',
  message: 'Answer a few questions to get a Leave and License draft that you can edit and share.',
};

const DELETE = {
  title: 'Delete this agreement?',
  message: 'This cannot be undone. Copies that you have shared stay with whoever has them.',
  action: 'Delete agreement',
};

const AgreementsScreen = ({ navigation }) => {
  const draft = useUnsaved(NEW_DRAFT);
  const removal = useRemoveAgreement();
  const remove = async (id) => (await confirm(DELETE)) && removal.mutate(id);
  const cardOf = (agreement) => <AgreementCard agreement={agreement} onDelete={remove} />;

  return (
    <Screen
      title="Agreements"
      footer={
        <Button
          title="New agreement"
          icon="plus"
          onPress={() => navigation.navigate('NewAgreement')}
        />
      }
    >
      <PagedList
        query={useAgreements()}
        header={draft && cardOf({ ...draft, id: NEW_DRAFT })}
        renderRow={cardOf}
        empty={EMPTY}
      />
    </Screen>
  );
};

export default AgreementsScreen;
