import { useContext, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useDeskKey } from '../../hooks/deskControls';
import { useServerForm } from '../../hooks/forms';
import { colors, radius, space } from '../../theme';
import Icon from '../common/Icon';
import Notice from '../common/Notice';
import Row from '../common/Row';
import { InSheetContext } from '../common/Sheet';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import TextField from '../form/TextField';
import KeyButton from './KeyButton';
import KeyCap from './KeyCap';

const ReadyReason = ({ shortcut, words, isChosen, onPress }) => {
  useDeskKey(shortcut, onPress, { isInSheet: useContext(InSheetContext) });
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.reason, isChosen && styles.chosen]}
    >
      <Icon
        name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
        color={isChosen ? colors.action : colors.muted}
      />
      <Stack grow>
        <Text>{words}</Text>
      </Stack>
      <KeyCap name={shortcut} />
    </Touchable>
  );
};

/**
 * Asks for the words in `field`: a digit picks one of `reasons`, and Enter sends them, with `values`.
 * `extra` is the `{name, label}` of a second, optional field.
 */
const ReasonForm = ({ field, label, reasons, extra, schema, values, action, send, onCancel }) => {
  const defaultValues = { ...values, [field]: '', ...(extra && { [extra.name]: '' }) };
  const form = useServerForm({ schema, defaultValues, send });
  const typed = useWatch({ control: form.control, name: field });
  const box = useRef(null);
  const button = useRef(null);

  const fill = (words, focusOn) => {
    form.setValue(field, words);
    form.clearErrors(field);
    focusOn.current.focus();
  };
  const isOwn = typed !== '' && !reasons.includes(typed);
  const sendOnEnter = { form, blurOnSubmit: true, onSubmitEditing: form.submit };

  return (
    <Stack gap={10}>
      <View role="radiogroup" aria-label="Ready-made wording">
        {reasons.map((words, index) => (
          <ReadyReason
            key={words}
            shortcut={String(index + 1)}
            words={words}
            isChosen={words === typed}
            onPress={() => fill(words, button)}
          />
        ))}
        <ReadyReason
          shortcut="0"
          words="In my own words"
          isChosen={isOwn}
          onPress={() => fill(isOwn ? typed : '', box)}
        />
      </View>
      <TextField
        {...sendOnEnter}
        ref={box}
        name={field}
        label={label}
        multiline
        style={styles.box}
      />
      {extra && <TextField {...sendOnEnter} {...extra} optional />}
      {form.failure && <Notice tone="danger" message={form.failure.message} />}
      <Row wrap>
        <KeyButton
          {...action}
          ref={button}
          shortcut="Enter"
          loading={form.isSending}
          onPress={form.submit}
        />
        <KeyButton shortcut="Esc" title="Cancel" variant="secondary" onPress={onCancel} />
      </Row>
    </Stack>
  );
};

const styles = StyleSheet.create({
  reason: {
    alignItems: 'center',
    borderRadius: radius.field,
    flexDirection: 'row',
    gap: 10,
    minHeight: space.touch,
    paddingHorizontal: 10,
    paddingVertical: 4,
  },
  chosen: { backgroundColor: colors.brandFaint },
  box: { minHeight: 68 },
});

export default ReasonForm;
