import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { withAdSlots } from '../../../rules/ads';
import { useAds } from '../../hooks/ads';
import { colors, space } from '../../theme';
import AdBanner from '../ads/AdBanner';
import Button from './Button';
import Notice from './Notice';
import QueryView from './QueryView';
import Stack from './Stack';
import StateMessage from './StateMessage';

const Gap = () => <View style={styles.gap} />;

const keyOf = ({ item, index }) => item?.id ?? `ad after ${index}`;
const typeOf = ({ ad }) => (ad ? 'ad' : 'item');

// Left on, FlashList would hold the old first row in place and hide a new one above it.
const SHOW_NEW_ROWS = { disabled: true };

const Failure = ({ title, error, onRetry }) => (
  <Notice tone="danger" title={title} message={error.message}>
    <Button title="Retry" variant="secondary" size="sm" onPress={() => onRetry()} />
  </Notice>
);

/**
 * Every list in the app: skeleton, empty, error with Retry, offline, pull to refresh and paging.
 * `query` comes from usePagedQuery, `renderRow(item)` draws one, and `empty` is a StateMessage's props.
 * `withAds` puts an ad after every eighth row.
 */
const PagedList = ({ query, renderRow, empty, header, skeleton, withAds = false, ...props }) => {
  const list = useRef(null);
  useScrollToTop(list);
  const [isPulled, setIsPulled] = useState(false);
  const { data, error, hasNextPage, isFetching, isFetchNextPageError, isRefetchError } = query;
  const ads = useAds(withAds);
  const rows = useMemo(() => withAdSlots(data ?? [], ads), [data, ads]);

  const refresh = () => {
    setIsPulled(true);
    query.refetch().finally(() => setIsPulled(false));
  };

  const loadMore = () => {
    if (hasNextPage && !isFetching && !isFetchNextPageError) query.fetchNextPage();
  };

  const top = (header || isRefetchError) && (
    <Stack style={styles.header}>
      {header}
      {isRefetchError && <Failure title="Couldn't refresh" error={error} onRetry={query.refetch} />}
    </Stack>
  );

  const bottom = hasNextPage && (
    <View style={styles.footer}>
      {isFetchNextPageError && !isFetching && (
        <Failure title="Couldn't load more" error={error} onRetry={query.fetchNextPage} />
      )}
      {isFetching && <ActivityIndicator aria-label="Loading more" color={colors.brand} />}
      {!isFetching && !isFetchNextPageError && !query.isPaused && (
        <Button title="Show more" variant="plain" onPress={loadMore} />
      )}
    </View>
  );

  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={({ item: { item, ad } }) => (ad ? <AdBanner ad={ad} /> : renderRow(item))}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={top || null}
      ListFooterComponent={bottom || null}
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton}>
          {() => <StateMessage {...empty} />}
        </QueryView>
      }
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SHOW_NEW_ROWS}
      onEndReached={loadMore}
      onEndReachedThreshold={1.5}
      onRefresh={refresh}
      refreshing={isPulled && !query.isPaused}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  content: { padding: space.gutter },
  gap: { height: space.gap },
  header: { paddingBottom: space.gap },
  footer: { paddingTop: space.gutter },
});

export default PagedList;
