import WaitingPage from '../components/common/WaitingPage';
import { useProfileQuery } from '../hooks/accounts';
import NewProfileScreen from '../screens/accounts/NewProfileScreen';
import SignInScreen from '../screens/accounts/SignInScreen';
import SuspendedScreen from '../screens/accounts/SuspendedScreen';
import WithDeletion from '../screens/privacy/WithDeletion';
import { useSession } from '../stores/session';
import RootNavigator from './RootNavigator';

const SignedIn = () => {
  const query = useProfileQuery();
  const me = query.data;
  if (!me) return <WaitingPage query={query} />;
  if (me.isSuspended) return <WithDeletion screen={SuspendedScreen} />;
  return me.acceptedTerms ? <RootNavigator /> : <WithDeletion screen={NewProfileScreen} />;
};

/** The navigator mounts only once someone is in, so a link opened while signed out is kept. */
const Doorway = () => (useSession(({ userId }) => userId) ? <SignedIn /> : <SignInScreen />);

export default Doorway;
