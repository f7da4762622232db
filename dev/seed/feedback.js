import { HOUR } from '../../functions/src/domain/calendar.js';
import { withProviders } from '../functions/devBackend.js';
import { createStillClock } from '../functions/standIns/clock.js';
import { LOGINS } from '../logins.js';
import { callerWith, tokenOf } from './people.js';

const STARS = [5, 4, 5, 5, 3, 4, 5];

/** Ratings for most past bowls, one report answered and one waiting. Hetal's latest is left to rate. */
export async function seedFeedback(devBackend, now) {
  const clock = createStillClock(now);
  const backend = withProviders(devBackend, { clock });
  const { store } = backend;
  const arrival = ({ statusTimes }) => statusTimes.deliveredAt;
  const delivered = await store.find(store.query('deliveries').where('status', '==', 'delivered'));
  delivered.sort((a, b) => arrival(b) - arrival(a) || a.userId.localeCompare(b.userId));
  const latestOf = (uid) => delivered.find(({ userId }) => userId === uid);
  const tell = (name, { id, userId }, data) =>
    callerWith(backend, tokenOf({ uid: userId }))(name, { deliveryId: id, ...data });

  const [spilt, late] = ['demo-rohan', 'demo-farah'].map(latestOf);
  const unrated = [spilt, late, latestOf(LOGINS.customer.uid)];
  await Promise.all(
    delivered
      .filter((delivery) => !unrated.includes(delivery))
      .map((delivery, i) => tell('rateDelivery', delivery, { stars: STARS[i % STARS.length] })),
  );

  clock.set(arrival(late) + HOUR);
  await tell('reportProblem', late, {
    topic: 'late',
    details: 'It sat at the security desk, and nobody rang me.',
  });
  clock.set(arrival(late) + 2 * HOUR);
  await callerWith(backend, tokenOf(LOGINS.kitchen))('answerReport', {
    deliveryId: late.id,
    makeGood: false,
    reply: 'Sorry, Farah. Imran now has a visitor pass, and will bring it up to your cabin.',
  });
  clock.set(arrival(spilt) + HOUR / 2);
  await tell('reportProblem', spilt, {
    topic: 'damaged',
    details: 'The dressing had leaked, and one lid was cracked.',
  });
}
