import assert from 'node:assert/strict';
import { test } from 'node:test';
import { progressTo } from '../../dev/seed/historyDrops.js';
import {
  applyAddressEdit,
  isAddressInUse,
  replaceAddress,
} from '../../functions/src/booking/addresses.js';
import { cancelAsOurFault, makeDeliveryGood } from '../../functions/src/booking/ourFault.js';
import { extendPass, grantPass, voidPass } from '../../functions/src/booking/passes.js';
import { closeBook, moveOffSlot } from '../../functions/src/booking/upkeep.js';
import { addCustomer, openWithSchedule } from '../support/booking.js';
import { openKitchen } from '../support/kitchen.js';
import { assertBooksBalance } from '../support/ledger.js';
import { jan } from '../support/paperBook.js';

async function progress(kitchen, customer, date, status) {
  const delivery = await customer.on(date);
  await kitchen.store.update('deliveries', delivery.id, progressTo(status, delivery));
  return delivery.id;
}

/** Monday the 11th: Friday's bowl is delivered, today's is packed, and four more are open. */
async function openMidweek(changes) {
  const { kitchen, asha } = await openWithSchedule(changes);
  await kitchen.setClock(jan(11), '11:30');
  await progress(kitchen, asha, jan(8), 'delivered');
  await progress(kitchen, asha, jan(11), 'packed');
  const firstThree = async (read) => (await asha.deliveries()).slice(0, 3).map(read);
  return { kitchen, asha, firstThree };
}

test('editing an address changes the open delivery, not the packed or delivered one', async () => {
  const { kitchen, asha, firstThree } = await openMidweek();
  const address = { ...(await kitchen.store.get('addresses', asha.addressId)), label: 'Annexe' };
  await asha.transact(applyAddressEdit, { address });
  assert.deepEqual(await firstThree((one) => one.address.label), ['Office', 'Office', 'Annexe']);
});

test('a replaced address is no longer in use, and later bookings go to the new one', async () => {
  const { kitchen, asha } = await openMidweek();
  const { addressId } = asha;
  const replacement = await kitchen.store.get(
    'addresses',
    await asha.addAddress({ label: 'Home' }),
  );
  assert.equal(await asha.transact(isAddressInUse, { addressId }), true);
  await asha.transact(replaceAddress, { addressId, replacement });
  assert.equal(await asha.transact(isAddressInUse, { addressId }), false);
  await kitchen.runJobs('bookSchedules');
  assert.equal((await asha.on(jan(25))).address.label, 'Home');
});

test('after a deletion request the daily job books nothing and sends nothing', async () => {
  const { kitchen, asha, firstThree } = await openMidweek();
  await asha.transact(closeBook);
  await kitchen.setClock(jan(12), '06:00');
  await kitchen.runJobs('bookSchedules');
  assert.deepEqual(await firstThree(({ status }) => status), [
    'delivered',
    'cancelled',
    'cancelled',
  ]);
  assert.deepEqual(await asha.deliveries({ status: 'scheduled' }), []);
  assert.deepEqual(await kitchen.all('outbox'), []);
  assert.equal(await asha.creditsLeft(), 18, 'The packed bowl was past its cutoff');
  await assertBooksBalance(kitchen);
});

test('retiring a slot moves the schedule and open deliveries, and evicts no one', async () => {
  const { kitchen, asha, firstThree } = await openMidweek();
  const replacement = { ...(await kitchen.store.get('timeSlots', 'evening')), capacity: 0 };
  const result = await asha.transact(moveOffSlot, { slotId: 'lunch', replacement });
  assert.deepEqual(result, { moved: 4, kept: 0 });
  assert.deepEqual(await firstThree(({ slot }) => slot.start), ['12:30', '12:30', '16:00']);
  assert.equal((await kitchen.all('schedules'))[0].slotId, 'evening');
  assert.equal((await kitchen.all('outbox'))[0].title, 'Your bowls now come 4 – 5 pm');
  await assertBooksBalance(kitchen);
});

test('a drop that the kitchen cancels is made good and not booked again', async () => {
  const { kitchen, asha } = await openWithSchedule({ qty: 2 });
  const deliveryIds = [(await asha.on(jan(13))).id];
  await asha.transact(cancelAsOurFault, { deliveryIds, reason: 'kitchen' });
  await asha.transact(cancelAsOurFault, { deliveryIds, reason: 'kitchen' });
  await kitchen.runJobs('bookSchedules');
  assert.equal((await asha.on(jan(13))).status, 'cancelled');
  assert.equal((await asha.passes({ isMakeGood: true }))[0].creditsTotal, 2);
  await assertBooksBalance(kitchen);
});

test('a drop can fail and be made good in one commit, and only once', async () => {
  const { kitchen, asha } = await openMidweek();
  const deliveryId = await progress(kitchen, asha, jan(11), 'out_for_delivery');
  const fail = () =>
    asha.transact((ctx, tx, input) => {
      tx.update('deliveries', deliveryId, { status: 'failed' });
      return makeDeliveryGood(ctx, tx, { ...input, deliveryId, reason: 'failed_drop' });
    });
  assert.deepEqual([(await fail()).credits, (await fail()).credits], [1, 0]);
  assert.equal((await asha.on(jan(11))).status, 'failed');
  await assertBooksBalance(kitchen);
});

test('a delivery and a pass that have left the book can still be made good and extended', async () => {
  const kitchen = await openKitchen();
  const asha = await addCustomer(kitchen);
  const { pass } = await asha.grant('salad-5');
  await asha.extra(jan(22));
  const deliveryId = await progress(kitchen, asha, jan(22), 'delivered');
  await kitchen.setClock(jan(23), '10:00');
  await kitchen.runJobs('expirePasses');

  await asha.transact(makeDeliveryGood, { deliveryId, reason: 'problem' });
  await asha.transact(extendPass, { passId: pass.id, lastDate: jan(26) });
  assert.equal((await asha.extra(jan(25), { qty: 5 })).qty, 5);
  await assertBooksBalance(kitchen);
});

test("an unused pass is voided with its deliveries, but never through another's book", async () => {
  const { kitchen, asha } = await openWithSchedule();
  const [{ id: passId }] = await asha.passes();
  const bina = await addCustomer(kitchen);
  await assert.rejects(bina.transact(voidPass, { passId }), { reason: 'not-found' });
  assert.equal((await asha.transact(voidPass, { passId })).cancelledDates.length, 6);
  assert.equal(await asha.creditsLeft(), 0);
  await assertBooksBalance(kitchen);
});

test('a pass that a job grants leaves a day to skip, and is granted once', async () => {
  const kitchen = await openKitchen();
  const asha = await addCustomer(kitchen, ['salad-5']);
  await asha.extra(jan(9), { qty: 5 });
  await asha.schedule();
  const product = await kitchen.store.get('passProducts', 'salad-10');
  const grant = () =>
    asha.transact(grantPass, { passId: 'late', paymentId: 'late', product }, null);
  assert.deepEqual((await grant()).bookedDates, [11, 13, 15, 18, 20].map(jan));
  assert.equal((await grant()).pass.creditsLeft, 5);
  assert.match((await kitchen.all('outbox'))[0].body, /^Fri 8 Jan came too soon/);
  await assertBooksBalance(kitchen);
});
