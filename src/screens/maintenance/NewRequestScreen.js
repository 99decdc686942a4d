import { CATEGORIES, MAX_REQUEST_PHOTOS, URGENCIES } from '../../../rules/maintenance';
import { splitAddress } from '../../../rules/properties';
import QueryView from '../../components/common/QueryView';
import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import StateMessage from '../../components/common/StateMessage';
import ChoiceField from '../../components/form/ChoiceField';
import DraftNotice from '../../components/form/DraftNotice';
import PhotoField from '../../components/form/PhotoField';
import SubmitButton from '../../components/form/SubmitButton';
import TextField from '../../components/form/TextField';
import { CATEGORY_ICONS, URGENCY_LOOKS } from '../../components/maintenance/looks';
import EmergencyNotice from '../../components/safety/EmergencyNotice';
import { useNewRequestForm } from '../../hooks/maintenance';
import { useProperties } from '../../hooks/properties';
import { toast } from '../../utils/toast';
import { noLinkedHome } from './noLinkedHome';

const TITLE = 'New request';

const RequestForm = ({ homes, propertyId, onDone }) => {
  const names = Object.fromEntries(
    homes.map(({ id, address }) => [id, splitAddress(address).name]),
  );
  const home = homes.length === 1 ? homes[0] : homes.find(({ id }) => id === propertyId);
  const form = useNewRequestForm({ propertyId: home?.id, onDone });
  const [urgency, chosenId] = form.watch(['urgency', 'propertyId']);

  return (
    <Screen title={TITLE} subtitle={names[chosenId]}>
      <Scroller>
        <DraftNotice form={form} />
        {chosenId !== home?.id && (
          <ChoiceField form={form} name="propertyId" label="Which home?" options={names} />
        )}
        <ChoiceField
          form={form}
          name="category"
          label="What kind of problem?"
          options={CATEGORIES}
          icons={CATEGORY_ICONS}
        />
        <ChoiceField
          form={form}
          name="urgency"
          label="How urgent is it?"
          options={URGENCIES}
          hint={URGENCY_LOOKS[urgency].advice}
        />
        {urgency === 'emergency' && (
          <EmergencyNotice message="If there is a fire or a smell of gas, get out first." />
        )}
        <TextField
          form={form}
          name="description"
          label="Description"
          placeholder="What is wrong, where, and since when?"
          multiline
        />
        <PhotoField
          form={form}
          name="photos"
          label="Photos"
          hint="Only you and your landlord see these."
          purpose="maintenance"
          max={MAX_REQUEST_PHOTOS}
          optional
        />
        <SubmitButton form={form} title="Send request" />
      </Scroller>
    </Screen>
  );
};

const NewRequestScreen = ({ navigation, route }) => {
  const homes = useProperties('tenant');

  const onDone = ({ id, urgency }) => {
    toast.done(urgency === 'emergency' ? 'Sent. We are alerting your landlord.' : 'Request sent');
    navigation.replace('MaintenanceRequest', { id });
  };

  if (homes.data?.length > 0) {
    return <RequestForm homes={homes.data} propertyId={route.params?.propertyId} onDone={onDone} />;
  }
  return (
    <Screen title={TITLE}>
      <Scroller>
        <QueryView query={homes}>{() => <StateMessage {...noLinkedHome(navigation)} />}</QueryView>
      </Scroller>
    </Screen>
  );
};

export default NewRequestScreen;
