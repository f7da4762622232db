import { initializeApp } from 'firebase-admin/app';
import { createBackend } from '../../functions/src/platform/backend.js';
import { HOST, PORTS, PROJECT_ID } from '../emulators.js';
import { createStandIns } from './standIns/index.js';

const ABORTED = 10;

// The SDK reruns a transaction that Firestore has closed, but not in the emulator's words for it.
function asFirestoreWould(error) {
  if (error.details === 'Transaction is invalid or closed.') error.code = ABORTED;
  throw error;
}

/** The server's backend on the local emulators, with a stand-in for every provider. */
export function openDevBackend(projectId = PROJECT_ID) {
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIRESTORE_EMULATOR_HOST ??= `${HOST}:${PORTS.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST ??= `${HOST}:${PORTS.auth}`;
  const backend = createBackend(initializeApp({ projectId }, projectId));
  const { transact } = backend.store;
  backend.store.transact = (work) =>
    transact((tx) => Promise.resolve(work(tx)).catch(asFirestoreWould));
  return { ...backend, projectId, providers: createStandIns(backend.store) };
}

export const withProviders = (backend, providers) => ({
  ...backend,
  providers: { ...backend.providers, ...providers },
});
