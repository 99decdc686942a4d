import { useNavigation } from '@react-navigation/native';

/** Goes back, or Home from a screen that a link opened with nothing behind it. */
export const useGoBack = () => {
  const navigation = useNavigation();
  return () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Tabs'));
};
