import { browserSessionPersistence } from 'firebase/auth';
import { openDirections } from '../../services/directions';
import { location } from '../../services/location';
import { network } from '../../services/network';
import { photoPicker } from '../../services/photoPicker';
import { files } from './files';
import { googleSignIn } from './GoogleChooser';
import SchematicMap from './map/SchematicMap';
import PdfFrame from './PdfFrame';
import { signInStorage, storage } from './storage';
import { tracker } from './tracker';
import './coveredScreens.css';
import './phoneFrame.css';

/** The browser's versions of the phone's services. Each tab keeps its own sign-in and saved copy. */
export const browserServices = {
  authPersistence: browserSessionPersistence,
  files,
  googleSignIn,
  location,
  MapView: SchematicMap,
  network,
  openDirections,
  PdfView: PdfFrame,
  photoPicker,
  setColorScheme(choice) {
    document.documentElement.style.colorScheme = choice === 'system' ? 'light dark' : choice;
  },
  signInStorage,
  storage,
  tracker,
};
