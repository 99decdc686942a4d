import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import ChoiceSheet from '../common/ChoiceSheet';

/** Asks what to do with unsaved work before its screen is left, however it is left. */
const LeavingSheet = ({ isUnsaved, onDiscard }) => {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(isUnsaved, ({ data }) => setLeaving(data.action));
  const leave = () => navigation.dispatch(leaving);

  return (
    <ChoiceSheet
      title="Leave without saving?"
      isOpen={leaving !== null}
      onClose={() => setLeaving(null)}
      choices={[
        {
          icon: 'history',
          title: 'Finish later',
          detail: 'It waits in Agreements, on this device only',
          onPress: leave,
        },
        {
          icon: 'delete-outline',
          tone: 'danger',
          title: 'Discard what is not saved',
          onPress: () => {
            leave();
            onDiscard();
          },
        },
      ]}
    />
  );
};

export default LeavingSheet;
