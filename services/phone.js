import AsyncStorage from '@react-native-async-storage/async-storage';
// eslint-disable-next-line import/named -- only Firebase's React Native build exports it
import { getReactNativePersistence } from 'firebase/auth';
import { setColorScheme } from './colorScheme';
import { openDirections } from './directions';
import { files } from './files';
import { googleSignIn } from './googleSignIn';
import { location } from './location';
import { MapView } from './map';
import { network } from './network';
import PdfView from './pdf/PdfView';
import { photoPicker } from './photoPicker';
import { tracker } from './tracker';

/** What the app needs from the phone that it runs on. */
export const phoneServices = {
  authPersistence: getReactNativePersistence(AsyncStorage),
  files,
  googleSignIn,
  location,
  MapView,
  network,
  openDirections,
  PdfView,
  photoPicker,
  setColorScheme,
  signInStorage: AsyncStorage,
  storage: AsyncStorage,
  tracker,
};
