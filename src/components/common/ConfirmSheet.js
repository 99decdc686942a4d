import { useConfirmation } from '../../stores/confirmation';
import Button from './Button';
import Sheet from './Sheet';
import Stack from './Stack';
import Text from './Text';

/** Shows whatever `confirm()` asks. */
const ConfirmSheet = () => {
  const { isOpen, question, answer } = useConfirmation();
  return (
    <Sheet title={question.title} isOpen={isOpen} onClose={() => answer(false)}>
      <Text>{question.message}</Text>
      <Stack gap={8}>
        <Button title={question.action} variant="danger" onPress={() => answer(true)} />
        <Button title="Cancel" variant="secondary" onPress={() => answer(false)} />
      </Stack>
    </Sheet>
  );
};

export default ConfirmSheet;
