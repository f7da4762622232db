import { definitions } from '../../functions/src/definitions.js';
import { contextOf } from '../../functions/src/platform/invoke.js';

/** Runs scheduled jobs now, all of them by default, since the emulator has no scheduler. */
export async function runJobs(backend, names = Object.keys(definitions.jobs)) {
  const results = {};
  for (const name of names) {
    results[name] = await definitions.jobs[name].run(await contextOf(backend));
  }
  return results;
}
