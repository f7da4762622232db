import { createHash } from 'node:crypto';
import { dateOf, DAY, endOfDate } from '../domain/calendar.js';
import { Refusal } from '../domain/refusal.js';

// Hashed, since a key may hold a phone number or a network address.
const idOf = (today, key) => createHash('sha256').update(`${today} ${key}`).digest('hex');

/**
 * Refuses when any of `caps`, each `{ key, limit, message, field? }`, is used up for today.
 * Otherwise gives a function that counts one use against them all, as part of `tx`.
 */
export async function checkDailyCaps(tx, now, caps) {
  const today = dateOf(now);
  const ids = caps.map(({ key }) => idOf(today, key));
  const counts = (await tx.peekMany('dailyCaps', ids)).map((counter) => counter?.count ?? 0);
  const reached = caps.find(({ limit }, i) => counts[i] >= limit);
  if (reached) throw new Refusal('too-many', reached.message, { field: reached.field ?? null });

  const removeAt = endOfDate(today) + DAY;
  return () => ids.forEach((id, i) => tx.swap('dailyCaps', id, { count: counts[i] + 1, removeAt }));
}

/** Takes back a use that was counted at `now`, for something that then failed on our side. */
export async function returnDailyUse(tx, now, { key }) {
  const { id, count } = await tx.peek('dailyCaps', idOf(dateOf(now), key));
  tx.swap('dailyCaps', id, { count: count - 1 });
}
