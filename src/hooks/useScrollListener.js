import { createContext, useContext } from 'react';

export const ScrollListenerContext = createContext(undefined);

/** Returns the `onScroll` handler of the enclosing `DetailScreen`, if there is one. */
export const useScrollListener = () => useContext(ScrollListenerContext);
