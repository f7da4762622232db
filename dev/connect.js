import Constants from 'expo-constants';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { Platform } from 'react-native';
import { openFirebase } from '../apis/firebase';
import { functionsUrlOn, HOST, PORTS, PROJECT_ID } from './emulators';

export function connectToEmulators(authPersistence) {
  // A phone finds the emulators on the machine that served its bundle.
  const host = Platform.OS === 'web' ? HOST : Constants.expoConfig.hostUri.split(':')[0];
  const settings = {
    apiKey: 'unchecked',
    projectId: PROJECT_ID,
    functionsUrl: functionsUrlOn(host),
  };
  const firebase = openFirebase(settings, authPersistence);
  connectAuthEmulator(firebase.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.db, host, PORTS.firestore);
  return firebase;
}
