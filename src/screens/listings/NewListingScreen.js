import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import ListingForm from '../../components/listings/ListingForm';

const TITLES = { rental: 'Rent out a home', flatmate: 'Find a flatmate' };

const NewListingScreen = ({ route }) => {
  const kind = route.params?.kind === 'flatmate' ? 'flatmate' : 'rental';
  return (
    <Screen title={TITLES[kind]}>
      <Scroller>
        <ListingForm key={kind} kind={kind} />
      </Scroller>
    </Screen>
  );
};

export default NewListingScreen;
