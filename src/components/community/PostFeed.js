import { useNavigation } from '@react-navigation/native';
import { isWholeCity } from '../../../rules/areas';
import { useFeed } from '../../hooks/community';
import WithArea from '../areas/WithArea';
import PagedList from '../common/PagedList';
import Skeleton from '../common/Skeleton';
import PostCard from './PostCard';

/** A feed reaches under 2 km, so for a whole city it shows only the middle. */
export const reachOf = (area) => (isWholeCity(area) ? `central ${area.name}` : area.name);

const renderPost = (post) => <PostCard post={post} />;

/** The posts around an `area`, under a `header` that shows even while there is no area. */
const PostFeed = ({ area, tag, header }) => {
  const navigation = useNavigation();
  const feed = useFeed({ areaKey: area?.areaKey, tag });
  return (
    <PagedList
      withAds
      query={feed}
      header={header}
      renderRow={renderPost}
      skeleton={<WithArea>{() => <Skeleton />}</WithArea>}
      empty={{
        icon: 'bullhorn-outline',
        title: tag ? `Nothing tagged #${tag} here` : 'No posts here yet',
        message: 'Share an update, or ask your neighbours something.',
        action: {
          title: 'Write the first post',
          variant: 'secondary',
          onPress: () => navigation.navigate('NewPost'),
        },
      }}
    />
  );
};

export default PostFeed;
