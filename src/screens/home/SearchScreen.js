import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { areaLabel } from '../../../rules/areas';
import AreaBox from '../../components/areas/AreaBox';
import WithArea from '../../components/areas/WithArea';
import Page from '../../components/common/Page';
import Segments from '../../components/common/Segments';
import Stack from '../../components/common/Stack';
import ItemResults from '../../components/items/ItemResults';
import ListingResults from '../../components/listings/ListingResults';
import { useCurrentArea } from '../../hooks/areas';
import { chooseArea } from '../../stores/area';
import { colors, space } from '../../theme';

const SEGMENTS = { rental: 'Rentals', flatmate: 'Flatmates', market: 'Market' };

const SearchScreen = ({ route, navigation }) => {
  const segment = Object.keys(SEGMENTS).find((name) => name === route.params?.segment) ?? 'rental';
  const [filters, setFilters] = useState({ rental: {}, flatmate: {}, market: {} });
  const current = useCurrentArea();
  const Results = segment === 'market' ? ItemResults : ListingResults;

  return (
    <Page>
      <Stack gap={10} style={styles.top}>
        <Segments
          options={SEGMENTS}
          value={segment}
          onChange={(chosen) => navigation.setParams({ segment: chosen })}
        />
        <AreaBox value={current && areaLabel(current)} onChoose={chooseArea} />
      </Stack>
      <WithArea>
        {(area) => (
          <Results
            key={segment}
            kind={segment}
            area={area}
            filters={filters[segment]}
            onFilters={(changed) => setFilters({ ...filters, [segment]: changed })}
          />
        )}
      </WithArea>
    </Page>
  );
};

const styles = StyleSheet.create({
  top: {
    backgroundColor: colors.white,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    paddingHorizontal: space.gutter,
    paddingVertical: space.gap,
  },
});

export default SearchScreen;
