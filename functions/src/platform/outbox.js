/**
 * Queues a message in the same commit as the change it tells of. `writer` is a transaction or batch.
 * `key` names the event, so queueing it again sends nothing new. `kind` is the preference that
 * governs it (delivery, account or promo), and `link` is the app path that a tap opens.
 */
export function queueMessage(writer, now, { key, userId, kind, title, body, link = null }) {
  return writer.set('outbox', `${userId}_${key}`, {
    userId,
    kind,
    title,
    body,
    link,
    createdAt: now,
  });
}
