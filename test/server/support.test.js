import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buyPass } from '../../dev/seed/purchases.js';
import { addCustomer, openWithSchedule } from '../support/booking.js';
import { openKitchen } from '../support/kitchen.js';
import { assertBooksBalance } from '../support/ledger.js';
import { addOperator, deliver } from '../support/people.js';

const FRIDAY = '2027-01-08';
const MONDAY = '2027-01-11';
const CHANA = { menuItemId: 'chana-crunch' };

/** Asha's two salads came on Friday, an hour ago. */
async function afterLunch() {
  const { kitchen, asha } = await openWithSchedule({ qty: 2 });
  await kitchen.setClock(FRIDAY, '14:00');
  const deliveryId = await deliver(kitchen, asha, FRIDAY, CHANA);
  const nirav = await addOperator(kitchen);
  return {
    kitchen,
    asha,
    nirav,
    deliveryId,
    report: (more) => asha.call('reportProblem', { deliveryId, topic: 'stale', ...more }),
    madeGood: async () =>
      (await asha.passes({ isMakeGood: true })).map((pass) => pass.creditsTotal),
  };
}

test("a dish's tally counts each delivery once, at its latest rating", async () => {
  const { kitchen, asha, deliveryId } = await afterLunch();
  const bina = await addCustomer(kitchen, ['salad-5']);
  await bina.extra(MONDAY);
  const binas = await deliver(kitchen, bina, MONDAY, CHANA);
  await Promise.all([
    ...[5, 5, 1, 3].map((stars) => asha.call('rateDelivery', { deliveryId, stars })),
    bina.call('rateDelivery', { deliveryId: binas, stars: 4 }),
  ]);
  await asha.call('rateDelivery', { deliveryId, stars: 2 });
  assert.deepEqual(await kitchen.all('dishRatings'), [{ id: 'chana-crunch', count: 2, stars: 6 }]);

  await assert.rejects(bina.call('rateDelivery', { deliveryId, stars: 1 }), {
    reason: 'not-found',
  });
  await assert.rejects(asha.act('rateDelivery', MONDAY, { stars: 5 }), { reason: 'not-delivered' });
  for (const stars of [0, 6, 2.5, '5']) {
    await assert.rejects(asha.call('rateDelivery', { deliveryId, stars }), { reason: 'bad-input' });
  }
  await deliver(kitchen, asha, MONDAY);
  await asha.act('rateDelivery', MONDAY, { stars: 5 });
  assert.equal((await asha.on(MONDAY)).rating, 5, "A chef's pick can be rated too");
});

test('a problem can be reported once, by its customer, until the second midnight in India', async () => {
  const { kitchen, asha, deliveryId, report } = await afterLunch();
  const bina = await kitchen.addPerson();
  await assert.rejects(bina.call('reportProblem', { deliveryId, topic: 'late' }), {
    reason: 'not-found',
  });
  await assert.rejects(report({ topic: 'other', details: ' ' }), {
    message: 'Tell us what happened',
  });
  await assert.rejects(report({ details: 'x'.repeat(501) }), /500 characters/);

  await kitchen.setClock(MONDAY, '00:00');
  await assert.rejects(report(), { message: 'The last day to report this order was Sun 10 Jan.' });
  await kitchen.setClock('2027-01-10', '23:59');
  await Promise.all([report(), report()]);
  await assert.rejects(report({ topic: 'late' }), { reason: 'reported' });

  const neverCame = () => asha.act('reportProblem', MONDAY, { topic: 'missing' });
  await kitchen.setClock(MONDAY, '13:29');
  await assert.rejects(neverCame(), { reason: 'not-due' });
  await kitchen.setClock(MONDAY, '13:30');
  await neverCame();
  assert.equal((await kitchen.all('reports', { status: 'open' })).length, 2);
});

test('two operators making one report good give its credits once', async () => {
  const { kitchen, nirav, deliveryId, report, madeGood } = await afterLunch();
  const mala = await addOperator(kitchen, 'Mala Joshi');
  await report();
  const answer = { deliveryId, makeGood: true };
  await Promise.all([
    nirav.call('answerReport', answer),
    mala.call('answerReport', answer),
    mala.call('makeDeliveryGood', { deliveryId, note: 'She rang' }),
  ]);
  await nirav.call('answerReport', answer);

  assert.deepEqual(await madeGood(), [2]);
  assert.equal((await kitchen.store.get('reports', deliveryId)).status, 'made_good');
  assert.equal((await kitchen.all('staffActions')).length, 1);
  assert.deepEqual(
    (await kitchen.all('outbox')).map(({ title }) => title),
    ['Sorry about Fri 8 Jan'],
  );
  await assertBooksBalance(kitchen);
});

