import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { EMULATOR_FLAGS, requirePrerequisites, ROOT, run } from './tools.js';

const DATA = join(ROOT, '.emulator-data');

requirePrerequisites();
mkdirSync(DATA, { recursive: true });

const emulators = run('firebase', [
  ...['emulators:exec', ...EMULATOR_FLAGS, '--import', DATA, '--export-on-exit', DATA],
  'node dev/commands/serve.js',
]);
// Ctrl-C reaches the emulators too. Staying until they end lets them save their data.
process.on('SIGINT', () => {});
process.exitCode = (await emulators).exitCode;
