import { useState } from 'react';
import { BADGES } from '../../../rules/kyc';
import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import QueryView from '../../components/common/QueryView';
import RouteMenu from '../../components/common/RouteMenu';
import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import Section from '../../components/common/Section';
import Text from '../../components/common/Text';
import { itemView } from '../../components/items/itemView';
import KycForm from '../../components/kyc/KycForm';
import KycSteps from '../../components/kyc/KycSteps';
import { listingView } from '../../components/listings/listingView';
import WaitingDrafts from '../../components/publishing/WaitingDrafts';
import { useKyc } from '../../hooks/kyc';
import { formatDate } from '../../utils/format';

const UNLOCKED = {
  id: 'sell things and look for a flatmate',
  landlord: 'rent out homes, sell things and look for a flatmate',
};

const NEXT = [
  { icon: 'home-city-outline', title: 'My listings', route: 'MyListings' },
  { icon: 'sofa-outline', title: 'My items', route: 'MyItems' },
];

const MoreDocuments = ({ badge }) => {
  const [isRenaming, setIsRenaming] = useState(false);
  if (isRenaming) {
    return (
      <Section title="Change your verified name" gap={20}>
        <KycForm asksIdentity />
      </Section>
    );
  }
  return (
    <>
      {badge.level === 'id' && (
        <Section title="Renting out a home?" gap={16}>
          <KycForm needsPropertyDoc />
        </Section>
      )}
      <RouteMenu title="Your posts" rows={NEXT} />
      <Button title="My name has changed" variant="plain" onPress={() => setIsRenaming(true)} />
    </>
  );
};

const Progress = ({ kyc: { badge, latest }, need }) => {
  const isPending = latest?.status === 'pending';
  return (
    <>
      <KycSteps done={isPending ? 1 : badge ? 3 : 0} />
      {badge && (
        <Notice
          tone="verified"
          title={BADGES[badge.level]}
          message={`Checked on ${formatDate(badge.verifiedOn)}. You can ${UNLOCKED[badge.level]}.`}
        />
      )}
      {isPending && (
        <Notice
          tone="caution"
          icon="clock-outline"
          title="Under review"
          message="A moderator is checking your documents, and we will tell you when they are done. Any draft of yours is kept until then."
        />
      )}
      {latest?.status === 'rejected' && (
        <Notice
          tone="danger"
          title="We couldn't approve your documents"
          message={latest.reviewerNote}
        />
      )}
      <WaitingDrafts view={listingView} />
      <WaitingDrafts view={itemView} />
      {!isPending && badge && <MoreDocuments badge={badge} />}
      {!isPending && !badge && (
        <>
          <Text>
            Everyone who posts a home or sells on Pakka is verified first, so that people can trust
            what they find.
          </Text>
          <KycForm asksIdentity needsPropertyDoc={need === 'landlord'} />
        </>
      )}
    </>
  );
};

const KycScreen = ({ route }) => (
  <Screen title="Verification">
    <Scroller>
      <QueryView query={useKyc()}>
        {(kyc) => <Progress kyc={kyc} need={route.params?.need} />}
      </QueryView>
    </Scroller>
  </Screen>
);

export default KycScreen;
