import { createContext } from 'react';
import { StyleSheet } from 'react-native';
import { useParts } from '../../context/parts';
import { space } from '../../theme';
import IconButton from './IconButton';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

export const InSheetContext = createContext(false);

/** A sheet from the bottom. Its children are mounted only while it is open. */
const Sheet = ({ children, ...props }) => {
  const { SheetFrame } = useParts();
  return (
    <SheetFrame {...props}>
      <Row style={styles.header}>
        <Stack grow>
          <Text variant="heading" role="heading">
            {props.title}
          </Text>
        </Stack>
        <IconButton icon="close" label="Close" onPress={props.onClose} />
      </Row>
      <Stack gap={space.gutter} style={styles.body}>
        <InSheetContext value>{children}</InSheetContext>
      </Stack>
    </SheetFrame>
  );
};

const styles = StyleSheet.create({
  header: { paddingLeft: space.gutter, paddingRight: 6 },
  body: { paddingHorizontal: space.gutter, paddingTop: 4 },
});

export default Sheet;
