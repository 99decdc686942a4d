import { areaLabel } from '../../../rules/areas';
import { COMMON_TAGS, MAX_POST_IMAGES, MAX_TAGS } from '../../../rules/community';
import WithArea from '../../components/areas/WithArea';
import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import AreaField from '../../components/form/AreaField';
import DraftNotice from '../../components/form/DraftNotice';
import ManyChoicesField from '../../components/form/ManyChoicesField';
import PhotoField from '../../components/form/PhotoField';
import SubmitButton from '../../components/form/SubmitButton';
import TextField from '../../components/form/TextField';
import { usePostForm } from '../../hooks/community';
import { toast } from '../../utils/toast';

const PostForm = ({ area, onDone }) => {
  const form = usePostForm({ areaKey: area.areaKey, areaName: areaLabel(area), onDone });
  return (
    <Scroller>
      <DraftNotice form={form} />
      <TextField
        form={form}
        name="text"
        label="Your post"
        placeholder="News, a tip or a question for your neighbours"
        multiline
      />
      <AreaField
        form={form}
        label="Area"
        alsoSets={['areaKey']}
        hint="Shown to people within about 2 km of its centre."
      />
      <PhotoField
        form={form}
        name="images"
        label={`Up to ${MAX_POST_IMAGES} photos`}
        max={MAX_POST_IMAGES}
        optional
      />
      <ManyChoicesField
        form={form}
        name="tags"
        label={`Up to ${MAX_TAGS} tags`}
        options={COMMON_TAGS}
        optional
      />
      <TextField
        form={form}
        name="typedTags"
        label="Other tags"
        placeholder="metro, stray dogs"
        autoCapitalize="none"
        optional
      />
      <SubmitButton form={form} title="Post" />
    </Scroller>
  );
};

const NewPostScreen = ({ navigation }) => {
  const show = ({ id }) => {
    toast.done('Posted');
    navigation.replace('CommunityPost', { id });
  };
  return (
    <Screen title="Write a post">
      <WithArea>{(area) => <PostForm area={area} onDone={show} />}</WithArea>
    </Screen>
  );
};

export default NewPostScreen;
