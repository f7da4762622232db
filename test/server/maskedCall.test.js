import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unpluggedProviders } from '../../functions/src/platform/providers.js';
import { callBridgeContract } from '../contracts/callBridge.js';
import { fillDay, FRIDAY, openFriday } from '../support/day.js';
import { neverAnswering } from '../support/hanging.js';
import { openKitchen } from '../support/kitchen.js';

const callsIn = async ({ providers }) =>
  (await providers.feed.latest({ channel: 'call', limit: 100 })).map(({ to, body }) => ({
    first: body.riderPhone,
    second: to,
  }));

const pretend = await openKitchen({ catalogue: false });
callBridgeContract('the stand-in', {
  bridge: pretend.providers.callBridge,
  phones: { rider: '+919898000001', customer: '+919898000002' },
  calls: () => callsIn(pretend),
});

async function openTrip() {
  const day = await openFriday();
  await day.sendOut([day.order]);
  const ring = (rider = day.imran, { id } = day.order) =>
    rider.call('callCustomer', { deliveryId: id });
  return { ...day, ring };
}

test('a call rings both once, however often it is tapped, and the rider learns no number', async () => {
  const { kitchen, asha, imran, order, ring } = await openTrip();
  const answers = await Promise.all([ring(), ring(), ring()]);
  assert.deepEqual(await callsIn(kitchen), [{ first: imran.phone, second: asha.phone }]);
  const seenByRider = JSON.stringify([answers, await kitchen.store.get('deliveries', order.id)]);
  assert.ok(!seenByRider.includes(asha.phone.slice(3)));
});

test('a rider may call only while carrying the drop', async () => {
  const { kitchen, imran, order, assign, pack, move } = await openFriday();
  const ring = (person) => person.call('callCustomer', { deliveryId: order.id });
  await assign([order]);
  await assert.rejects(ring(imran), { reason: 'not-found' });
  await pack([order]);
  await kitchen.setClock('2027-01-09', '02:00');
  await assert.rejects(ring(imran), { reason: 'not-found' });
  await kitchen.setClock(FRIDAY, '13:00');
  for (const to of ['out_for_delivery', 'delivered']) await move([order], to);
  await assert.rejects(ring(imran), { reason: 'not-found' });
  assert.deepEqual(await callsIn(kitchen), []);
});

test('a customer is called five times at most, and a rider makes sixty calls a day', async () => {
  const { kitchen, asha, imran, ring, sendOut } = await openTrip();
  const [last, ...others] = await fillDay(kitchen, FRIDAY, 12);
  await sendOut([last, ...others]);
  await kitchen.store.batch((batch) =>
    [last, ...others].forEach(({ id }) => batch.update('deliveries', id, { userId: asha.uid })),
  );
  for (let minute = 1; minute <= 5; minute += 1) {
    await kitchen.setClock(FRIDAY, `12:0${minute}`);
    for (const drop of [undefined, ...others]) await ring(imran, drop);
  }
  await kitchen.setClock(FRIDAY, '12:30');
  await assert.rejects(ring(), { reason: 'too-many', message: /called 5 times/ });
  await assert.rejects(ring(imran, last), { reason: 'too-many', message: /60 calls today/ });
  assert.equal((await callsIn(kitchen)).length, 60);
});

test('a call that was never placed says why, and is not counted', async () => {
  const { kitchen, asha, ring } = await openTrip();
  const { providers, store } = kitchen;
  const working = providers.callBridge;
  providers.callBridge = unpluggedProviders.callBridge;
  for (let i = 0; i < 5; i += 1)
    await assert.rejects(ring(), { message: "Calls aren't set up yet" });
  providers.callBridge = { connect: async (_, to) => assert.fail(`No route to ${to}`) };
  await assert.rejects(ring(), { message: "The call didn't go through. Try again in a minute." });

  providers.callBridge = working;
  await store.update('users', asha.uid, { phone: null });
  await assert.rejects(ring(), { message: 'We have no number for Asha. Ask at reception.' });
  await store.update('users', asha.uid, { phone: asha.phone });
  await ring();
  assert.equal((await callsIn(kitchen)).length, 1);
});

test('a bridge that hangs is given up on, and is not asked again while it may still ring', async (t) => {
  const { kitchen, ring } = await openTrip();
  const { mock } = t.mock.method(kitchen.providers.callBridge, 'connect', neverAnswering(t));
  await assert.rejects(ring(), { reason: 'provider-down' });
  await ring();
  assert.equal(mock.callCount(), 1);
});
