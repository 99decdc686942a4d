import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useHotkeys } from 'react-hotkeys-hook';
import { useWindowDimensions } from 'react-native';

/** A shortcut. It rests while one types, and while a sheet, photo or screen covers the desk. */
export const useDeskKey = (key, action, { enabled = true, isInSheet = false } = {}) =>
  useHotkeys(key, () => action(), {
    enabled: useIsFocused() && enabled,
    enableOnFormTags: key === 'Esc' || ['radio'],
    preventDefault: true,
    // A text input stops its key events from bubbling.
    eventListenerOptions: { capture: true },
    // A key held down must not decide one case after another.
    ignoreEventWhen: ({ repeat, target }) =>
      repeat || (!isInSheet && Boolean(target.ownerDocument.querySelector('[aria-modal]'))),
  });

/** How many of the queue, the case and the person fit side by side. */
export const useDeskColumns = () => {
  const { width } = useWindowDimensions();
  return [0, 860, 1240].filter((least) => width >= least).length;
};

/** Gives `show(section, personId)`. Both are in the address, so a reload keeps the place. */
export const useShowSection = () => {
  const navigation = useNavigation();
  return (section, personId) => navigation.setParams({ section, personId });
};
