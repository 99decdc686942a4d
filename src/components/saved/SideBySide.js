import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { listingTitle } from '../../../rules/listings';
import { colors, radius, space } from '../../theme';
import Row from '../common/Row';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import Photo from '../media/Photo';
import { comparedRows } from './comparedRows';

/** A column for each listing. A row's label stands above its cells, so three fit a small phone. */
const SideBySide = ({ listings }) => {
  const navigation = useNavigation();
  return (
    <ScrollView stickyHeaderIndices={[0]} style={styles.table}>
      <View>
        <Row align="flex-start" style={[styles.cells, styles.head]}>
          {listings.map((listing) => (
            <Touchable
              key={listing.id}
              role="link"
              onPress={() => navigation.navigate('Listing', { id: listing.id })}
              style={styles.cell}
            >
              <Photo url={listing.photos[0]} style={styles.photo} />
              <Text variant="label" color={colors.action} numberOfLines={3}>
                {listingTitle(listing)}
              </Text>
            </Touchable>
          ))}
        </Row>
      </View>
      {comparedRows(listings).map(({ label, key = label, Cell }) => (
        <View key={key} role="group" aria-label={label}>
          <Text variant="tag" color={colors.secondary} style={styles.label}>
            {label}
          </Text>
          <Row align="flex-start" style={styles.cells}>
            {listings.map((listing) => (
              <View key={listing.id} style={styles.cell}>
                <Cell listing={listing} listings={listings} />
              </View>
            ))}
          </Row>
        </View>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  table: { backgroundColor: colors.white },
  head: { backgroundColor: colors.white, borderBottomColor: colors.border, borderBottomWidth: 1 },
  photo: { borderRadius: radius.field, height: 72 },
  label: { backgroundColor: colors.chip, paddingHorizontal: space.gutter, paddingVertical: 4 },
  cells: { paddingHorizontal: space.gutter, paddingVertical: 10 },
  cell: { flex: 1, gap: 3 },
});

export default SideBySide;
