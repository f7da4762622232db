import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buyPass } from '../../dev/seed/purchases.js';
import { addCustomer } from '../support/booking.js';
import { assertBooksBalance } from '../support/ledger.js';
import { openWithOperator } from '../support/manage.js';
import { confirm, order } from '../support/shop.js';

const refusedAt = (field, reason) => (error) => {
  assert.deepEqual([error.details.field, error.reason], [field, reason]);
  return true;
};

async function open(options) {
  const opened = await openWithOperator(options);
  const stored = (collection, id) => opened.kitchen.store.get(collection, id);
  const edit = async (name, collection, id, changes) =>
    opened.send(name, { ...(await stored(collection, id)), ...changes });
  return { ...opened, stored, edit };
}

test('a retried new pass, slot or coupon is made once, and a second like it is refused', async () => {
  const { kitchen, send } = await open({ catalogue: false });
  for (const [name, collection, field, data] of [
    [
      'saveProduct',
      'passProducts',
      'name',
      { type: 'fruit', name: 'Trial', meals: 3, validityDays: 7, pricePaise: '₹450', active: true },
    ],
    [
      'saveSlot',
      'timeSlots',
      'end',
      { label: 'Tea', start: '15:00', end: '16:00', capacity: 20, cutoffHoursBefore: 6 },
    ],
    [
      'saveCoupon',
      'coupons',
      'code',
      {
        code: ' kite ',
        kind: 'percent',
        value: 5,
        maxUses: 9,
        perUserLimit: 1,
        validTo: '2027-01-07',
      },
    ],
  ]) {
    await send(name, { ...data, requestId: 'once' });
    await send(name, { ...data, requestId: 'once' });
    await assert.rejects(send(name, data), refusedAt(field, 'taken'));
    await assert.rejects(send(name, { ...data, id: 'unknown' }), { reason: 'not-found' });
    assert.equal((await kitchen.all(collection)).length, 1);
  }
});

