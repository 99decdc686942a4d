import { StyleSheet, View } from 'react-native';
import { useCurrentArea } from '../../hooks/areas';
import { useSheet } from '../../hooks/sheet';
import { chooseArea } from '../../stores/area';
import { space } from '../../theme';
import Skeleton from '../common/Skeleton';
import StateMessage from '../common/StateMessage';
import AreaSheet from './AreaSheet';

/** Draws `children(area)` for the user's area, and asks for one if there is none. */
const WithArea = ({ children }) => {
  const area = useCurrentArea();
  const sheet = useSheet();
  if (area) return children(area);

  return (
    <View style={styles.frame}>
      {area === undefined ? (
        <Skeleton />
      ) : (
        <StateMessage
          icon="map-marker-outline"
          title="Where are you looking?"
          message="Pakka shows what is near the area that you choose."
          action={{ title: 'Choose an area', onPress: sheet.open }}
        />
      )}
      <AreaSheet {...sheet.props} onChoose={chooseArea} />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { padding: space.gutter },
});

export default WithArea;
