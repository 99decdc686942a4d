import { View } from 'react-native';
import { colors } from '../../theme';
import Icon from './Icon';
import ListRow from './ListRow';
import Sheet from './Sheet';

/** A menu. Each choice is `{title, onPress}`, and may have `icon`, `tone`, `detail` and `selected`. */
const ChoiceSheet = ({ choices, ...sheet }) => (
  <Sheet {...sheet}>
    <View>
      {choices.filter(Boolean).map(({ selected, onPress, ...choice }) => (
        <ListRow
          key={choice.title}
          {...choice}
          trailing={selected ? <Icon name="check" color={colors.action} /> : null}
          onPress={() => {
            sheet.onClose();
            onPress();
          }}
        />
      ))}
    </View>
  </Sheet>
);

export default ChoiceSheet;
