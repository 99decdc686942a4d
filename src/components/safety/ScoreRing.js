import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, tones } from '../../theme';
import Icon from '../common/Icon';
import Text from '../common/Text';
import { toneOfScore } from './looks';

const CIRCLE = { cx: 50, cy: 50, r: 45, fill: 'none', strokeWidth: 9 };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;
const SIDES = { sm: 60, lg: 112 };

const ScoreRing = ({ score, size = 'lg' }) => {
  const side = SIDES[size];
  const { text, stroke = text } = tones[toneOfScore(score)];
  return (
    <View
      accessible
      role="img"
      aria-label={score === null ? 'No Safety Score' : `Safety Score ${score} out of 100`}
      style={[styles.ring, { height: side, width: side }]}
    >
      <Svg width={side} height={side} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE} stroke={colors.border} />
        {score > 0 && (
          <Circle
            {...CIRCLE}
            stroke={stroke}
            strokeDasharray={[(CIRCUMFERENCE * score) / 100, CIRCUMFERENCE]}
            strokeLinecap="round"
            transform="rotate(-90 50 50)"
          />
        )}
      </Svg>
      {score === null ? (
        <Icon name="shield-search" size={side * 0.4} color={colors.muted} />
      ) : (
        <Text variant={size === 'lg' ? 'hero' : 'heading'} allowFontScaling={false}>
          {score}
        </Text>
      )}
      {score !== null && size === 'lg' && (
        <Text variant="meta" allowFontScaling={false}>
          out of 100
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});

export default ScoreRing;
