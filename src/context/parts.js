import { createContext, useContext } from 'react';

export const PartsContext = createContext(null);

/** What the entry point handed in: `apiUrl`, and the phone's or the browser's own parts. */
export const useParts = () => useContext(PartsContext);
