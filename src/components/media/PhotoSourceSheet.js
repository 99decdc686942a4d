import ChoiceSheet from '../common/ChoiceSheet';

const PhotoSourceSheet = ({ onPick, ...sheet }) => (
  <ChoiceSheet
    title="Add a photo"
    choices={[
      { icon: 'camera-outline', title: 'Take a photo', onPress: () => onPick('camera') },
      {
        icon: 'image-multiple-outline',
        title: 'Choose from your photos',
        onPress: () => onPick('library'),
      },
    ]}
    {...sheet}
  />
);

export default PhotoSourceSheet;
