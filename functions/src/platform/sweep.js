import { error as logError } from 'firebase-functions/logger';
import pMap from 'p-map';

/**
 * Does a job's `work` for each record of `query`. One bad record is logged and holds up no other.
 * `work` must be safe to repeat: that is how a job that was killed midway resumes.
 */
export async function sweep(store, { name, query, concurrency = 1 }, work) {
  const tally = { done: 0, failed: 0 };
  async function attempt(record) {
    try {
      await work(record);
      tally.done += 1;
    } catch (error) {
      tally.failed += 1;
      logError(`${name} could not finish ${record.id}`, error);
    }
  }
  for await (const page of store.pages(query)) await pMap(page, attempt, { concurrency });
  return tally;
}
