import { StyleSheet } from 'react-native';
import { otherName } from '../../../rules/chat';
import { CONFIRMED_SENDER } from '../../../rules/shield';
import ScamWarning from './ScamWarning';

/** Stays above the chat, in place of the same warning under each of their messages. */
const SenderWarning = ({ thread }) => {
  const title = `${otherName(thread)} is in the fraud register`;
  const reasons = [{ ...CONFIRMED_SENDER, icon: 'alert-octagon', title }];
  return <ScamWarning tone="danger" reasons={reasons} thread={thread} style={styles.band} />;
};

const styles = StyleSheet.create({
  band: { borderLeftWidth: 0, borderRadius: 0, borderRightWidth: 0, borderTopWidth: 0 },
});

export default SenderWarning;
