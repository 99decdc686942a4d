import Page from '../../components/common/Page';
import Scroller from '../../components/common/Scroller';
import HomeHeader from '../../components/home/HomeHeader';
import { colors } from '../../theme';

const HomeScreen = () => (
  <Page topColor={colors.action}>
    <Scroller>
      <HomeHeader />
    </Scroller>
  </Page>
);

export default HomeScreen;
