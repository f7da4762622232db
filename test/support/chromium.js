import which from 'which';
import { HOST } from '../../dev/emulators.js';

const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
if (!executablePath)
  throw new Error('`chromium` is not on PATH. Install it, or set CHROMIUM_PATH.');

// When its connection fails, Firestore probes google.com. A test should reach nothing but this machine.
const NO_OTHER_HOST = `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`;

export const launchOptions = {
  executablePath,
  args: ['--disable-gpu', '--disable-quic', NO_OTHER_HOST],
};
