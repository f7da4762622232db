import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createStore } from './store.js';

/** Everything outside the process that the server's code talks to. */
export const createBackend = (app, providers) => ({
  store: createStore(getFirestore(app)),
  auth: getAuth(app),
  providers,
});
