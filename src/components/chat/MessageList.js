import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import Stack from '../common/Stack';
import Text from '../common/Text';
import MessageRow from './MessageRow';

const FROM_THE_BOTTOM = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

const keyOf = ({ key }) => key;
const typeOf = ({ imageUrl }) => (imageUrl ? 'photo' : 'text');

const Earlier = ({ hasEarlier, earlier }) => (
  <View style={styles.top}>
    {hasEarlier ? (
      <Button
        title={earlier.isError ? "Couldn't load more. Retry" : 'Earlier messages'}
        variant="plain"
        size="sm"
        loading={earlier.isPending}
        onPress={() => earlier.mutate()}
      />
    ) : (
      <Text variant="meta" align="center">
        Your phone number stays hidden. Moderators read a chat only if one of you reports it.
      </Text>
    )}
  </View>
);

const MessageList = ({ thread, rows, hasEarlier, earlier }) => {
  const list = useRef(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const showLatest = () => list.current?.scrollToEnd({ animated: false });

  const justWritten = rows.at(-1).entry?.clientId;
  useEffect(() => {
    if (justWritten) showLatest();
  }, [justWritten]);

  const trackScroll = ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) =>
    setIsScrolledUp(contentSize.height - contentOffset.y > 1.5 * layoutMeasurement.height);

  // The keyboard and a growing composer take room from below, where the latest message is.
  const keepLatestInView = () => isScrolledUp || showLatest();

  return (
    <Stack grow onLayout={keepLatestInView}>
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={({ item }) => <MessageRow row={item} thread={thread} />}
        ListHeaderComponent={<Earlier hasEarlier={hasEarlier} earlier={earlier} />}
        contentContainerStyle={styles.content}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={FROM_THE_BOTTOM}
        onScroll={trackScroll}
        onStartReached={() => hasEarlier && !earlier.isPending && earlier.mutate()}
        onStartReachedThreshold={0.5}
        tabIndex={0}
      />
      {isScrolledUp && (
        <IconButton
          icon="chevron-double-down"
          label="Go to the latest message"
          variant="raised"
          color={colors.action}
          onPress={showLatest}
          style={styles.toLatest}
        />
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  content: { paddingBottom: space.gap },
  top: { justifyContent: 'center', minHeight: 60, paddingHorizontal: 32, paddingTop: 8 },
  toLatest: { bottom: space.gap, position: 'absolute', right: space.gap },
});

export default MessageList;
