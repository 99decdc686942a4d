import { View } from 'react-native';

/** Children side by side. With `spread`, the first and last go to the two ends. */
const Row = ({
  gap = 8,
  rowGap = gap,
  align = 'center',
  wrap = false,
  spread = false,
  style,
  ...props
}) => (
  <View
    style={[
      { alignItems: align, columnGap: gap, flexDirection: 'row', rowGap },
      wrap && { flexWrap: 'wrap' },
      spread && { justifyContent: 'space-between' },
      style,
    ]}
    {...props}
  />
);

export default Row;
