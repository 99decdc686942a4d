import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme';
import BottomBar from '../common/BottomBar';
import Hero from '../common/Hero';
import Logo from '../common/Logo';
import Page from '../common/Page';
import Scroller from '../common/Scroller';
import Stack from '../common/Stack';
import Text from '../common/Text';

/** The frame of the screens that come before the tabs. */
const WelcomePage = ({ promise, title, lead, children }) => (
  <Page topColor={colors.action}>
    <StatusBar style="light" />
    <Scroller flush>
      <Hero style={promise && styles.tall}>
        <Logo />
        {promise && (
          <Text variant="title" color={colors.white} maxFontSizeMultiplier={1.2}>
            {promise}
          </Text>
        )}
      </Hero>
      <Stack gap={20} style={styles.body}>
        <Stack gap={4}>
          <Text variant="title" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text>{lead}</Text>
        </Stack>
        {children}
      </Stack>
    </Scroller>
    <BottomBar />
  </Page>
);

const styles = StyleSheet.create({
  tall: { gap: 14, paddingBottom: 84, paddingTop: 56 },
  body: { padding: space.gutter, paddingTop: 24 },
});

export default WelcomePage;
