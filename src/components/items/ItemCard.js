import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { isWholeCity } from '../../../rules/areas';
import { distanceKm } from '../../../rules/geo';
import { CONDITIONS } from '../../../rules/items';
import { radius, space, tones } from '../../theme';
import { formatDistance } from '../../utils/format';
import Card from '../common/Card';
import Fact from '../common/Fact';
import Pill from '../common/Pill';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Photo from '../media/Photo';
import Price from '../publishing/Price';
import { itemView } from './itemView';

// A fridge or a wardrobe is taller than it is wide, so its photo stands beside the words.
const ItemCard = ({ item, area }) => {
  const navigation = useNavigation();
  const [locality] = item.areaName.split(',');

  return (
    <Card
      role="link"
      onPress={() => navigation.navigate('Item', { id: item.id })}
      style={styles.card}
    >
      <Photo url={item.photos[0]} style={styles.photo} />
      <Stack gap={4} grow style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {item.title}
        </Text>
        <Row spread wrap>
          <Price view={itemView} record={item} />
          <Pill label={CONDITIONS[item.condition]} />
        </Row>
        <Fact icon="map-marker-outline">
          {isWholeCity(area) ? locality : `${locality} · ${formatDistance(distanceKm(area, item))}`}
        </Fact>
        {item.owner.badge && (
          <Fact icon="check-decagram" iconColor={tones.verified.text}>
            {itemView.badgeOf(item)}
          </Fact>
        )}
      </Stack>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.photo,
    flexDirection: 'row',
    gap: 0,
    overflow: 'hidden',
    padding: 0,
  },
  photo: { minHeight: 132, width: 132 },
  words: { justifyContent: 'center', padding: space.gap },
});

export default ItemCard;
