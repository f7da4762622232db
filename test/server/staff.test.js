import assert from 'node:assert/strict';
import { test } from 'node:test';
import { callerWith, tokenOf } from '../../dev/seed/people.js';
import { authUserFor } from '../../functions/src/accounts/signIn.js';
import { addCustomer } from '../support/booking.js';
import { openKitchen } from '../support/kitchen.js';
import { makeOperator, openWithOperator } from '../support/manage.js';

const PHONE = '+919825012345';

/** Someone's role by their profile and by their claim. */
const rolesOf = async ({ store, auth }, uid) => [
  (await store.get('users', uid))?.role,
  (await auth.getUser(uid)).customClaims?.role,
];

async function setUpProfile(kitchen, role) {
  const { uid } = await kitchen.auth.getUserByPhoneNumber(PHONE);
  await callerWith(kitchen.backend, tokenOf({ uid, role, phone: PHONE }))('saveProfile', {
    name: 'Kajal Parmar',
  });
  return uid;
}

test('the command makes a first operator, twice over too, and names a bad number', async () => {
  const kitchen = await openKitchen({ catalogue: false });
  await assert.rejects(makeOperator(kitchen, '98250'), {
    code: 1,
    stderr: /Enter a 10-digit mobile number/,
  });
  const { stdout } = await makeOperator(kitchen, '98250', '12345');
  assert.match(stdout, /98250 12345 will be an operator on signing in/);
  const uid = await setUpProfile(kitchen, 'kitchen');
  assert.match((await makeOperator(kitchen, PHONE)).stdout, /Kajal Parmar is now an operator/);
  assert.deepEqual(await rolesOf(kitchen, uid), ['kitchen', 'kitchen']);
});

test('a new number that is looked up twice at once gets one account', async () => {
  const { kitchen, send } = await openWithOperator();
  const accounts = await Promise.all(
    [PHONE, PHONE].map((phone) => authUserFor(kitchen.auth, phone)),
  );
  const { userId } = await send('grantRole', { phone: PHONE, role: 'rider' });
  assert.deepEqual(
    accounts.map(({ uid }) => uid),
    [userId, userId],
  );
});

test('an invitation is listed, counts as no operator, and can be withdrawn', async () => {
  const { kitchen, nirav, send } = await openWithOperator();
  const { userId } = await send('grantRole', { phone: '098250-12345', role: 'kitchen' });
  const { staff } = await send('listStaff');
  assert.deepEqual(
    staff.map(({ phone, standing }) => [phone, standing]),
    [
      [nirav.phone, 'working'],
      [PHONE, 'invited'],
    ],
  );
  await assert.rejects(send('removeRole', { userId: nirav.uid }), { reason: 'last-operator' });

  await send('removeRole', { userId });
  await send('removeRole', { userId });
  await setUpProfile(kitchen, 'kitchen');
  assert.deepEqual(await rolesOf(kitchen, userId), ['customer', undefined]);
});

test('the last operator can neither be removed nor become a rider, and a leaver is no cover', async () => {
  const { kitchen, nirav, send } = await openWithOperator();
  const leaver = await kitchen.addPerson({ role: 'kitchen' });
  await kitchen.store.update('users', leaver.uid, { deletionRequestedAt: 1 });
  await assert.rejects(send('removeRole', { userId: nirav.uid }), { reason: 'last-operator' });
  await assert.rejects(send('grantRole', { phone: nirav.phone, role: 'rider' }), {
    reason: 'last-operator',
  });
  await assert.rejects(send('grantRole', { phone: leaver.phone, role: 'rider' }), {
    reason: 'leaving',
  });
  assert.deepEqual(await rolesOf(kitchen, nirav.uid), ['kitchen', 'kitchen']);
});

test('of two operators who remove each other at once, one stays', async () => {
  const { kitchen, nirav } = await openWithOperator();
  const meera = await kitchen.addPerson({ role: 'kitchen' });
  const outcomes = await Promise.allSettled([
    nirav.call('removeRole', { userId: meera.uid }),
    meera.call('removeRole', { userId: nirav.uid }),
  ]);
  assert.deepEqual(outcomes.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);
  const roles = [await rolesOf(kitchen, nirav.uid), await rolesOf(kitchen, meera.uid)];
  assert.deepEqual(roles.sort(), [
    ['customer', undefined],
    ['kitchen', 'kitchen'],
  ]);
});

test('a customer joins only once the operator has been told of their meals, and keeps them', async () => {
  const { kitchen, send } = await openWithOperator();
  const asha = await addCustomer(kitchen, ['salad-20']);
  await asha.schedule();
  const grant = { phone: asha.phone, role: 'rider' };
  await assert.rejects(send('grantRole', grant), /Asha Mehta is a customer with 20 meals to go/);
  assert.deepEqual(await rolesOf(kitchen, asha.uid), ['customer', undefined]);

  await send('grantRole', { ...grant, evenIfCustomer: true });
  assert.deepEqual(await rolesOf(kitchen, asha.uid), ['rider', 'rider']);
  await send('removeRole', { userId: asha.uid });
  await asha.act('skipDelivery', '2027-01-11');
  assert.equal(await asha.creditsLeft(), 15);
});

test("a removed rider's waiting drops lose their rider, and the rest keep theirs", async () => {
  const { kitchen, send } = await openWithOperator();
  const imran = await kitchen.addPerson({ role: 'rider', name: 'Imran' });
  const asha = await addCustomer(kitchen, ['salad-5']);
  await asha.schedule({ days: [1, 3] });
  const drops = await asha.deliveries();
  for (const [i, status] of ['delivered', 'out_for_delivery', 'packed', 'scheduled'].entries()) {
    await kitchen.store.update('deliveries', drops[i].id, {
      status,
      riderId: imran.uid,
      riderName: 'Imran',
    });
  }
  assert.deepEqual((await send('listStaff')).staff[0].drops, { waiting: 2, out: 1 });

  const { message } = await send('removeRole', { userId: imran.uid });
  assert.match(message, /2 drops in the kitchen will need another rider. 1 drop on the road/);
  assert.deepEqual(
    (await asha.deliveries()).map(({ riderId }) => riderId),
    [imran.uid, imran.uid, null, null],
  );
});

test('activity is paged newest first, losing none that share an instant', async () => {
  const { kitchen, send } = await openWithOperator();
  await kitchen.store.batch((batch) => {
    for (let i = 0; i < 40; i++) {
      batch.create('staffActions', `old-${i}`, {
        summary: 'Old',
        staffId: 'gone',
        customerId: null,
        at: 1000,
      });
    }
  });
  await send('grantRole', { phone: PHONE, role: 'rider' });
  const first = await send('listStaffActions');
  const second = await send('listStaffActions', { after: first.next });
  const [{ staffName, summary, about }, old] = first.actions;
  assert.deepEqual(
    [staffName, summary, about.name],
    ['Nirav Patel', 'Added a rider', '+91 98250 12345'],
  );
  assert.equal(old.staffName, null);
  assert.equal(new Set([...first.actions, ...second.actions].map(({ id }) => id)).size, 41);
  assert.equal(second.next, null);
});
