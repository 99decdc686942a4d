import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

const show = (text, options) => {
  // A phone's screen reader does not speak a `status` by itself, as a browser's does.
  AccessibilityInfo.announceForAccessibility(text);
  // The library lifts a toast over the keyboard on iOS alone.
  Toast.show({ text1: text, position: Keyboard.isVisible() ? 'top' : 'bottom', ...options });
};

export const toast = {
  done: (text) => show(text, { type: 'done' }),
  failed: (error) => show(error.message, { type: 'failed', visibilityTime: 6000 }),
};
