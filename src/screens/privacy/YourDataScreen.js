import Card from '../../components/common/Card';
import ListRow from '../../components/common/ListRow';
import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import Section from '../../components/common/Section';
import DataRights from '../../components/privacy/DataRights';
import GrievanceContact from '../../components/privacy/GrievanceContact';
import Points from '../../components/privacy/Points';
import PolicySheet from '../../components/privacy/PolicySheet';
import { useSheet } from '../../hooks/sheet';

const PROMISES = {
  'phone-off-outline': 'Other users never see your number or surname.',
  'card-account-details-outline': 'Only moderators can open your ID, and each view is logged.',
};

const PolicyRow = ({ icon, title }) => {
  const sheet = useSheet();
  return (
    <>
      <ListRow icon={icon} title={title} onPress={sheet.open} />
      <PolicySheet title={title} {...sheet.props} />
    </>
  );
};

const YourDataScreen = ({ navigation }) => (
  <Screen title="Privacy and your data">
    <Scroller>
      <Points title="What stays private" points={PROMISES} />
      <Section title="Your data" gap={8}>
        <DataRights onDelete={() => navigation.navigate('DeleteAccount')} />
      </Section>
      <Section title="Our policies" gap={8}>
        <Card flush>
          <PolicyRow icon="shield-lock-outline" title="Privacy notice" />
          <PolicyRow icon="account-group-outline" title="Community rules" />
        </Card>
      </Section>
      <GrievanceContact />
    </Scroller>
  </Screen>
);

export default YourDataScreen;
