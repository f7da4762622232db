import assert from 'node:assert/strict';
import { test } from 'node:test';
import { devCalls } from '../../dev/functions/devCalls.js';
import { LOGINS } from '../../dev/logins.js';
import { invoke } from '../../functions/src/platform/invoke.js';
import { fillDay, FRIDAY, openFriday } from '../support/day.js';
import { openKitchen } from '../support/kitchen.js';

const invokeDevCall = (kitchen, name, data) => invoke(devCalls[name], kitchen, { data });

test("devDriveRider starts only the slot of the given customer's drop", async () => {
  const { kitchen, asha, order, assign, pack } = await openFriday();
  const [morningOrder] = await fillDay(kitchen, FRIDAY, 1);
  await pack([order, morningOrder]);
  await assign([order, morningOrder], await kitchen.addPerson(LOGINS.rider));

  await invokeDevCall(kitchen, 'devDriveRider', { share: 0, customerId: asha.uid });

  const started = await kitchen.all('deliveries', { status: 'out_for_delivery' });
  assert.deepEqual(
    started.map(({ id }) => id),
    [order.id],
  );
});

test('devLastSms accepts a phone number in any format that requestOtp accepts', async () => {
  const kitchen = await openKitchen({ catalogue: false });
  await kitchen.providers.sms.send('+919825012345', 'Hello');

  const { body } = await invokeDevCall(kitchen, 'devLastSms', { phone: '098250-12345' });

  assert.equal(body, 'Hello');
});

test('devFeed returns no names for an empty feed', async () => {
  const kitchen = await openKitchen({ catalogue: false });
  assert.deepEqual((await invokeDevCall(kitchen, 'devFeed')).namesByUserId, {});
});

test('devFeed names the recipient of a push', async () => {
  const kitchen = await openKitchen({ catalogue: false });
  const { uid } = await kitchen.addPerson({ name: 'Riya Patel' });
  await kitchen.providers.notifier.send(uid, 'account', { title: 'Hello' });

  const { namesByUserId } = await invokeDevCall(kitchen, 'devFeed');

  assert.deepEqual(namesByUserId, { [uid]: 'Riya Patel' });
});
