import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { datesFrom } from '#domain/calendar';
import { PATH } from '#domain/fulfilment/statusPath';
import { buyPass } from '../../dev/seed/purchases.js';
import { addCustomer, openWithSchedule } from '../support/booking.js';
import { liveUntil } from '../support/days.js';
import { openKitchen } from '../support/kitchen.js';
import { inboxOf } from '../support/messages.js';

const [THU, FRI, SAT, SUN, MON, TUE, WED] = datesFrom('2027-01-07', 7);

const gist = ({ title, link }) => [title, link];

/** Runs `job` twice on each of `dates`, and gives the messages that were new, each with its date. */
async function toldBy(job, time, { kitchen, asha }, dates) {
  const told = [];
  for (const date of dates) {
    const known = (await inboxOf(kitchen, asha)).map(({ id }) => id);
    kitchen.setClock(date, time);
    await kitchen.runJobs(job, 'retryMessages', job);
    const news = (await inboxOf(kitchen, asha)).filter(({ id }) => !known.includes(id));
    told.push(...news.map((message) => ({ ...message, date })));
  }
  return told;
}
const reminders = (...rest) => toldBy('remindOfCutoffs', '19:00', ...rest);
const warnings = async (...rest) =>
  (await toldBy('warnOfCredits', '10:00', ...rest)).map(({ date, title }) => [date, title]);

async function openWith(productId) {
  const kitchen = await openKitchen();
  return { kitchen, asha: await addCustomer(kitchen, [productId]) };
}

describe('messages', { concurrency: true }, () => {
  test('each cutoff is told of once, the evening before, unless it is skipped', async () => {
    const scene = await openWithSchedule();
    await scene.asha.act('skipDelivery', WED);
    const told = await reminders(scene, [THU, FRI, SAT, SUN, MON, TUE]);

    assert.deepEqual(
      told.map((message) => [message.date, ...gist(message)]),
      [
        [THU, "Chef's pick on Friday", `orders/${(await scene.asha.on(FRI)).id}`],
        [SUN, "Chef's pick on Monday", `orders/${(await scene.asha.on(MON)).id}`],
      ],
    );
    assert.equal(
      told[0].body,
      '1 salad to Office, 12:30 – 1:30 pm. Free to skip until 12:30 am on Thu night.',
    );
  });

  test('a cutoff that falls before 7 pm is told of a day earlier', async () => {
    const scene = await openWith('salad-20');
    await scene.kitchen.store.update('timeSlots', 'lunch', { cutoffHoursBefore: 20 });
    await scene.asha.extra(SAT);
    const told = await reminders(scene, [THU, FRI]);
    assert.deepEqual(
      told.map(({ date, title }) => [date, title]),
      [[THU, "Chef's pick on Saturday"]],
    );
    assert.match(told[0].body, /until 4:30 pm on Friday/);
  });

  test('a reminder flags a dish that clashes', async () => {
    const scene = await openWithSchedule();
    const { kitchen, asha } = scene;
    const dish = { name: 'Paneer Tikka', photoUrl: null, allergens: ['milk'], jain: false };
    await kitchen.store.update('deliveries', (await asha.on(FRI)).id, { dish });
    await kitchen.store.update('users', asha.uid, { avoid: ['milk'] });
    const [{ title, body }] = await reminders(scene, [THU]);
    assert.equal(title, "Friday's salad may not suit you");
    assert.match(body, /^Paneer Tikka: Contains milk\. Free to skip/);
  });

  test('meals about to lapse are told of 7 and 2 days before', async () => {
    assert.deepEqual(await warnings(await openWith('salad-5'), datesFrom('2027-01-14', 10)), [
      ['2027-01-15', '5 meals will lapse on Fri 22 Jan'],
      ['2027-01-20', '5 meals will lapse on Fri 22 Jan'],
    ]);
  });

  test('meals that would lapse because their dates are full are warned of', async () => {
    const scene = await openWith('salad-5');
    const { store } = scene.kitchen;
    const { capacity } = await store.get('timeSlots', 'lunch');
    for (const date of ['2027-01-20', '2027-01-21']) {
      await store.set('slotLoads', `${date}_lunch`, { date, slotId: 'lunch', count: capacity });
    }
    await scene.asha.schedule({ days: [1, 2, 3, 4, 5], startDate: '2027-01-18' });
    assert.deepEqual(await warnings(scene, ['2027-01-15']), [
      ['2027-01-15', '2 meals will lapse on Fri 22 Jan'],
    ]);
  });

  test('three meals to go is told once a pass, counting those that are booked', async () => {
    const scene = await openWith('salad-5');
    const { kitchen, asha } = scene;
    await asha.schedule();
    await liveUntil(kitchen, FRI);
    assert.deepEqual(await warnings(scene, [SAT]), []);

    await liveUntil(kitchen, MON);
    assert.deepEqual(await warnings(scene, [TUE]), [[TUE, 'Only 3 salads to go']]);
    await liveUntil(kitchen, WED);
    // Seven days before the end, and every meal left is booked.
    assert.deepEqual(await warnings(scene, ['2027-01-15']), []);
  });

  test('a customer who has renewed is not told that meals are few', async () => {
    const scene = await openWith('salad-20');
    await scene.asha.grant('salad-5', { meals: 2 });
    assert.deepEqual(await warnings(scene, [FRI]), []);
  });

  test('a purchase, a closed day and each end of a drop reach the inbox and the phone', async () => {
    const kitchen = await openKitchen();
    const asha = await addCustomer(kitchen);
    const cook = await kitchen.addPerson({ role: 'kitchen' });
    const rider = await kitchen.addPerson({ role: 'rider' });
    const { passId } = await buyPass(kitchen.backend, asha, 'salad-20');
    const ids = [];
    for (const date of [FRI, FRI, SAT]) ids.push((await asha.extra(date)).deliveryId);
    const [eaten, missed, closed] = ids;

    await cook.call('closeDay', { date: SAT, reason: 'Uttarayan' });
    await kitchen.runJobs('retryMessages');
    kitchen.setClock(FRI, '12:00');
    const deliveryIds = [eaten, missed];
    await cook.call('assignRider', { deliveryIds, riderId: rider.uid });
    for (const to of PATH.slice(1, -1)) await cook.call('moveOrders', { deliveryIds, to });
    await rider.call('markDelivered', { deliveryId: eaten });
    await rider.call('markFailed', { deliveryId: missed, failReason: 'not_there' });

    const expected = [
      ['Your Salad 20 pass is ready', `passes/${passId}`],
      ['Your salad for Sat 9 Jan is cancelled', `orders/${closed}`],
      ['Your salad is on the way', `orders/${eaten}`],
      ['Your salad is on the way', `orders/${missed}`],
      ['Your salad has arrived', `orders/${eaten}`],
      ["We couldn't deliver your salad on Fri 8 Jan", `orders/${missed}`],
    ].sort();
    assert.deepEqual((await inboxOf(kitchen, asha)).map(gist).sort(), expected);
    const pushes = await kitchen.providers.feed.latest({ channel: 'push' });
    assert.deepEqual(pushes.map(({ body }) => gist(body)).sort(), expected);
  });
});
