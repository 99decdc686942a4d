import { StyleSheet, View } from 'react-native';
import { radius, tones } from '../../theme';
import Icon from './Icon';

const IconDisc = ({ icon, tone = 'info', size = 40 }) => {
  const { fill, border, text } = tones[tone];
  return (
    <View
      style={[
        styles.disc,
        { backgroundColor: fill, borderColor: border, height: size, width: size },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={text} />
    </View>
  );
};

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    justifyContent: 'center',
  },
});

export default IconDisc;
