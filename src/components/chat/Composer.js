import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { messageText } from '../../../rules/chat';
import { queueMessage, useMessageDraft } from '../../hooks/chatMessages';
import { usePhotoPicker } from '../../hooks/media';
import { useIsOnline } from '../../hooks/network';
import { useSheet } from '../../hooks/sheet';
import { colors, space, lettering } from '../../theme';
import { toast } from '../../utils/toast';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import Text from '../common/Text';
import { boxStyles } from '../common/TextBox';
import AccessDeniedNotice from '../media/AccessDeniedNotice';
import PhotoSourceSheet from '../media/PhotoSourceSheet';

const PHOTOS_AT_ONCE = 5;
const OFFLINE = {
  message: "You're offline, so photos can't be sent. Text will go when you're back.",
};

const Composer = ({ threadId }) => {
  const [typed, setTyped] = useMessageDraft(threadId);
  const [isFocused, setIsFocused] = useState(false);
  const isOnline = useIsOnline();
  const sources = useSheet();
  const { pick, denied } = usePhotoPicker({
    id: `chat/${threadId}`,
    limit: PHOTOS_AT_ONCE,
    onPicked: (uris) => uris.forEach((localUri) => queueMessage(threadId, { localUri })),
  });
  const { data: text, error } = messageText.safeParse(typed);

  const send = () => {
    if (!text) return;
    queueMessage(threadId, { text });
    setTyped('');
  };

  // Only a browser reports Shift. On a phone, Enter starts a new line.
  const sendOnEnter = (event) => {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey !== false || isComposing) return;
    event.preventDefault();
    send();
  };

  return (
    <>
      <AccessDeniedNotice source={denied} />
      {error && (
        <Text role="alert" variant="meta" color={colors.danger}>
          {error.issues[0].message}
        </Text>
      )}
      <Row gap={6} align="flex-end" style={styles.bar}>
        <IconButton
          icon="camera-outline"
          label="Add a photo"
          color={isOnline ? colors.action : colors.muted}
          onPress={isOnline ? sources.open : () => toast.failed(OFFLINE)}
        />
        <Row style={[boxStyles.box, styles.box, isFocused && boxStyles.focused]}>
          <TextInput
            aria-label="Message"
            placeholder="Message"
            placeholderTextColor={colors.muted}
            multiline
            value={typed}
            onChangeText={setTyped}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            onKeyPress={sendOnEnter}
            style={[boxStyles.input, styles.input]}
          />
        </Row>
        <IconButton
          icon="send"
          label="Send"
          color={colors.white}
          disabled={!text}
          onPress={send}
          style={styles.send}
        />
      </Row>
      <PhotoSourceSheet {...sources.props} onPick={pick} />
    </>
  );
};

const styles = StyleSheet.create({
  bar: { marginLeft: -10, marginRight: -4, marginVertical: -4 },
  box: { borderRadius: 23, flex: 1, paddingHorizontal: space.gutter },
  input: {
    // A phone's field grows with its text by itself. A browser's needs this.
    fieldSizing: 'content',
    lineHeight: lettering.body.lineHeight,
    maxHeight: 3 * space.touch,
    minHeight: space.touch,
    paddingVertical: 11,
  },
  send: { backgroundColor: colors.action, margin: 1 },
});

export default Composer;
