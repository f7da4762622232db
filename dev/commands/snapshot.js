import { requirePrerequisites, runOnEmulators } from './tools.js';

requirePrerequisites();
await runOnEmulators('node test/formats/record.js');
