import { CommonActions, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { DISCLAIMER } from '../../../rules/agreements';
import { useSaveAgreement, useShareAgreement } from '../../hooks/agreements';
import { useSheet } from '../../hooks/sheet';
import { dropUnsaved, keepUnsaved, NEW_DRAFT } from '../../stores/agreements';
import { toast } from '../../utils/toast';
import AboveKeyboard from '../common/AboveKeyboard';
import Button from '../common/Button';
import ChoiceSheet from '../common/ChoiceSheet';
import Row from '../common/Row';
import Screen from '../common/Screen';
import LeavingSheet from './LeavingSheet';
import RichTextEditor from './RichTextEditor';

const COPIES = {
  pdf: { icon: 'file-pdf-box', title: 'Share as PDF', detail: 'To print, stamp and sign' },
  text: { icon: 'text-box-outline', title: 'Share as text', detail: 'To read or edit in any app' },
};

// Once a draft is saved, Back should not return to the form that made it.
const withoutTheForm = (state) => {
  const routes = state.routes.filter(({ name }) => name !== 'NewAgreement');
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
};

/** An agreement in the editor. It is the device's unsaved version if `isUnsaved`. */
const OpenAgreement = ({ id, agreement, isUnsaved }) => {
  const navigation = useNavigation();
  const shareSheet = useSheet();
  const sharing = useShareAgreement();
  const saving = useSaveAgreement(id, (saved, sent) => {
    toast.done(
      sent.body.includes(DISCLAIMER) ? 'Agreement saved' : 'Saved, with the disclaimer put back',
    );
    if (id !== NEW_DRAFT || !navigation.isFocused()) return;
    navigation.setParams({ id: saved.id });
    navigation.dispatch(withoutTheForm);
  });

  const share = (format) => {
    const onSuccess = (saved) => sharing.mutate({ ...saved, format });
    return isUnsaved ? saving.mutate(agreement, { onSuccess }) : onSuccess(agreement);
  };

  const footer = (
    <Row gap={12}>
      <Button
        title="Share"
        icon="share-variant-outline"
        variant={isUnsaved ? 'secondary' : 'primary'}
        disabled={saving.isPending}
        loading={sharing.isPending}
        onPress={shareSheet.open}
        style={styles.fill}
      />
      <Button
        title="Save"
        icon="check"
        variant={isUnsaved ? 'primary' : 'secondary'}
        disabled={!isUnsaved}
        loading={saving.isPending}
        onPress={() => saving.mutate(agreement)}
        style={styles.fill}
      />
    </Row>
  );

  return (
    <AboveKeyboard>
      <Screen
        title="Agreement"
        subtitle={isUnsaved ? 'Not saved yet' : 'All changes saved'}
        footer={footer}
      >
        <RichTextEditor
          body={agreement.body}
          isEdited={isUnsaved}
          onEdit={(body) => keepUnsaved(id, { fields: agreement.fields, body })}
        />
      </Screen>
      <ChoiceSheet
        {...shareSheet.props}
        title={isUnsaved ? 'Save and share' : 'Share this agreement'}
        choices={Object.entries(COPIES).map(([format, choice]) => ({
          ...choice,
          onPress: () => share(format),
        }))}
      />
      <LeavingSheet isUnsaved={isUnsaved} onDiscard={() => dropUnsaved(id)} />
    </AboveKeyboard>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default OpenAgreement;
