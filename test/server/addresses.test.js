import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MOST_ADDRESSES } from '#domain/accounts/address';
import { addCustomer, OFFICE } from '../support/booking.js';
import { openKitchen } from '../support/kitchen.js';

const kitchen = await openKitchen();

const addressesOf = ({ uid }) => kitchen.all('addresses', { userId: uid });
const save = (person, requestId, changes) =>
  person.call('saveAddress', { ...OFFICE, requestId, ...changes });

/** The id of their one default address, which their profile must agree on. */
async function defaultOf(person) {
  const defaults = (await addressesOf(person)).filter(({ isDefault }) => isDefault);
  const { defaultAddressId } = await kitchen.store.get('users', person.uid);
  assert.deepEqual(
    defaults.map(({ id }) => id),
    defaultAddressId ? [defaultAddressId] : [],
  );
  return defaultAddressId;
}

test('bad input is refused beside its field, and nothing is written', async () => {
  const asha = await kitchen.addPerson();
  for (const [changes, message] of [
    [{ pincode: '400001' }, "We don't deliver here yet"],
    [{ pincode: '3800' }, 'Enter a 6-digit pincode'],
    [{ line1: ' ' }, 'Enter the building'],
    [{ label: 'x'.repeat(10_000) }, 'Keep the label to 24 characters or fewer'],
    [{ lat: 51.5, lng: 0 }, 'Place the pin inside Ahmedabad, or remove it'],
    [{ lat: '23.03', lng: 72.5 }, 'Place the pin on the map again'],
  ]) {
    const { details } = await save(asha, 'one', changes).catch((refusal) => refusal);
    assert.deepEqual([details.field, details.message], [Object.keys(changes)[0], message]);
  }
  assert.deepEqual(await addressesOf(asha), []);
});

test("a retry makes one address, and another person's same request id makes their own", async () => {
  const [asha, ravi] = [await kitchen.addPerson(), await kitchen.addPerson()];
  const { addressId } = await save(asha, 'one', { pincode: '380 054' });
  assert.equal((await save(asha, 'one', { floorDesk: 'Desk 15' })).addressId, addressId);
  assert.notEqual((await save(ravi, 'one')).addressId, addressId);
  assert.deepEqual(
    (await addressesOf(asha)).map(({ floorDesk }) => floorDesk),
    ['Desk 15'],
  );
});

test('two first addresses saved together leave one default', async () => {
  const asha = await kitchen.addPerson();
  await Promise.all([save(asha, 'one'), save(asha, 'two')]);
  assert.equal((await addressesOf(asha)).length, 2);
  assert.ok(await defaultOf(asha));
});

test('the default can be moved, and passes on when it is deleted', async () => {
  const asha = await addCustomer(kitchen);
  const home = await asha.addAddress({ label: 'Home' });
  assert.equal(await defaultOf(asha), asha.addressId);

  await asha.call('setDefaultAddress', { addressId: home });
  assert.equal(await defaultOf(asha), home);
  await asha.call('deleteAddress', { addressId: home });
  await asha.call('deleteAddress', { addressId: home });
  assert.equal(await defaultOf(asha), asha.addressId);
  await asha.call('deleteAddress', { addressId: asha.addressId });
  assert.equal(await defaultOf(asha), null);
});

test('at the limit, addresses can be edited but not added', async () => {
  const asha = await addCustomer(kitchen);
  for (let count = 1; count < MOST_ADDRESSES; count += 1) await asha.addAddress();
  await assert.rejects(asha.addAddress(), /up to 10 addresses/);
  await asha.addAddress({ id: asha.addressId, label: 'Studio' });
  assert.equal((await addressesOf(asha)).length, MOST_ADDRESSES);
});

test("someone else's address can't be edited, deleted, made default or moved to", async () => {
  const [asha, ravi] = [await addCustomer(kitchen), await addCustomer(kitchen)];
  const before = await kitchen.all('addresses');
  for (const [name, input] of [
    ['saveAddress', { ...OFFICE, id: asha.addressId, label: 'Mine', requestId: 'one' }],
    ['setDefaultAddress', { addressId: asha.addressId }],
    ['deleteAddress', { addressId: asha.addressId }],
    ['deleteAddress', { addressId: ravi.addressId, replacementId: asha.addressId }],
  ]) {
    await assert.rejects(ravi.call(name, input), /isn't one of yours/);
  }
  assert.deepEqual(await kitchen.all('addresses'), before);
});

test('an address in use is deleted only with a replacement, which takes its bowls', async () => {
  const asha = await addCustomer(kitchen, ['salad-20']);
  await asha.addAddress({ label: 'Home' });
  const studio = await asha.addAddress({ label: 'Studio' });
  await asha.schedule();
  const remove = (replacementId) =>
    asha.call('deleteAddress', { addressId: asha.addressId, replacementId });

  await assert.rejects(remove(), { reason: 'in-use' });
  await assert.rejects(remove(asha.addressId), { reason: 'not-found' });
  await remove(studio);

  assert.deepEqual(
    (await asha.deliveries()).map(({ address }) => address.label),
    Array(6).fill('Studio'),
  );
  assert.equal((await kitchen.all('schedules', { userId: asha.uid }))[0].addressId, studio);
  assert.equal(await defaultOf(asha), studio);
  assert.equal(await asha.creditsLeft(), 14);
});

test('"Office" is edited with one order delivered, one packed, one open: only the open one changes', async () => {
  const own = await openKitchen();
  const asha = await addCustomer(own, ['salad-20']);
  const delivered = await asha.extra('2027-01-08');
  const packed = await asha.extra('2027-01-09');
  await asha.extra('2027-01-11');
  await own.setClock('2027-01-09', '11:30');
  await own.store.update('deliveries', delivered.deliveryId, { status: 'delivered' });
  await own.store.update('deliveries', packed.deliveryId, { status: 'packed' });

  await asha.addAddress({ id: asha.addressId, floorDesk: '9th floor, desk 2' });

  assert.deepEqual(
    (await asha.deliveries()).map(({ status, address }) => [status, address.floorDesk]),
    [
      ['delivered', '7th floor, desk 14'],
      ['packed', '7th floor, desk 14'],
      ['scheduled', '9th floor, desk 2'],
    ],
  );
});
