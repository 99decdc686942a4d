import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_COMPARED } from '../../../rules/saved';
import Button from '../../components/common/Button';
import Chip from '../../components/common/Chip';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import ListingCard from '../../components/listings/ListingCard';
import { CARD_PHOTO_HEIGHT } from '../../components/publishing/PublishedCard';
import { useSavedListings } from '../../hooks/saved';
import { space } from '../../theme';
import { toast } from '../../utils/toast';

const FULL = { message: `You can compare ${MAX_COMPARED} at a time. Untick one first.` };

const SavedScreen = ({ navigation }) => {
  const query = useSavedListings();
  const [ticked, setTicked] = useState([]);
  const savedIds = query.data?.map(({ id }) => id) ?? [];
  const chosen = savedIds.filter((id) => ticked.includes(id));
  const canCompare = savedIds.length > 1;

  const toggle = (id) => {
    if (chosen.includes(id)) setTicked(chosen.filter((other) => other !== id));
    else if (chosen.length < MAX_COMPARED) setTicked([...chosen, id]);
    else toast.failed(FULL);
  };

  const renderRow = (listing) => (
    <View>
      <ListingCard listing={listing} />
      {canCompare && (
        <View style={styles.tick}>
          <Chip
            role="checkbox"
            label="Compare"
            icon={chosen.includes(listing.id) ? 'checkbox-marked' : 'checkbox-blank-outline'}
            selected={chosen.includes(listing.id)}
            onPress={() => toggle(listing.id)}
          />
        </View>
      )}
    </View>
  );

  const footer = canCompare && (
    <Button
      title={
        chosen.length > 1
          ? `Compare ${chosen.length} listings`
          : `Tick 2 or ${MAX_COMPARED} to compare`
      }
      disabled={chosen.length < 2}
      onPress={() => navigation.navigate('SideBySide', { ids: chosen.join() })}
    />
  );

  return (
    <Screen title="Saved listings" footer={footer}>
      <PagedList
        query={query}
        renderRow={renderRow}
        empty={{
          icon: 'heart-outline',
          title: 'Nothing saved yet',
          message: 'Tap the heart on a listing to keep it here.',
          action: {
            title: 'Search homes',
            onPress: () => navigation.popTo('Tabs', { screen: 'Search' }),
          },
        }}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  tick: { position: 'absolute', right: 10, top: CARD_PHOTO_HEIGHT - space.touch - 10 },
});

export default SavedScreen;
