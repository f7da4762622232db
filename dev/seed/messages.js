import { randomUUID } from 'node:crypto';
import { addDays, dateOf, DAY, instantOf } from '../../functions/src/domain/calendar.js';
import { dropMessageOf } from '../../functions/src/domain/fulfilment/dropMessages.js';
import { cutoffReminder, REMINDER_TIME } from '../../functions/src/domain/messaging/reminders.js';
import { queueMessage } from '../../functions/src/platform/outbox.js';
import { withProviders } from '../functions/devBackend.js';
import { runJobs } from '../functions/runJobs.js';
import { createStillClock } from '../functions/standIns/clock.js';
import { LOGINS } from '../logins.js';
import { REGULARS } from './historyPeople.js';
import { callerWith, tokenOf } from './people.js';

const LEFT_UNREAD = 2;

/** The reminder and the word of arrival that a delivery brings, each as `[instant, message]`. */
function newsOf(delivery, customer) {
  const { cutoffAt, statusTimes } = delivery;
  const evening = instantOf(dateOf(cutoffAt), REMINDER_TIME);
  const remindedAt = evening < cutoffAt ? evening : evening - DAY;
  const { deliveredAt } = statusTimes;
  return [
    [remindedAt, cutoffReminder(delivery, customer)],
    ...(deliveredAt ? [[deliveredAt, dropMessageOf(delivery, deliveredAt)]] : []),
  ];
}

async function announce(backend, at) {
  await backend.store.batch((batch) => {
    for (const { person } of REGULARS.slice(1)) {
      batch.update('users', person.uid, { 'notifPrefs.promo': true });
    }
  });
  const then = withProviders(backend, { clock: createStillClock(at) });
  await callerWith(then, tokenOf(LOGINS.kitchen))('sendAnnouncement', {
    title: "Next week's menu is up",
    body: 'Twelve bowls, with the best of the season. Have a look, and add a day if one tempts you.',
    link: 'menu',
    requestId: randomUUID(),
  });
}

/** One announcement, and the demo customer's last week of messages: all read but the newest. */
export async function seedMessages(backend, now) {
  const { store } = backend;
  const hetal = await store.get('users', LOGINS.customer.uid);
  const hers = (collection) => store.query(collection).where('userId', '==', hetal.id);

  const lastWeek = (await store.find(hers('deliveries')))
    .flatMap((delivery) => newsOf(delivery, hetal))
    .filter(([at]) => now - 7 * DAY < at && at <= now);
  await store.batch((batch) => lastWeek.forEach((news) => queueMessage(batch, ...news)));
  await announce(backend, instantOf(addDays(dateOf(now), -1), '16:30'));
  await runJobs(backend, ['retryMessages']);

  const inbox = await store.find(hers('notifications').orderBy('createdAt', 'desc'));
  await store.batch((batch) =>
    inbox.slice(LEFT_UNREAD).forEach(({ id }) => batch.update('notifications', id, { read: true })),
  );
}
