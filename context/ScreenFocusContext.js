import { createContext } from 'react';

/** Whether the enclosing screen is focused. Unlike `useIsFocused`, it works outside a navigator. */
export const ScreenFocusContext = createContext(true);
