import { centreOf } from '../../../rules/geo';
import { describeFilters, searchTitle } from '../../../rules/searches';
import PagedList from '../../components/common/PagedList';
import Pill from '../../components/common/Pill';
import QueryView from '../../components/common/QueryView';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import StateMessage from '../../components/common/StateMessage';
import ListingCard from '../../components/listings/ListingCard';
import { listingHooks } from '../../hooks/listings';
import { useSavedSearches } from '../../hooks/searches';

const Matches = ({ search: { filters, areaName } }) => {
  const area = filters.geohash && { name: areaName, ...centreOf(filters.geohash) };
  return (
    <PagedList
      query={listingHooks.useSearch(filters)}
      header={
        <Row wrap>
          {describeFilters(filters).map((label) => (
            <Pill key={label} tone="info" label={label} />
          ))}
        </Row>
      }
      renderRow={(listing) => <ListingCard listing={listing} area={area} />}
      empty={{
        icon: 'bell-check',
        title: 'No match just now',
        message: 'We will tell you as soon as one is listed.',
      }}
    />
  );
};

const SearchMatchesScreen = ({ route }) => {
  const query = useSavedSearches();
  const search = query.data?.find(({ id }) => id === route.params.id);

  return (
    <Screen title={search ? searchTitle(search) : 'Saved search'}>
      {search ? (
        <Matches search={search} />
      ) : (
        <Scroller>
          <QueryView query={query}>
            {() => (
              <StateMessage
                icon="bell-plus-outline"
                title="This search is no longer saved"
                message='Tap "Alert me" on a search to save it.'
              />
            )}
          </QueryView>
        </Scroller>
      )}
    </Screen>
  );
};

export default SearchMatchesScreen;
