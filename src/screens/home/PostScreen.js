import RouteMenu from '../../components/common/RouteMenu';
import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';

const OFFERS = [
  {
    icon: 'home-city',
    title: 'Rent out a home',
    detail: 'A flat, house or PG, with no broker',
    route: 'NewListing',
    params: { kind: 'rental' },
  },
  {
    icon: 'account-multiple',
    title: 'Find a flatmate',
    detail: 'Share your place and your rent',
    route: 'NewListing',
    params: { kind: 'flatmate' },
  },
  {
    icon: 'sofa',
    title: 'Sell an item',
    detail: 'Furniture, appliances and more',
    route: 'NewItem',
  },
];

const NEIGHBOURHOOD = [
  {
    icon: 'bullhorn-outline',
    tone: 'verified',
    title: 'Write a post',
    detail: 'News, tips and questions for your area',
    route: 'NewPost',
  },
  {
    icon: 'shield-alert-outline',
    tone: 'caution',
    title: 'File a safety report',
    detail: 'Lighting, crowds or an incident',
    route: 'NewSafetyReport',
  },
  {
    icon: 'account-alert-outline',
    tone: 'caution',
    title: 'Report a fraudster',
    detail: 'Warn others of a rental scam',
    route: 'NewFraudReport',
  },
];

const HOME = [
  {
    icon: 'wrench-outline',
    title: 'Ask for a repair',
    detail: 'Tell your landlord what needs fixing',
    route: 'NewMaintenanceRequest',
  },
];

const PostScreen = () => (
  <Screen isTab title="Sell or post">
    <Scroller>
      <RouteMenu title="Offer something" rows={OFFERS} />
      <RouteMenu title="Tell your neighbours" rows={NEIGHBOURHOOD} />
      <RouteMenu title="Your home" rows={HOME} />
    </Scroller>
  </Screen>
);

export default PostScreen;
