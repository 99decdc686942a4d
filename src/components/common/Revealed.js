import { useContext, useEffect, useRef } from 'react';
import { RevealContext } from './Scroller';
import Stack from './Stack';

/** A Stack that its Scroller brings into sight when it appears, and for each new `subject`. */
const Revealed = ({ subject, ...props }) => {
  const reveal = useContext(RevealContext);
  const frame = useRef(null);
  useEffect(() => {
    reveal(frame.current);
  }, [reveal, subject]);
  return <Stack ref={frame} collapsable={false} {...props} />;
};

export default Revealed;
