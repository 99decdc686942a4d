import Toast from 'react-native-toast-message';

export const toast = {
  done: (text) => Toast.show({ type: 'done', text1: text }),
  failed: (error) => Toast.show({ type: 'failed', text1: error.message, visibilityTime: 6000 }),
};
