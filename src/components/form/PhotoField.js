import { StyleSheet } from 'react-native';
import { usePhotoPicker } from '../../hooks/media';
import { usePhotoList } from '../../hooks/photoField';
import { useSheet } from '../../hooks/sheet';
import { colors } from '../../theme';
import Icon from '../common/Icon';
import Notice from '../common/Notice';
import Row from '../common/Row';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import AccessDeniedNotice from '../media/AccessDeniedNotice';
import PhotoSourceSheet from '../media/PhotoSourceSheet';
import PhotoTile, { tileStyles } from '../media/PhotoTile';
import Field from './Field';

/**
 * Picks, compresses and uploads photos, with progress and retry. With `max` the field holds a list
 * of urls; without it, one url. `noun` names a photo in its buttons' labels.
 */
const PhotoField = ({ purpose = 'photo', max, noun = 'photo', isSelfie = false, ...field }) => {
  const { form, name } = field;
  const sources = useSheet();
  const { photos, failure, add } = usePhotoList({ form, name, purpose, isSingle: !max });
  const room = (max ?? 1) - photos.length;
  const { pick, denied } = usePhotoPicker({
    id: `${purpose}/${name}`,
    limit: room,
    isSelfie,
    onPicked: add,
  });

  return (
    <Field {...field}>
      {({ hasError }) => (
        <>
          <Row wrap>
            {photos.map(({ key, ...photo }, index) => (
              <PhotoTile key={key} label={max ? `${noun} ${index + 1}` : noun} {...photo} />
            ))}
            {room > 0 && (
              <Touchable
                onPress={sources.open}
                style={[tileStyles.tile, styles.add, hasError && styles.wrong]}
              >
                <Icon
                  name={isSelfie ? 'camera-account' : 'camera-plus-outline'}
                  size={26}
                  color={colors.action}
                />
                <Text
                  variant="tag"
                  color={colors.action}
                  align="center"
                  maxFontSizeMultiplier={1.4}
                >
                  Add {noun}
                </Text>
              </Touchable>
            )}
          </Row>
          {failure && <Notice tone="danger" title="A photo didn't upload" message={failure} />}
          <AccessDeniedNotice source={denied} />
          <PhotoSourceSheet {...sources.props} onPick={pick} />
        </>
      )}
    </Field>
  );
};

const styles = StyleSheet.create({
  add: {
    alignItems: 'center',
    backgroundColor: colors.brandFaint,
    borderColor: colors.brand,
    borderStyle: 'dashed',
    borderWidth: 1,
    gap: 4,
    justifyContent: 'center',
  },
  wrong: { borderColor: colors.danger },
});

export default PhotoField;
