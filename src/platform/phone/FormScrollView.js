import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

// Enough for the focused field's error to stay above the keyboard too.
const ROOM_BELOW_FIELD = 56;

const FormScrollView = (props) => (
  <KeyboardAwareScrollView bottomOffset={ROOM_BELOW_FIELD} {...props} />
);

export default FormScrollView;
