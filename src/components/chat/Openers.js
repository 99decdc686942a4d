import { StyleSheet } from 'react-native';
import { otherName } from '../../../rules/chat';
import { queueMessage } from '../../hooks/chatMessages';
import Chip from '../common/Chip';
import Scroller from '../common/Scroller';
import Stack from '../common/Stack';
import StateMessage from '../common/StateMessage';

const OPENERS = {
  listing: ['Is this still available?', 'When can I come and see it?', 'Is the rent negotiable?'],
  flatmate: ['Is the room still free?', 'Who else lives there?', 'When can I come and see it?'],
  item: ['Is this still available?', 'How old is it?', 'What is your best price?'],
};

/** Stands in a chat that has no messages yet, and offers a first one. */
const Openers = ({ thread }) => (
  <Scroller>
    <StateMessage
      icon="hand-wave-outline"
      title={thread.closedReason ? 'No messages' : `Say hello to ${otherName(thread)}`}
      message="Your phone number stays hidden. Never pay before you have met."
    />
    {!thread.closedReason && (
      <Stack gap={8} style={styles.chips}>
        {OPENERS[thread.contextType].map((text) => (
          <Chip key={text} label={text} onPress={() => queueMessage(thread.id, { text })} />
        ))}
      </Stack>
    )}
  </Scroller>
);

const styles = StyleSheet.create({
  chips: { alignItems: 'center', marginTop: -24 },
});

export default Openers;
