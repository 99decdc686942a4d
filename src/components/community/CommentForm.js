import { StyleSheet } from 'react-native';
import { useCommentForm } from '../../hooks/community';
import { useIsOnline } from '../../hooks/network';
import { colors } from '../../theme';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import TextField from '../form/TextField';

const CommentForm = ({ postId, inputRef, onShown }) => {
  const form = useCommentForm({ postId, onShown });
  const isOnline = useIsOnline();
  return (
    <Row align="flex-start">
      <TextField
        ref={inputRef}
        form={form}
        name="text"
        aria-label="Your comment"
        placeholder="Write a comment"
        hint={!isOnline && 'You can send this once you are back online.'}
        readOnly={form.isSending}
        multiline
        grow
        style={styles.input}
      />
      <IconButton
        icon="send"
        label="Send comment"
        color={colors.white}
        disabled={!isOnline || form.isSending}
        onPress={form.submit}
        style={styles.send}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  input: { fieldSizing: 'content', lineHeight: 24, maxHeight: 120, minHeight: 48 },
  send: { backgroundColor: colors.action, marginTop: 3 },
});

export default CommentForm;
