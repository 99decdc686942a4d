import { StyleSheet } from 'react-native';
import { useGoBack } from '../../hooks/navigation';
import { colors, space } from '../../theme';
import BottomBar from './BottomBar';
import IconButton from './IconButton';
import Page from './Page';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

/**
 * A page with a title bar. A tab's screen has `isTab`, and no Back. `leading` and `actions` go in
 * the bar, and `footer` is pinned at the bottom. Give it a PagedList or a Scroller.
 */
const Screen = ({ title, subtitle, isTab = false, leading, actions, footer, wide, children }) => {
  const goBack = useGoBack();
  return (
    <Page wide={wide}>
      <Row gap={4} style={[styles.bar, isTab && styles.tabBar]}>
        {!isTab && <IconButton icon="arrow-left" label="Back" onPress={goBack} />}
        {leading}
        <Stack gap={0} grow>
          <Text
            variant={isTab ? 'title' : 'heading'}
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
          {subtitle && (
            <Text variant="meta" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          )}
        </Stack>
        {actions}
      </Row>
      <Stack gap={0} grow>
        {children}
      </Stack>
      {!isTab && <BottomBar>{footer}</BottomBar>}
    </Page>
  );
};

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.white,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    minHeight: 56,
    paddingHorizontal: 6,
  },
  tabBar: { paddingLeft: space.gutter },
});

export default Screen;
