import { lazy, Suspense } from 'react';
import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import Skeleton from '../../components/common/Skeleton';
import StateMessage from '../../components/common/StateMessage';
import { useMe } from '../../hooks/accounts';

const DeskScreen = lazy(() => import('./DeskScreen'));

const TITLE = "Moderators' desk";

const LOADING = (
  <Screen title={TITLE} wide>
    <Scroller>
      <Skeleton />
    </Scroller>
  </Screen>
);

/** Only a moderator downloads the desk. */
const LazyDeskScreen = ({ route }) =>
  useMe().isModerator ? (
    <Suspense fallback={LOADING}>
      <DeskScreen {...route.params} title={TITLE} />
    </Suspense>
  ) : (
    <Screen title={TITLE}>
      <StateMessage
        icon="lock-outline"
        tone="neutral"
        title="This is for Pakka's moderators"
        message="If you are one, sign in with the number that was given the role."
      />
    </Screen>
  );

export default LazyDeskScreen;
