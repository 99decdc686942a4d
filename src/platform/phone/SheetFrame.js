import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '../../theme';

const TALL = ['92%'];

const Backdrop = (props) => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
);

const SheetFrame = ({ isOpen, onClose, isTall = false, children }) => {
  const sheet = useRef(null);
  const isPresented = useRef(false);
  const insets = useSafeAreaInsets();
  const close = useEffectEvent(onClose);

  useEffect(() => {
    if (!isOpen) return undefined;
    const modal = sheet;
    isPresented.current = true;
    // A sheet rises only for its own inputs. The keyboard of a form behind it would cover it.
    Keyboard.dismiss();
    modal.current.present();
    const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => {
      backButton.remove();
      if (isPresented.current) modal.current?.dismiss();
      isPresented.current = false;
    };
  }, [isOpen]);

  // This is called for our own dismissal too, but only a swipe or a tap outside is news.
  const handleDismiss = () => {
    if (!isPresented.current) return;
    isPresented.current = false;
    onClose();
  };

  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      backdropComponent={Backdrop}
      backgroundStyle={{ borderRadius: radius.sheet }}
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? TALL : undefined}
      keyboardBehavior={isTall ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      stackBehavior="push"
      topInset={insets.top}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + space.gutter }}
      >
        {children}
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
};

export default SheetFrame;
