import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { TransformComponent, TransformWrapper } from 'react-zoom-pan-pinch';
import { useParts } from '../../../context/parts';
import { useDocument } from '../../../hooks/desk';
import { colors, space } from '../../../theme';
import Card from '../../common/Card';
import IconButton from '../../common/IconButton';
import QueryView from '../../common/QueryView';
import Row from '../../common/Row';
import Stack from '../../common/Stack';
import Text from '../../common/Text';

const FILL = { height: '100%', width: '100%' };
// The plain wheel, and a drag with nowhere to go, scroll the case. Ctrl with the wheel zooms.
const GESTURES = { wheel: { wheelDisabled: true }, panning: { releaseAtBounds: true } };

const ZoomedDocument = ({ label, url }) => {
  const { PhotoViewer } = useParts();
  const query = useDocument(url);
  const lens = useRef(null);
  const [degrees, setDegrees] = useState(0);
  const [isFullScreen, setIsFullScreen] = useState(false);

  const tools = [
    ['Zoom in', 'magnify-plus-outline', () => lens.current.zoomIn()],
    ['Zoom out', 'magnify-minus-outline', () => lens.current.zoomOut()],
    ['Turn', 'rotate-right', () => setDegrees(degrees + 90)],
    ['Full screen', 'arrow-expand', () => setIsFullScreen(true)],
  ];

  return (
    <Card style={styles.card}>
      <Row gap={0} style={styles.bar}>
        <Stack grow>
          <Text variant="label">{label}</Text>
        </Stack>
        {tools.map(([name, icon, onPress]) => (
          <IconButton
            key={name}
            icon={icon}
            label={`${name}: ${label}`}
            color={colors.secondary}
            disabled={!query.data}
            onPress={onPress}
          />
        ))}
      </Row>
      <View style={styles.frame}>
        <QueryView
          query={query}
          skeleton={<ActivityIndicator aria-label="Loading" color={colors.brand} />}
        >
          {(uri) => (
            <TransformWrapper
              ref={lens}
              minScale={degrees % 180 ? 0.4 : 1}
              centerZoomedOut
              {...GESTURES}
            >
              <TransformComponent wrapperStyle={FILL} contentStyle={FILL}>
                <Image
                  source={uri}
                  accessibilityLabel={label}
                  contentFit="contain"
                  style={[FILL, { transform: [{ rotate: `${degrees}deg` }] }]}
                />
              </TransformComponent>
            </TransformWrapper>
          )}
        </QueryView>
      </View>
      {isFullScreen && (
        <PhotoViewer uris={[query.data]} index={0} onClose={() => setIsFullScreen(false)} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexBasis: '40%', flexGrow: 1, gap: 0, minWidth: 260, overflow: 'hidden', padding: 0 },
  bar: { paddingLeft: space.card },
  frame: { backgroundColor: colors.chip, height: 320, justifyContent: 'center' },
});

export default ZoomedDocument;
