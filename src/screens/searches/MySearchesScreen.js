import { MAX_SAVED_SEARCHES } from '../../../rules/searches';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import AlertRow from '../../components/searches/AlertRow';
import { useSavedSearches } from '../../hooks/searches';

const MySearchesScreen = ({ navigation }) => {
  const query = useSavedSearches();
  return (
    <Screen title="Saved searches">
      <PagedList
        query={query}
        header={
          query.data?.length > 0 && (
            <Text variant="meta">
              We tell you once about each new match. You can save up to {MAX_SAVED_SEARCHES}{' '}
              searches.
            </Text>
          )
        }
        renderRow={(search) => <AlertRow search={search} />}
        empty={{
          icon: 'bell-plus-outline',
          title: 'No saved searches',
          message: 'Tap "Alert me" on a search, and we will tell you when a new home matches it.',
          action: {
            title: 'Search homes',
            onPress: () => navigation.popTo('Tabs', { screen: 'Search' }),
          },
        }}
      />
    </Screen>
  );
};

export default MySearchesScreen;
