import { HOST, PORTS } from '../emulators.js';

async function erase(port, path) {
  const response = await fetch(`http://${HOST}:${port}/emulator/v1/projects/${path}`, {
    method: 'DELETE',
  });
  if (!response.ok) throw new Error(`The emulator could not erase ${path}: ${response.status}`);
}

export const wipe = ({ projectId }) =>
  Promise.all([
    erase(PORTS.firestore, `${projectId}/databases/(default)/documents`),
    erase(PORTS.auth, `${projectId}/accounts`),
  ]);
