import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { execa } from 'execa';
import which from 'which';
import { PROJECT_ID } from '../emulators.js';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a tool from the project's root, set so that it looks for no outside host. */
export const run = execa({
  cwd: ROOT,
  stdio: 'inherit',
  preferLocal: true,
  reject: false,
  env: { METADATA_SERVER_DETECTION: 'none', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

export async function runOrExit(...command) {
  const { failed, exitCode } = await run(...command);
  if (failed) process.exit(exitCode || 1);
}

// Inspecting puts every function in one process; the default is a 120 MB worker for each.
const EMULATOR_FLAGS = [
  ...['--config', 'firebase.dev.json', '--project', PROJECT_ID],
  ...['--only', 'auth,firestore,functions', '--inspect-functions', '9229'],
  ...['--log-verbosity', 'QUIET'],
];

// The functions log a line for every call that goes well, which would bury the lines that matter.
function* withoutChatter(line) {
  if (!line.includes('Callable request verification passed')) yield line;
}

/** The arguments of `run` for `firebase emulators:start` or `emulators:exec`. */
export const emulatorCommand = (verb, args, env) => [
  'firebase',
  [`emulators:${verb}`, ...EMULATOR_FLAGS, ...args],
  {
    stdio: ['ignore', [withoutChatter, 'inherit'], 'inherit'],
    buffer: false,
    env: {
      NODE_OPTIONS: `--require ${JSON.stringify(join(import.meta.dirname, 'freshConnections.cjs'))}`,
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      ...env,
    },
  },
];

/** Starts empty emulators, runs a shell `script` against them, and stops them. */
export const runOnEmulators = (script) => runOrExit(...emulatorCommand('exec', [script]));

const PREREQUISITES = {
  java: 'Java 17 or newer, which runs the Firestore emulator',
  firebase: 'the Firebase CLI (firebase-tools 14)',
};

export function requirePrerequisites() {
  const missing = Object.keys(PREREQUISITES).filter((name) => !which.sync(name, { nothrow: true }));
  missing.forEach((name) =>
    console.error(`\`${name}\` is not on PATH. Install ${PREREQUISITES[name]}.`),
  );
  if (missing.length) process.exit(1);
}

/** Builds the dev entry into dev/dist, which the browser tests serve. */
export const EXPORT_WEB = 'expo export dev --platform web';
