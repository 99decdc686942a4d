import { id } from '../../../rules/fields';
import { disputeInput } from '../../../rules/fraud';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import StateMessage from '../../components/common/StateMessage';
import DraftNotice from '../../components/form/DraftNotice';
import SubmitButton from '../../components/form/SubmitButton';
import TextField from '../../components/form/TextField';
import EvidenceField from '../../components/fraud/EvidenceField';
import { useMe } from '../../hooks/accounts';
import { useServerForm } from '../../hooks/forms';
import { useDisputeEntry } from '../../hooks/fraud';
import { toast } from '../../utils/toast';

const MySide = ({ entryId, onDone }) => {
  const form = useServerForm({
    schema: disputeInput,
    defaultValues: { entryId, reason: '', evidence: [] },
    draftKey: `fraud-dispute/${entryId}`,
    send: useDisputeEntry(),
    onDone,
  });

  return (
    <>
      <Notice
        icon="scale-balance"
        title="Tell us your side"
        message="Numbers change hands, names get borrowed and reports can be false. A moderator will weigh your side against the evidence, and remove the entry if it is wrong. Until then it is marked as disputed."
      />
      <DraftNotice form={form} />
      <TextField
        form={form}
        name="reason"
        label="Why the entry is wrong"
        hint="Whoever reported it never sees this."
        multiline
      />
      <EvidenceField
        form={form}
        optional
        examples="A receipt for the SIM, proof of a refund or the whole chat."
      />
      <SubmitButton form={form} title="Send dispute" />
    </>
  );
};

const FraudDisputeScreen = ({ navigation, route: { params } }) => {
  const { badge } = useMe();
  const showDisputes = () => {
    toast.done('Dispute sent for review');
    navigation.popTo('MyFraudReports', { list: 'disputes' });
  };

  const notFound = {
    icon: 'eye-off-outline',
    tone: 'neutral',
    title: 'This link names no entry',
    message: 'Look up the number or name, and dispute the entry from there.',
    action: { title: 'Search the register', onPress: () => navigation.popTo('FraudSearch') },
  };
  const unverified = {
    icon: 'shield-account-outline',
    title: 'First show us who you are',
    message:
      'If the entry names your number, sign in with that number and you can dispute it at once. Otherwise, verify your ID.',
    action: { title: 'Verify my ID', onPress: () => navigation.navigate('Kyc') },
  };
  const mayDispute = badge || params.number === 'mine';
  const obstacle = id.safeParse(params.entryId).success ? !mayDispute && unverified : notFound;

  return (
    <Screen title="Dispute an entry">
      <Scroller>
        {obstacle ? (
          <StateMessage {...obstacle} />
        ) : (
          <MySide entryId={params.entryId} onDone={showDisputes} />
        )}
      </Scroller>
    </Screen>
  );
};

export default FraudDisputeScreen;
