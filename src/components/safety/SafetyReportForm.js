import { useNavigation } from '@react-navigation/native';
import { SAFETY_CATEGORIES, SEVERITIES, TIMES_OF_DAY } from '../../../rules/safety';
import { useSafetyReportForm } from '../../hooks/safety';
import { toast } from '../../utils/toast';
import Notice from '../common/Notice';
import AreaField from '../form/AreaField';
import ChoiceField from '../form/ChoiceField';
import DraftNotice from '../form/DraftNotice';
import PhotoField from '../form/PhotoField';
import SubmitButton from '../form/SubmitButton';
import TextField from '../form/TextField';
import EmergencyNotice from './EmergencyNotice';
import { CATEGORY_ICONS, SEVERITY_ICONS, TIME_ICONS } from './looks';

const THANKS = {
  visible: 'Report filed. Thank you.',
  hidden: 'Filed. You report here often, so a moderator will read it first.',
};

/** Starts on the area given as `areaKey` and `areaName`, if any. */
const SafetyReportForm = (area) => {
  const navigation = useNavigation();
  const form = useSafetyReportForm({
    ...area,
    onDone: ({ areaKey, status }) => {
      toast.done(THANKS[status]);
      navigation.popTo('AreaSafety', { areaKey });
    },
  });

  return (
    <>
      <EmergencyNotice message="A report reaches neighbours, not the police." />
      <DraftNotice form={form} />
      <AreaField
        form={form}
        label="Area"
        alsoSets={['areaKey']}
        hint="The locality where it happened, not the whole city."
      />
      <ChoiceField
        form={form}
        name="category"
        label="What is it about?"
        options={SAFETY_CATEGORIES}
        icons={CATEGORY_ICONS}
      />
      <ChoiceField
        form={form}
        name="severity"
        label="Severity"
        options={SEVERITIES}
        icons={SEVERITY_ICONS}
      />
      <ChoiceField
        form={form}
        name="timeOfDay"
        label="Time of day"
        options={TIMES_OF_DAY}
        icons={TIME_ICONS}
      />
      <TextField
        form={form}
        name="text"
        label="What did you see?"
        hint="20 to 1,000 characters. Say where, and name nobody."
        multiline
      />
      <PhotoField form={form} name="photo" label="Photo" optional />
      <Notice
        icon="incognito"
        message="Readers never see who filed a report. You can file one on an area every 24 hours."
      />
      <SubmitButton form={form} title="Submit report" />
    </>
  );
};

export default SafetyReportForm;
