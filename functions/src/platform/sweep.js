// A job's `work` must be safe to repeat: that is how a job that was killed midway resumes.
import { error as logError } from 'firebase-functions/logger';
import pMap from 'p-map';

/** If `work` fails on several records it is tried on each, so a bad one is logged and holds up no other. */
async function attempt(records, { name, work, tally }) {
  try {
    await work(records);
    tally.done += records.length;
  } catch (error) {
    if (records.length > 1) {
      for (const record of records) await attempt([record], { name, work, tally });
    } else {
      tally.failed += 1;
      logError(`${name} could not finish ${records[0].id}`, error);
    }
  }
}

/** Does `workOnOne` for each record of `query`, and counts those `done` and those that `failed`. */
export async function sweep(store, { name, query, concurrency = 1 }, workOnOne) {
  const job = { name, work: ([record]) => workOnOne(record), tally: { done: 0, failed: 0 } };
  for await (const page of store.pages(query)) {
    await pMap(page, (record) => attempt([record], job), { concurrency });
  }
  return job.tally;
}

/**
 * The same for `work` that takes a whole page of records. The first page always runs. If `signal`
 * is aborted before a later one, the sweep stops and its result has `aborted: true`.
 */
export async function sweepPages(store, { name, query, size, signal }, work) {
  const job = { name, work, tally: { done: 0, failed: 0 } };
  let isFirstPage = true;
  for await (const page of store.pages(query, size)) {
    if (!isFirstPage && signal?.aborted) return { ...job.tally, aborted: true };
    await attempt(page, job);
    isFirstPage = false;
  }
  return job.tally;
}
