import { isWholeCity } from '../../../rules/areas';
import AreaSheet from '../../components/areas/AreaSheet';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import ListRow from '../../components/common/ListRow';
import Page from '../../components/common/Page';
import Section from '../../components/common/Section';
import PostFeed, { reachOf } from '../../components/community/PostFeed';
import HomeHeader from '../../components/home/HomeHeader';
import { useCurrentArea } from '../../hooks/areas';
import { useSheet } from '../../hooks/sheet';
import { chooseArea } from '../../stores/area';
import { colors } from '../../theme';

const HomeScreen = ({ navigation }) => {
  const area = useCurrentArea();
  const localities = useSheet();

  const header = (
    <>
      <HomeHeader />
      <Section
        title={area ? `Around ${reachOf(area)}` : 'Around you'}
        gap={4}
        action={
          <Button
            title="Community"
            variant="plain"
            size="sm"
            icon="forum-outline"
            onPress={() => navigation.navigate('Community')}
          />
        }
      >
        {area && isWholeCity(area) && (
          <Card tone="info" flush>
            <ListRow
              title="Choose your locality"
              detail="See what your own neighbours are saying"
              onPress={localities.open}
            />
          </Card>
        )}
      </Section>
    </>
  );

  return (
    <Page topColor={colors.action}>
      <PostFeed area={area} header={header} />
      <AreaSheet {...localities.props} onChoose={chooseArea} />
    </Page>
  );
};

export default HomeScreen;
