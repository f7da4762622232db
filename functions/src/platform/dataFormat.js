import { MINUTE } from '../domain/calendar.js';
import { Refusal } from '../domain/refusal.js';

/** The newest layout of the database that this server understands; see docs/data-model.md. */
export const DATA_FORMAT = 1;

/** Gives a check that stamps an empty database, and refuses one that a newer release has migrated. */
export function createFormatCheck(store) {
  let passedAt = -Infinity;
  return async function checkFormat() {
    if (Date.now() - passedAt < MINUTE) return;
    const stamp = await store.get('settings', 'format');
    if (!stamp) await store.set('settings', 'format', { version: DATA_FORMAT });
    else if (stamp.version > DATA_FORMAT) {
      throw new Refusal(
        'newer-data',
        'Katori is being updated. Please try again in a few minutes.',
      );
    }
    passedAt = Date.now();
  };
}
