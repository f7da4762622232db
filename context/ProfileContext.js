import { createContext } from 'react';

export const ProfileContext = createContext(undefined);
