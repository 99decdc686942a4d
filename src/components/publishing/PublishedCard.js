import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { isWholeCity } from '../../../rules/areas';
import { distanceKm } from '../../../rules/geo';
import { radius, space } from '../../theme';
import { formatDistance, timeAgo } from '../../utils/format';
import Card from '../common/Card';
import Fact from '../common/Fact';
import Pill from '../common/Pill';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Photo from '../media/Photo';
import Price from './Price';

export const CARD_PHOTO_HEIGHT = 180;

/** A listing or an item in a list, with its distance from `area`. `corner` lies over the photo. */
const PublishedCard = ({ view, record, area, corner, children }) => {
  const navigation = useNavigation();
  const distance = area && !isWholeCity(area) && formatDistance(distanceKm(area, record));

  return (
    <View>
      <Card
        role="link"
        onPress={() => navigation.navigate(view.routes.one, { id: record.id })}
        style={styles.card}
      >
        <Photo url={record.photos[0]} style={styles.photo} />
        <Stack gap={6} style={styles.words}>
          <Text variant="heading" numberOfLines={2}>
            {view.titleOf(record)}
          </Text>
          <Fact icon="map-marker-outline">
            {distance ? `${record.areaName} · ${distance}` : record.areaName}
          </Fact>
          {children}
          <Row spread wrap>
            <Price view={view} record={record} />
            <Text variant="meta">{timeAgo(record.createdAt)}</Text>
          </Row>
        </Stack>
        {record.owner.badge && (
          <Pill
            tone="verified"
            icon="check-decagram"
            label={view.badgeOf(record)}
            style={styles.badge}
          />
        )}
      </Card>
      <View style={styles.corner}>{corner}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: radius.photo, gap: 0, overflow: 'hidden', padding: 0 },
  photo: { height: CARD_PHOTO_HEIGHT },
  words: { padding: space.card },
  badge: { left: 10, position: 'absolute', top: 10 },
  corner: { position: 'absolute', right: 10, top: 10 },
});

export default PublishedCard;
