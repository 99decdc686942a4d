import { openURL } from 'expo-linking';
import { StyleSheet } from 'react-native';
import { radius } from '../../theme';
import { toast } from '../../utils/toast';
import Pill from '../common/Pill';
import Touchable from '../common/Touchable';
import Photo from '../media/Photo';

const open = (url) =>
  openURL(url).catch(() => toast.failed({ message: "Couldn't open this link in a browser." }));

const AdBanner = ({ ad: { title, imageUrl, linkUrl } }) => (
  <Touchable role="link" aria-label={`Ad: ${title}`} onPress={() => open(linkUrl)}>
    <Photo url={imageUrl} size="display" style={styles.image} />
    <Pill label="Ad" style={styles.label} />
  </Touchable>
);

const styles = StyleSheet.create({
  image: { aspectRatio: 3, borderRadius: radius.card },
  label: { position: 'absolute', right: 8, top: 8 },
});

export default AdBanner;
