import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { openFirebase } from '../apis/firebase';
import { FUNCTIONS_URL, HOST, PORTS, PROJECT_ID } from './emulators';

/** The emulators listen only on this computer. An Android phone reaches them through `adb reverse`. */
export function connectToEmulators(authPersistence) {
  const settings = {
    apiKey: 'unchecked',
    projectId: PROJECT_ID,
    functionsUrl: FUNCTIONS_URL,
  };
  const firebase = openFirebase(settings, authPersistence);
  connectAuthEmulator(firebase.auth, `http://${HOST}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.db, HOST, PORTS.firestore);
  return firebase;
}
