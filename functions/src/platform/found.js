import { Refusal } from '../domain/refusal.js';

/** Gives `record` to the kitchen or to its owner. To anyone else it is as good as missing. */
export function foundFor({ uid, role }, record, what) {
  if (record && (role === 'kitchen' || record.userId === uid)) return record;
  throw new Refusal('not-found', `We couldn't find that ${what}.`);
}
