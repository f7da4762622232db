import { randomUUID } from 'node:crypto';
import { DAY } from '../domain/calendar.js';

const bundleIds = new WeakMap();

// A commit's messages travel as one bundle, so five hundred of them wake one trigger.
function bundleOf(writer) {
  if (!bundleIds.has(writer)) {
    bundleIds.set(writer, randomUUID());
    writer.create('outboxBundles', bundleIds.get(writer), {});
  }
  return bundleIds.get(writer);
}

/**
 * Queues a message in the same commit as the change it tells of. `writer` is a transaction or batch.
 * `key` names the event, so queueing it again sends nothing new. `kind` is the preference that
 * governs it (delivery, account or promo), and `link` is the app path that a tap opens. From
 * `staleAt` on it still reaches the inbox, but is no longer worth a push. `bowl` is its picture.
 */
export function queueMessage(writer, now, message) {
  const { key, userId, kind, title, body, link = null, bowl = null, staleAt = now + DAY } = message;
  writer.set('outbox', `${userId}_${key}`, {
    key,
    userId,
    kind,
    title,
    body,
    link,
    bowl,
    createdAt: now,
    staleAt,
    bundleId: bundleOf(writer),
  });
}
