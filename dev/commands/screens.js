// `npm run screens` pictures every screen; `npm run screens -- wallet` only the files that match.
import { EXPORT_WEB, requirePrerequisites, runOnEmulators, runOrExit } from './tools.js';

requirePrerequisites();
await runOrExit(EXPORT_WEB, { shell: true });
const capture = ['playwright test --project=screens', ...process.argv.slice(2)].join(' ');
await runOnEmulators(capture);
