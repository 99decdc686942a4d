import { useNavigation } from '@react-navigation/native';
import { useOpenThread } from '../../hooks/chat';
import Button from '../common/Button';

const ChatButton = ({ contextType, contextId }) => {
  const navigation = useNavigation();
  const { mutate, isPending } = useOpenThread();
  const onSuccess = ({ id }) => navigation.navigate('Thread', { id });

  return (
    <Button
      title="Chat"
      icon="message-text-outline"
      loading={isPending}
      onPress={() => mutate({ contextType, contextId }, { onSuccess })}
      grow
    />
  );
};

export default ChatButton;
