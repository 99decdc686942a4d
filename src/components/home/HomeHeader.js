import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { areaLabel } from '../../../rules/areas';
import { useCurrentArea } from '../../hooks/areas';
import { useSheet } from '../../hooks/sheet';
import { chooseArea } from '../../stores/area';
import { colors, shadow, space } from '../../theme';
import AreaSheet from '../areas/AreaSheet';
import Card from '../common/Card';
import Hero from '../common/Hero';
import Icon from '../common/Icon';
import Logo from '../common/Logo';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import InboxButton from '../notifications/InboxButton';
import Shortcuts from './Shortcuts';

/** The top of Home. It reaches out over the gutter of the list that it heads. */
const HomeHeader = () => {
  const navigation = useNavigation();
  const area = useCurrentArea();
  const changing = useSheet();
  const searching = useSheet();
  const areaName = area ? areaLabel(area) : 'Choose an area';

  const searchIn = (chosen) => {
    chooseArea(chosen);
    navigation.navigate('Search', { segment: 'rental' });
  };

  return (
    <Stack gap={space.gutter}>
      {useIsFocused() && <StatusBar style="light" />}
      <View>
        <Hero style={styles.hero}>
          <Row spread>
            <Logo />
            <InboxButton color={colors.white} />
          </Row>
          <Text color={colors.white}>Verified homes. No broker, no fee.</Text>
          <Touchable
            aria-label={`Your area: ${areaName}`}
            onPress={changing.open}
            style={styles.area}
          >
            <Icon name="map-marker" color={colors.white} />
            <Text variant="strong" color={colors.white} numberOfLines={1} style={styles.words}>
              {areaName}
            </Text>
            <Icon name="chevron-down" color={colors.white} />
          </Touchable>
        </Hero>
        <Card onPress={searching.open} style={styles.search}>
          <Icon name="magnify" size={26} color={colors.brand} />
          <Stack gap={0} grow>
            <Text variant="strong">Where do you want to live?</Text>
            <Text variant="meta">Search a locality, town or PIN code</Text>
          </Stack>
        </Card>
      </View>
      <Shortcuts
        onSafety={() =>
          area ? navigation.navigate('AreaSafety', { areaKey: area.areaKey }) : changing.open()
        }
      />
      <AreaSheet {...changing.props} onChoose={chooseArea} />
      <AreaSheet {...searching.props} onChoose={searchIn} />
    </Stack>
  );
};

const OVERLAP = 34;

const styles = StyleSheet.create({
  hero: {
    gap: 2,
    marginHorizontal: -space.gutter,
    marginTop: -space.gutter,
    paddingBottom: OVERLAP + 8,
  },
  area: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    gap: 4,
    maxWidth: '100%',
    minHeight: space.touch,
  },
  words: { flexShrink: 1 },
  search: { ...shadow, alignItems: 'center', flexDirection: 'row', marginTop: -OVERLAP },
});

export default HomeHeader;
