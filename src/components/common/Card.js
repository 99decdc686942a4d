import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones } from '../../theme';
import Touchable from './Touchable';

/** A white or tinted card, tappable if given `onPress`. `flush` suits a card of ListRows. */
const Card = ({ tone, flush = false, style, ...props }) => {
  const Surface = props.onPress ? Touchable : View;
  const tint = tone && { backgroundColor: tones[tone].fill, borderColor: tones[tone].border };
  return <Surface style={[styles.card, flush && styles.flush, tint, style]} {...props} />;
};

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.white,
    borderColor: colors.border,
    borderRadius: radius.card,
    borderWidth: 1,
    gap: 10,
    padding: space.card,
  },
  flush: { gap: 0, paddingVertical: 4 },
});

export default Card;
