import { formatPhone } from '../../../rules/phone';
import Button from '../../components/common/Button';
import IconButton from '../../components/common/IconButton';
import RouteMenu from '../../components/common/RouteMenu';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import Stack from '../../components/common/Stack';
import Text from '../../components/common/Text';
import KycCard from '../../components/kyc/KycCard';
import InboxButton from '../../components/notifications/InboxButton';
import Avatar from '../../components/people/Avatar';
import { DELETE_ROW } from '../../components/privacy/DataRights';
import InviteCards from '../../components/properties/InviteCards';
import { useParts } from '../../context/parts';
import { useMe } from '../../hooks/accounts';
import { session } from '../../services/session';
import { confirm } from '../../stores/confirmation';
import { colors } from '../../theme';

const MODERATING = [{ icon: 'gavel', title: "Moderators' desk", route: 'Desk' }];

const ACTIVITY = [
  { icon: 'home-city-outline', title: 'My listings', route: 'MyListings' },
  { icon: 'sofa-outline', title: 'My items', route: 'MyItems' },
  { icon: 'heart-outline', title: 'Saved listings', route: 'Saved' },
  { icon: 'bell-outline', title: 'Saved searches', route: 'MySearches' },
  { icon: 'account-alert-outline', title: 'My fraud reports', route: 'MyFraudReports' },
];

const TENANCY = [
  { icon: 'key-outline', title: 'My properties', route: 'Properties' },
  { icon: 'wrench-outline', title: 'Maintenance', route: 'Maintenance' },
  { icon: 'file-sign', title: 'Agreements', route: 'Agreements' },
];

const ACCOUNT = [
  { icon: 'coffee-outline', title: 'My habits', route: 'Habits' },
  { icon: 'account-cancel-outline', title: 'Blocked people', route: 'Blocked' },
  { icon: 'shield-lock-outline', title: 'Privacy and your data', route: 'YourData' },
  { ...DELETE_ROW, route: 'DeleteAccount' },
];

const SIGN_OUT = {
  title: 'Sign out?',
  message: 'Drafts and unsent messages on this device will be cleared.',
  action: 'Yes, sign out',
};

const MeScreen = ({ navigation }) => {
  const me = useMe();
  const hasDesk = useParts().staffScreens.length > 0;

  return (
    <Screen isTab title="Profile" actions={<InboxButton color={colors.ink} />}>
      <Scroller>
        <Row gap={14}>
          <Avatar person={me} size={64} />
          <Stack gap={0} grow>
            <Text variant="heading">{me.name}</Text>
            <Text variant="meta">{formatPhone(me.phone)}</Text>
            <Text variant="meta">{me.city}</Text>
          </Stack>
          <IconButton
            icon="pencil-outline"
            label="Edit profile"
            color={colors.action}
            onPress={() => navigation.navigate('EditProfile')}
          />
        </Row>
        <KycCard />
        <InviteCards />
        {me.isModerator && hasDesk && <RouteMenu title="Staff" rows={MODERATING} />}
        <RouteMenu title="Your activity" rows={ACTIVITY} />
        <RouteMenu title="Your tenancies" rows={TENANCY} />
        <RouteMenu title="Account" rows={ACCOUNT} />
        <Button
          title="Sign out"
          icon="logout"
          variant="secondary"
          onPress={async () => (await confirm(SIGN_OUT)) && session.signOut()}
        />
      </Scroller>
    </Screen>
  );
};

export default MeScreen;
