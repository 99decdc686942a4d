import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { links } from '../../../rules/links';
import { useParts } from '../../context/parts';
import { useMe } from '../../hooks/accounts';
import { useSheet } from '../../hooks/sheet';
import { space } from '../../theme';
import { timeAgo } from '../../utils/format';
import ChatButton from '../chat/ChatButton';
import BottomBar from '../common/BottomBar';
import Button from '../common/Button';
import Fact from '../common/Fact';
import IconButton from '../common/IconButton';
import Page from '../common/Page';
import QueryView, { isGone } from '../common/QueryView';
import Row from '../common/Row';
import Screen from '../common/Screen';
import Scroller from '../common/Scroller';
import Skeleton from '../common/Skeleton';
import Stack from '../common/Stack';
import Text from '../common/Text';
import ReportSheet from '../flags/ReportSheet';
import PhotoGallery from '../media/PhotoGallery';
import GalleryBar from './GalleryBar';
import OwnerActions from './OwnerActions';
import Price from './Price';
import StatusNotice from './StatusNotice';

// By then, words would begin to pass under the buttons on the smallest phone.
const PAST_GALLERY = 180;

const Loaded = ({ view, record, corner, children }) => {
  const { apiUrl, shareLink } = useParts();
  const [isScrolled, setIsScrolled] = useState(false);
  const report = useSheet();
  const isMine = record.owner.id === useMe().id;
  const { noun } = view.hooks.lifecycle;
  const title = view.titleOf(record);

  return (
    <Page>
      <Stack gap={0} grow>
        <Scroller
          flush
          onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > PAST_GALLERY)}
          scrollEventThrottle={32}
        >
          <PhotoGallery urls={record.photos} isPrivate={record.status !== 'active'} />
          <Stack gap={20} style={styles.body}>
            {isMine && view.OwnerPrompt && <view.OwnerPrompt view={view} record={record} />}
            {isMine && <StatusNotice view={view} record={record} />}
            <Stack gap={6}>
              <Text variant="title" role="heading">
                {title}
              </Text>
              <Fact icon="map-marker-outline">
                {record.areaName} · {timeAgo(record.createdAt)}
              </Fact>
              <Price view={view} record={record} />
              {view.PriceMark && <view.PriceMark record={record} isMine={isMine} />}
            </Stack>
            {children(record, { isMine })}
            {!isMine && (
              <Button
                title={`Report this ${noun}`}
                icon="flag-outline"
                variant="plain"
                onPress={report.open}
              />
            )}
          </Stack>
        </Scroller>
        <GalleryBar title={isScrolled && title}>
          {record.status === 'active' && (
            <Row>
              <IconButton
                icon="share-variant-outline"
                label="Share"
                variant="raised"
                onPress={() => shareLink({ title, origin: apiUrl, path: links[noun](record.id) })}
              />
              {!isMine && corner}
            </Row>
          )}
        </GalleryBar>
      </Stack>
      <BottomBar>
        {isMine ? (
          <OwnerActions view={view} record={record} />
        ) : (
          <ChatButton contextType={view.contextTypeOf(record)} contextId={record.id} />
        )}
      </BottomBar>
      <ReportSheet targetType={noun} targetId={record.id} {...report.props} />
    </Page>
  );
};

/** The page of one listing or item. `children(record, {isMine})` draws what is particular to it. */
const PublishedDetail = ({ view, id, ...props }) => {
  const query = view.hooks.useOne(id);
  if (query.data && !isGone(query)) return <Loaded view={view} record={query.data} {...props} />;
  return (
    <Screen title={view.routes.one}>
      <Scroller>
        <QueryView query={query} skeleton={<Skeleton count={1} photoHeight={220} />} />
      </Scroller>
    </Screen>
  );
};

const styles = StyleSheet.create({
  body: { padding: space.gutter },
});

export default PublishedDetail;
