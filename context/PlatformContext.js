import { createContext, useContext } from 'react';

export const ApisContext = createContext(null);
export const ServicesContext = createContext(null);

export const useApis = () => useContext(ApisContext);
export const useServices = () => useContext(ServicesContext);
