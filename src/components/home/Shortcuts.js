import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Card from '../common/Card';
import IconDisc from '../common/IconDisc';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

const TILES = [
  { title: 'Rentals', detail: 'Direct from owners', icon: 'home-city', segment: 'rental' },
  { title: 'Flatmates', detail: 'Share the rent', icon: 'account-multiple', segment: 'flatmate' },
  {
    title: 'Market',
    detail: 'Used goods nearby',
    icon: 'sofa',
    tone: 'caution',
    segment: 'market',
  },
  { title: 'Safety', detail: 'Know the area', icon: 'shield-check', tone: 'verified' },
];

const TOOLS = [
  { title: 'Rent estimate', icon: 'chart-bell-curve', route: 'RentEstimator' },
  { title: 'Agreement', icon: 'file-sign', route: 'Agreements' },
  { title: 'Fraud check', icon: 'account-search-outline', route: 'FraudSearch' },
  { title: 'Maintenance', icon: 'wrench-outline', route: 'Maintenance' },
];

const Shortcuts = ({ onSafety }) => {
  const navigation = useNavigation();
  // In large text "Flatmates" is wider than half of a small phone.
  const flexBasis = useWindowDimensions().fontScale > 1.35 ? '100%' : '45%';
  return (
    <>
      <Row gap={10} align="stretch" wrap>
        {TILES.map(({ title, detail, icon, tone, segment }) => (
          <Card
            key={title}
            onPress={segment ? () => navigation.navigate('Search', { segment }) : onSafety}
            style={[styles.tile, { flexBasis }]}
          >
            <IconDisc icon={icon} tone={tone} />
            <Stack gap={0}>
              <Text variant="heading">{title}</Text>
              <Text variant="meta">{detail}</Text>
            </Stack>
          </Card>
        ))}
      </Row>
      <Row gap={0} align="flex-start" wrap>
        {TOOLS.map(({ title, icon, route }) => (
          <Touchable key={title} onPress={() => navigation.navigate(route)} style={styles.tool}>
            <IconDisc icon={icon} size={48} />
            <Text variant="tag" align="center">
              {title}
            </Text>
          </Touchable>
        ))}
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 6 },
  tool: { alignItems: 'center', flexGrow: 1, gap: 6, padding: 2 },
});

export default Shortcuts;
