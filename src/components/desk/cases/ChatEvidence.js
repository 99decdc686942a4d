import { StyleSheet } from 'react-native';
import { formatMoment } from '../../../utils/format';
import Card from '../../common/Card';
import Fact from '../../common/Fact';
import Row from '../../common/Row';
import Stack from '../../common/Stack';
import Text from '../../common/Text';
import PhotoStrip from '../../media/PhotoStrip';

const ChatEvidence = ({ details: { messages, text: total }, subjectId }) => (
  <Stack gap={8}>
    <Fact icon="lock-open-outline">
      Showing {messages.length} of {total}. You can read this chat only until the case is decided.
    </Fact>
    {messages.map(({ id, senderId, senderName, text, imageUrl, sentAt }) => {
      const isReported = senderId === subjectId;
      return (
        <Card
          key={id}
          tone={isReported ? 'caution' : undefined}
          style={[styles.message, !isReported && styles.reply]}
        >
          <Row wrap>
            <Text variant="tag">{isReported ? `${senderName} (reported)` : senderName}</Text>
            <Text variant="meta">{formatMoment(sentAt)}</Text>
          </Row>
          {imageUrl && <PhotoStrip urls={[imageUrl]} side={174} isPrivate />}
          {text ? <Text>{text}</Text> : null}
        </Card>
      );
    })}
  </Stack>
);

const styles = StyleSheet.create({
  message: { alignSelf: 'flex-start', gap: 2, maxWidth: '85%', paddingVertical: 8 },
  reply: { alignSelf: 'flex-end' },
});

export default ChatEvidence;
