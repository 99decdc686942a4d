import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { colors, column, radius, space } from '../../theme';

const SheetFrame = ({ title, isOpen, onClose, isTall = false, children }) =>
  isOpen && (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <View style={styles.backdrop} onClick={onClose} />
      <View style={[styles.sheet, isTall && styles.tall]}>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      </View>
    </Modal>
  );

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.scrim, inset: 0, position: 'absolute' },
  sheet: {
    ...column,
    animationDuration: '160ms',
    animationKeyframes: { from: { transform: 'translateY(48px)' } },
    backgroundColor: colors.white,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    marginTop: 'auto',
    maxHeight: '92%',
  },
  tall: { height: '92%' },
  content: { paddingBottom: space.gutter, paddingTop: 8 },
});

export default SheetFrame;
