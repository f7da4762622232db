import { mkdirSync, utimesSync, watch } from 'node:fs';
import { join } from 'node:path';
import { PORTS } from '../emulators.js';
import { openDevBackend } from '../functions/devBackend.js';
import { recordMailIn, startMailCatcher } from '../mailCatcher.js';
import { isSeeded, seedDemoKitchen } from '../seed/index.js';
import { emulatorCommand, requirePrerequisites, ROOT, run } from './tools.js';

const DATA = join(ROOT, '.emulator-data');

requirePrerequisites();
mkdirSync(DATA, { recursive: true });

console.log('Starting the emulators…');
const emulators = run(...emulatorCommand('start', ['--import', DATA, '--export-on-exit', DATA]));
// Ctrl-C reaches the emulators too. Staying until they end lets them save their data.
let interrupted = false;
process.on('SIGINT', () => (interrupted = true));
emulators.then(({ exitCode }) => process.exit(exitCode));

await new Promise((resolve) =>
  emulators.stdout.on('data', (text) => String(text).includes('All emulators ready') && resolve()),
);

const backend = openDevBackend();
await startMailCatcher(PORTS.mail, recordMailIn(backend.providers.feed));

if (!(await isSeeded(backend))) {
  console.log('Setting up the demo kitchen…');
  await seedDemoKitchen(backend);
}

// The emulator watches only its own source folder, so pass on edits to the real server.
watch(join(ROOT, 'functions/src'), { recursive: true }, () =>
  utimesSync(join(ROOT, 'dev/functions/index.js'), new Date(), new Date()),
);

console.log(`Katori is starting on http://localhost:${PORTS.app}`);
await run('expo', ['start', 'dev', '--web', '--port', String(PORTS.app)], {
  env: { BROWSER: 'none' },
});
// In a terminal Expo takes Ctrl-C for itself, so the emulators have yet to hear of it.
if (!interrupted) emulators.kill('SIGINT');
