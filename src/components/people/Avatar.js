import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Photo from '../media/Photo';

/** A person's photo over their initial, which shows until it loads. Null is someone who left. */
const Avatar = ({ person, size = 44 }) => {
  const disc = { borderRadius: radius.pill, height: size, width: size };

  return (
    <View aria-hidden style={[styles.disc, disc]}>
      {person?.firstName ? (
        <Text
          variant="heading"
          color={colors.action}
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.7 }}
        >
          {[...person.firstName][0].toUpperCase()}
        </Text>
      ) : (
        <Icon name="account-outline" size={size * 0.55} color={colors.action} />
      )}
      {person?.avatarUrl ? <Photo url={person.avatarUrl} style={[styles.photo, disc]} /> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  disc: { alignItems: 'center', backgroundColor: colors.brandSoft, justifyContent: 'center' },
  photo: { backgroundColor: 'transparent', position: 'absolute' },
});

export default Avatar;
