import { DISPUTE_STATUSES, REPORT_STATUSES } from '../../../rules/fraud';
import IconButton from '../../components/common/IconButton';
import Notice from '../../components/common/Notice';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import Segments from '../../components/common/Segments';
import Text from '../../components/common/Text';
import FiledCard from '../../components/fraud/FiledCard';
import NamedPerson from '../../components/fraud/NamedPerson';
import RegisterEntry from '../../components/fraud/RegisterEntry';
import { useMe } from '../../hooks/accounts';
import { useFraudSearch, useMyFraudDisputes, useMyFraudReports } from '../../hooks/fraud';

const LISTS = { reports: 'Reports', disputes: 'Disputes' };

const drawReport = (report) => (
  <FiledCard
    record={report}
    labels={REPORT_STATUSES}
    heading={<NamedPerson {...report} />}
    text={report.description}
  >
    {report.status === 'pending' && (
      <Text variant="meta">
        Only you and our moderators can see this. We will tell you what they decide.
      </Text>
    )}
    {report.status === 'confirmed' && (
      <Notice
        tone="neutral"
        icon="eye-outline"
        title="What others see"
        message={report.publicSummary}
      />
    )}
    {report.status === 'dismissed' && (
      <Notice tone="neutral" title="Why it was dismissed" message={report.dismissReason} />
    )}
  </FiledCard>
);

const drawDispute = (dispute) => (
  <FiledCard
    record={dispute}
    labels={DISPUTE_STATUSES}
    heading={
      <Text variant="heading">
        The entry on {dispute.isOwnNumber ? 'your number' : (dispute.entryName ?? 'someone else')}
      </Text>
    }
    text={dispute.reason}
  />
);

const MyFraudReportsScreen = ({ navigation, route: { params } }) => {
  const reports = useMyFraudReports();
  const disputes = useMyFraudDisputes();
  const entryOnMe = useFraudSearch(useMe().phone).data?.[0];
  const hasDisputes = disputes.data?.length > 0;
  const showsDisputes =
    hasDisputes && (params?.list ? params.list === 'disputes' : reports.data?.length === 0);
  const isContested = disputes.data?.some(
    ({ isOwnNumber, status }) => isOwnNumber && status === 'pending',
  );
  const report = () => navigation.navigate('NewFraudReport');

  const header = (entryOnMe || hasDisputes) && (
    <>
      {entryOnMe && !isContested && (
        <Section title="Your number is in the register">
          <RegisterEntry entry={entryOnMe} />
        </Section>
      )}
      {hasDisputes && (
        <Segments
          options={LISTS}
          value={showsDisputes ? 'disputes' : 'reports'}
          onChange={(list) => navigation.setParams({ list })}
        />
      )}
    </>
  );

  return (
    <Screen
      title="My fraud reports"
      actions={<IconButton icon="plus" label="New report" onPress={report} />}
    >
      <PagedList
        query={showsDisputes ? disputes : reports}
        renderRow={showsDisputes ? drawDispute : drawReport}
        header={header}
        empty={{
          icon: 'account-alert-outline',
          title: 'You have reported nobody',
          message: 'If someone cheated you, or tried to, your report can warn the next person.',
          action: { title: 'Report fraudster', variant: 'secondary', onPress: report },
        }}
      />
    </Screen>
  );
};

export default MyFraudReportsScreen;
