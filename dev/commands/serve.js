// The part of `npm run dev` that runs once the emulators are up.
import { utimesSync, watch } from 'node:fs';
import { join } from 'node:path';
import { PORTS } from '../emulators.js';
import { openDevBackend } from '../functions/devBackend.js';
import { recordMailIn, startMailCatcher } from '../mailCatcher.js';
import { seedDemoKitchen } from '../seed/index.js';
import { ROOT, run } from './tools.js';

const backend = openDevBackend();
await startMailCatcher(PORTS.mail, recordMailIn(backend.providers.feed));

if (!(await backend.store.get('devState', 'clock'))) {
  console.log('Setting up the demo kitchen…');
  await seedDemoKitchen(backend);
}

// The emulator watches only its own source folder, so pass on edits to the real server.
watch(join(ROOT, 'functions/src'), { recursive: true }, () =>
  utimesSync(join(ROOT, 'dev/functions/index.js'), new Date(), new Date()),
);

console.log(`Katori is starting on http://localhost:${PORTS.app}`);
const { exitCode } = await run('expo', ['start', 'dev', '--web', '--port', String(PORTS.app)], {
  env: { BROWSER: 'none' },
});
process.exit(exitCode);
