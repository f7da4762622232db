import which from 'which';
import { HOST } from '../../dev/emulators.js';

const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
if (!executablePath)
  throw new Error('`chromium` is not on PATH. Install it, or set CHROMIUM_PATH.');

// When its connection fails, Firestore probes google.com. A test should reach nothing but this machine.
const NO_OTHER_HOST = `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`;

// Chromium reads only the last --disable-features, so this repeats those of Playwright's that we need.
const DISABLED_FEATURES = [
  // Preloading the address bar's popups costs over a second of CPU for each browser context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // A spare renderer process is started for each browser context, and never used.
  'SpareRendererForSitePerProcess',
  // These make network requests of their own.
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // These change the timing of navigation and shutdown that Playwright relies on.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
];

export const launchOptions = {
  executablePath,
  args: [
    '--disable-gpu',
    '--disable-quic',
    NO_OTHER_HOST,
    `--disable-features=${DISABLED_FEATURES.join(',')}`,
  ],
};
