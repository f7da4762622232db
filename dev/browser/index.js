import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserSessionPersistence } from 'firebase/auth';
import { network } from '../../services/network';
import './phoneFrame.css';

/** The browser's versions of the phone's services. Each tab keeps a sign-in of its own. */
export const browserServices = {
  authPersistence: browserSessionPersistence,
  network,
  signInStorage: {
    getItem: async (key) => sessionStorage.getItem(key),
    setItem: async (key, value) => sessionStorage.setItem(key, value),
  },
  storage: AsyncStorage,
};
