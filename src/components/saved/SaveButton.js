import { useSavedMark } from '../../hooks/saved';
import { colors } from '../../theme';
import IconButton from '../common/IconButton';

const SaveButton = ({ id }) => {
  const { isSaved, toggle } = useSavedMark(id);
  return (
    <IconButton
      variant="raised"
      icon={isSaved ? 'heart' : 'heart-outline'}
      label={isSaved ? 'Remove from saved' : 'Save'}
      color={isSaved ? colors.heart : colors.ink}
      onPress={toggle}
    />
  );
};

export default SaveButton;
