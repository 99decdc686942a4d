import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';

/** `open()` shows a sheet that has been given `props`. It closes when its screen is left. */
export const useSheet = () => {
  const [isOpen, setIsOpen] = useState(false);
  // The screens before Home have no navigator.
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener('blur', () => setIsOpen(false)), [navigation]);

  return { open: () => setIsOpen(true), props: { isOpen, onClose: () => setIsOpen(false) } };
};
