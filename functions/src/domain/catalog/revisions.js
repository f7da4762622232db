// Optimistic concurrency for the catalogue. A record's `revision` is the requestId of its last save,
// and a form sends the revision that it was opened with.
import { id, optional } from '../fields.js';
import { Refusal } from '../refusal.js';

/** The revision of a record that has no `revision` field. */
export const INITIAL_REVISION = 'initial';

export const revision = optional(id('Go back and open this again.'));

/** Refuses a save if another request has changed `stored` since `input.revision`, when that is given. */
export function refuseStaleSave(stored, input, recordName) {
  if (!stored || !input.revision) return;
  const storedRevision = stored.revision ?? INITIAL_REVISION;
  const isRetry = storedRevision === input.requestId;
  if (storedRevision === input.revision || isRetry) return;
  throw new Refusal(
    'stale',
    `Not saved: someone changed this ${recordName} while you were editing. Go back and open it again.`,
  );
}
