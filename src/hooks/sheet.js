import { useState } from 'react';

/** `open()` shows a sheet that has been given `props`. */
export const useSheet = () => {
  const [isOpen, setIsOpen] = useState(false);
  return { open: () => setIsOpen(true), props: { isOpen, onClose: () => setIsOpen(false) } };
};