test('a reply reaches the customer and is never overwritten, and amends can follow it', async () => {
  const { kitchen, asha, nirav, deliveryId, report, madeGood } = await afterLunch();
  await report();
  const answer = { deliveryId, makeGood: false, reply: 'That is the mint curd.' };
  await assert.rejects(nirav.call('answerReport', { ...answer, reply: '' }), {
    message: 'Write a reply',
  });
  await nirav.call('answerReport', answer);
  await nirav.call('answerReport', answer);
  await assert.rejects(nirav.call('answerReport', { ...answer, reply: 'Sorry' }), {
    message: 'Nirav has already answered this report.',
  });
  const told = await kitchen.all('outbox', { userId: asha.uid });
  assert.deepEqual(
    told.map(({ body, link }) => [body, link]),
    [[answer.reply, `orders/${deliveryId}`]],
  );
  assert.deepEqual(await madeGood(), []);

  await nirav.call('makeDeliveryGood', { deliveryId, note: 'It was off after all' });
  const { status, reply } = await kitchen.store.get('reports', deliveryId);
  assert.deepEqual([status, reply, await madeGood()], ['made_good', answer.reply, [2]]);
  await assertBooksBalance(kitchen);
});

test('amends need a note, and are logged once with who and when', async () => {
  const { kitchen, asha, nirav, deliveryId } = await afterLunch();
  const [{ id: passId }] = await asha.passes();
  const extend = (lastDate, note = 'Travelling') =>
    nirav.call('extendPass', { passId, lastDate, note });
  const stillOpen = { deliveryId: (await asha.on(MONDAY)).id, note: 'Early' };
  await assert.rejects(nirav.call('makeDeliveryGood', { deliveryId }), { message: 'Enter a note' });
  await assert.rejects(nirav.call('makeDeliveryGood', stillOpen), { reason: 'not-spent' });
  await assert.rejects(extend('2027-03-20', ' '), { message: 'Enter a note' });
  await assert.rejects(extend('2027-03-01'), { message: 'Pick a coming day after Mon 8 Mar' });
  await assert.rejects(extend('2072-03-20'), { message: 'Pick a day up to Sun 6 Jun' });
  await Promise.all([extend('2027-03-20'), extend('2027-03-20')]);

  const { actions } = await nirav.call('getCustomer', { customerId: asha.uid });
  assert.deepEqual(
    actions.map(({ summary, staffName, at }) => [summary, staffName, at]),
    [
      [
        'Extended Salad 20 from Mon 8 Mar to Sat 20 Mar: Travelling',
        'Nirav Patel',
        await kitchen.providers.clock.now(),
      ],
    ],
  );
  await assertBooksBalance(kitchen);
});

test('a customer is found however their number is typed, and shown without private matters', async () => {
  const kitchen = await openKitchen();
  const nirav = await addOperator(kitchen);
  const asha = await addCustomer(kitchen, [], { phone: '+919825012345' });
  await addCustomer(kitchen, ['fruit-5']);
  const { passId } = await buyPass(kitchen, asha, 'salad-20', { couponCode: 'WELCOME10' });
  await asha.schedule();

  for (const phone of ['9825012345', '+91 98250 12345', '098250-12345', ' ૯૮૨૫૦ ૧૨૩૪૫\n']) {
    assert.equal((await nirav.call('findCustomer', { phone })).customerId, asha.uid);
  }
  await assert.rejects(nirav.call('findCustomer', { phone: '9825012346' }), {
    message: 'Nobody has signed up with +91 98250 12346',
  });
  await assert.rejects(nirav.call('getCustomer', { customerId: 'gone' }), { reason: 'not-found' });

  const { contact, passes, unfinished } = await nirav.call('getCustomer', { customerId: asha.uid });
  assert.equal(Object.keys(contact).join(), 'id,name,phone,email,createdAt,deletionRequestedAt');
  assert.deepEqual(
    passes.map((pass) => [pass.creditsLeft, pass.paidPaise]),
    [[14, 304200]],
  );
  assert.equal(unfinished.length, 6);
  const { buyers } = await nirav.call('getRecentBuyers');
  assert.deepEqual(
    buyers.map(({ id, passName, passType }) => [id, passName, passType]),
    [[asha.uid, 'Salad 20', 'salad']],
  );

  const balances = async (before) =>
    (await nirav.call('getPassStatement', { passId, before })).entries.map((line) => line.balance);
  assert.deepEqual(await balances(), [14, 15, 16, 17, 18, 19, 20]);
  assert.deepEqual(await balances(3), [19, 20]);
});