test('no edit changes what was sold or booked, or an order that is being paid', async () => {
  const { kitchen, send, edit, stored } = await open();
  const [asha, bina] = [await addCustomer(kitchen), await addCustomer(kitchen)];
  await buyPass(kitchen, asha, 'salad-20', { couponCode: 'WELCOME10' });
  await asha.schedule();
  const unpaid = await order(bina, { couponCode: 'WELCOME10' });
  const records = () =>
    Promise.all(['passes', 'payments', 'invoices', 'deliveries'].map((name) => kitchen.all(name)));
  const before = await records();

  await edit('saveProduct', 'passProducts', 'salad-20', {
    meals: 5,
    pricePaise: 100,
    active: false,
  });
  await edit('saveSlot', 'timeSlots', 'lunch', { start: '13:00', cutoffHoursBefore: 48 });
  await edit('saveCoupon', 'coupons', 'WELCOME10', { code: 'OTHER', value: 50, used: 0, held: 0 });
  await edit('saveBusiness', 'settings', 'business', { name: 'Renamed LLP', gstPercent: 18 });
  await send('removePincodes', { pincodes: '380054' });
  await send('endCoupon', { code: 'welcome10' });

  assert.deepEqual(await records(), before);
  const { code, value, used, held } = await stored('coupons', 'WELCOME10');
  assert.deepEqual([code, value, used, held], ['WELCOME10', 50, 1, 1]);
  await kitchen.providers.payments.settle(unpaid.orderId, 'paid');
  assert.equal((await confirm(bina, unpaid)).amountPaise, 304200);
  assert.equal(await bina.creditsLeft(), 20);

  await assert.rejects(order(asha), /no longer on sale/);
  await assert.rejects(order(asha, { productId: 'fruit-5', couponCode: 'WELCOME10' }), /expired/);
  await assert.rejects(asha.addAddress(), /We don't deliver here yet/);
  await asha.extra('2027-01-12');
  assert.equal((await asha.on('2027-01-12')).slot.start, '13:00');
});

test('a coupon edited during a rush of orders loses no hold', async () => {
  const { kitchen, edit, stored } = await open();
  const crowd = await Promise.all([1, 2, 3, 4].map(() => kitchen.addPerson()));
  await Promise.all([
    ...crowd.map((person) => order(person, { couponCode: 'TEAM200' })),
    edit('saveCoupon', 'coupons', 'TEAM200', { maxUses: 40 }),
  ]);
  const { held, maxUses } = await stored('coupons', 'TEAM200');
  assert.deepEqual([held, maxUses], [4, 40]);
  await assert.rejects(
    edit('saveCoupon', 'coupons', 'TEAM200', { validTo: '2027-01-06' }),
    refusedAt('validTo', 'bad-input'),
  );
});

test('pincodes added at once are all kept, with their names and centres where known', async () => {
  const { send, stored } = await open({ catalogue: false });
  await Promise.all(
    ['382010\n380 054', '380007, 380054'].map((pincodes) => send('addPincodes', { pincodes })),
  );
  assert.deepEqual((await stored('settings', 'serviceArea')).areas, [
    { pincode: '380007', names: ['Paldi'], lat: 23.003, lng: 72.559 },
    { pincode: '380054', names: ['Bodakdev'], lat: 23.044, lng: 72.522 },
    { pincode: '382010', names: [], lat: null, lng: null },
  ]);
  const pincodes = Array.from({ length: 200 }, (_, i) => String(382100 + i));
  await assert.rejects(send('addPincodes', { pincodes }), refusedAt('pincodes', 'too-many'));
});

test('lowering capacity evicts no one, and takes no one new', async () => {
  const { kitchen, edit } = await open();
  const [asha, bina] = [
    await addCustomer(kitchen, ['salad-20']),
    await addCustomer(kitchen, ['salad-20']),
  ];
  await asha.schedule();
  await bina.schedule();
  await edit('saveSlot', 'timeSlots', 'lunch', { capacity: 1 });
  await kitchen.runJobs('bookSchedules');
  assert.equal((await kitchen.all('deliveries', { status: 'scheduled' })).length, 12);
  await assert.rejects(asha.extra('2027-01-08'), { reason: 'full' });
});

test('an unused slot retires at once and can come back, unless its times were taken', async () => {
  const { send, stored } = await open();
  const { id: slotId, ...morning } = await stored('timeSlots', 'morning');
  assert.equal((await send('retireSlot', { slotId })).finished, true);
  assert.equal((await stored('timeSlots', slotId)).active, false);
  const twin = await send('saveSlot', { ...morning, label: 'Early' });
  await assert.rejects(send('restoreSlot', { slotId }), /Early already runs 9 – 10 am/);
  await send('retireSlot', twin);
  await send('restoreSlot', { slotId });
  assert.equal((await stored('timeSlots', slotId)).active, true);
});

test('a slot in use needs a replacement, and its move resumes where it stopped', async () => {
  const { kitchen, send, stored } = await open();
  const [asha, bina] = [
    await addCustomer(kitchen, ['salad-20']),
    await addCustomer(kitchen, ['salad-5']),
  ];
  await asha.schedule();
  await asha.act('skipDelivery', '2027-01-11');
  await bina.extra('2027-01-12');
  const retire = (replacementId) => send('retireSlot', { slotId: 'lunch', replacementId });
  await assert.rejects(retire(), { reason: 'in-use' });
  for (const unusable of ['lunch', 'unknown'])
    await assert.rejects(retire(unusable), refusedAt('replacementId', 'bad-input'));
  assert.equal((await stored('timeSlots', 'lunch')).active, true);

  // Friday's lunch is still open, but Friday's morning is not.
  await kitchen.setClock('2027-01-07', '22:00');
  assert.equal((await retire('morning')).finished, false);
  assert.equal((await stored('timeSlots', 'lunch')).movingToId, 'morning');
  assert.equal((await bina.on('2027-01-12')).slotId, 'lunch');
  await retire('morning');
  assert.equal((await retire('morning')).finished, true);

  assert.equal((await stored('timeSlots', 'lunch')).movingToId, null);
  const kept = await kitchen.all('deliveries', { slotId: 'lunch' });
  assert.deepEqual(
    kept.map(({ date }) => date),
    ['2027-01-08'],
  );
  assert.equal((await asha.on('2027-01-11')).status, 'skipped');
  assert.deepEqual(await kitchen.all('schedules', { slotId: 'lunch' }), []);
  assert.equal((await kitchen.all('outbox', { title: 'Your bowls now come 9 – 10 am' })).length, 2);
  assert.equal((await kitchen.all('staffActions')).length, 1);
  await assertBooksBalance(kitchen);
});
