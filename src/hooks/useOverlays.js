import { createContext, useContext } from 'react';

export const OverlaysContext = createContext(null);

/** Returns the stable functions that `OverlayProvider` defines. */
export const useOverlays = () => useContext(OverlaysContext);
