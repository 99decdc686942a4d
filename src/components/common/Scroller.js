import { createContext, useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useParts } from '../../context/parts';
import { space } from '../../theme';

/** `reveal(view)` scrolls a view into sight, such as the first field with an error. */
export const RevealContext = createContext(() => {});

/** A screen's scrolling body. It keeps the focused field above the keyboard. */
const Scroller = ({ flush = false, style, children, ...props }) => {
  const { FormScrollView } = useParts();
  const scroller = useRef(null);
  const content = useRef(null);

  const reveal = useCallback(
    (view) =>
      view.measureLayout(content.current, (x, y) =>
        scroller.current.scrollTo({ y: y - space.gutter }),
      ),
    [],
  );

  return (
    <FormScrollView ref={scroller} keyboardShouldPersistTaps="handled" {...props}>
      <View ref={content} collapsable={false} style={[!flush && styles.padded, style]}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </FormScrollView>
  );
};

const styles = StyleSheet.create({
  padded: { gap: 20, padding: space.gutter, paddingBottom: 28 },
});

export default Scroller;
