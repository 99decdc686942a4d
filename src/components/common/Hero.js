import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, space } from '../../theme';

const ROOFTOPS =
  'M0 120V92h18V78h26v42h6V60h12v-8h10v8h12v60h6V84l22-18 22 18v36h6V30h16V18h8v12h16v90h6V70h30v50h6V48c0-12 8-20 19-22V14h2v12c11 2 19 10 19 22v72z';

/** The blue top of Home and of signing in. */
const Hero = ({ style, children }) => (
  <View style={[styles.hero, style]}>
    <Svg aria-hidden width={262} height={120} viewBox="0 0 262 120" style={styles.rooftops}>
      <Path d={ROOFTOPS} fill={colors.brand} opacity={0.55} />
    </Svg>
    {children}
  </View>
);

const styles = StyleSheet.create({
  hero: { backgroundColor: colors.action, gap: 6, overflow: 'hidden', padding: space.gutter },
  rooftops: { bottom: 0, position: 'absolute', right: 0 },
});

export default Hero;
