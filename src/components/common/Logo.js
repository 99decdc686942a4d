import Svg, { Path } from 'react-native-svg';
import { colors } from '../../theme';
import { mark } from '../../theme/mark';
import Row from './Row';
import Text from './Text';

/** The mark and the name, for a blue ground. */
const Logo = ({ size = 34 }) => (
  <Row>
    <Svg aria-hidden width={size} height={size} viewBox={mark.viewBox}>
      <Path d={mark.house} fill={colors.white} />
      <Path
        d={mark.tick}
        fill="none"
        stroke={colors.action}
        strokeWidth={mark.tickWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
    <Text variant="hero" role="heading" allowFontScaling={false} color={colors.white}>
      Pakka
    </Text>
  </Row>
);

export default Logo;
