import { createFunctions } from '../../functions/src/createFunctions.js';
import { definitions } from '../../functions/src/definitions.js';
import { openDevBackend } from './devBackend.js';
import { devCalls } from './devCalls.js';
import { devPulse } from './devPulse.js';

if (process.env.FUNCTIONS_EMULATOR !== 'true') {
  throw new Error('The dev functions let anyone sign in, so they load only in the emulator.');
}

const functions = createFunctions(openDevBackend(), {
  definitions: {
    ...definitions,
    calls: { ...definitions.calls, ...devCalls },
    pages: { ...definitions.pages, devPulse },
  },
});

export { functions as 'module.exports' };
