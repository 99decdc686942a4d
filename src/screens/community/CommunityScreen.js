import { areaLabel } from '../../../rules/areas';
import { cleanTag, COMMON_TAGS } from '../../../rules/community';
import AreaBox from '../../components/areas/AreaBox';
import Button from '../../components/common/Button';
import Chip from '../../components/common/Chip';
import ChipBar from '../../components/common/ChipBar';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import PostFeed, { reachOf } from '../../components/community/PostFeed';
import { useCurrentArea } from '../../hooks/areas';
import { useRefreshCommunity } from '../../hooks/community';
import { chooseArea } from '../../stores/area';

const CommunityScreen = ({ route, navigation }) => {
  const area = useCurrentArea();
  const refresh = useRefreshCommunity();
  const tag = cleanTag(route.params?.tag ?? '') || undefined;
  const filterBy = (chosen) => navigation.setParams({ tag: chosen });

  const filters = (
    <>
      <AreaBox value={area && areaLabel(area)} onChoose={chooseArea} />
      <ChipBar>
        {tag && (
          <Chip
            label={`#${tag}`}
            aria-label={`Clear #${tag}`}
            icon="close"
            selected
            onPress={() => filterBy(undefined)}
          />
        )}
        {COMMON_TAGS.filter((other) => other !== tag).map((other) => (
          <Chip key={other} label={`#${other}`} onPress={() => filterBy(other)} />
        ))}
      </ChipBar>
    </>
  );

  return (
    <Screen
      title="Community"
      subtitle={area && `In and around ${reachOf(area)}`}
      actions={<IconButton icon="refresh" label="Refresh" onPress={refresh} />}
      footer={
        <Button
          title="Write a post"
          icon="pencil-outline"
          onPress={() => navigation.navigate('NewPost')}
        />
      }
    >
      <PostFeed key={tag} area={area} tag={tag} header={filters} />
    </Screen>
  );
};

export default CommunityScreen;
