import { describe, test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { MINUTE } from '#domain/calendar';
import { STATUS_NAMES, UNFINISHED } from '#domain/statuses';
import { DESK } from '../support/ride.js';
import { openRules } from '../support/rules.js';

const { as, put } = await openRules();

const OUT = 'out_for_delivery';
const STATUSES = Object.keys(STATUS_NAMES);
const positionOn = (deliveryId) => ({ deliveryId, ...DESK, at: new Date() });
const write = (who, id, changes) =>
  as[who].doc(`riderLocations/${id}`).set({ ...positionOn(id), ...changes });

async function putDrop(id, changes) {
  await put({
    [`deliveries/${id}`]: { userId: 'owner', riderId: 'rider', status: OUT, ...changes },
    [`riderLocations/${id}`]: positionOn(id),
  });
}

for (const status of STATUSES) await putDrop(status, { status });

describe("a rider's drops", () => {
  const own = as.rider.collection('deliveries').where('riderId', '==', 'rider');

  test('are theirs to read until they end', async () => {
    for (const status of STATUSES) {
      const check = UNFINISHED.includes(status) ? assertSucceeds : assertFails;
      await check(as.rider.doc(`deliveries/${status}`).get());
    }
    await assertSucceeds(own.where('status', 'in', UNFINISHED).get());
    await assertFails(own.where('status', 'in', [OUT, 'delivered']).get());
    await assertFails(own.get());
  });

  test('are hidden until they are assigned, and once the role is removed', async () => {
    await putDrop('left', { riderId: 'removedRider' });
    await putDrop('unassigned', { riderId: null, status: 'packed' });
    await assertFails(as.rider.doc('deliveries/unassigned').get());
    await assertFails(as.removedRider.doc('deliveries/left').get());
    await assertFails(write('removedRider', 'left'));
  });
});

describe("a rider's position", () => {
  test('can be waited for, and may be a minute old', async () => {
    await put({ 'deliveries/new': { userId: 'owner', riderId: 'rider', status: OUT } });
    await assertSucceeds(as.owner.doc('riderLocations/new').get());
    await assertSucceeds(write('rider', 'new'));
    await assertSucceeds(
      write('rider', 'new', { otherDrops: 3, at: new Date(Date.now() - MINUTE) }),
    );
  });

  test('is neither read nor written before the trip, after it, or for no delivery', async () => {
    for (const id of [...STATUSES.filter((status) => status !== OUT), 'missing']) {
      await assertFails(as.owner.doc(`riderLocations/${id}`).get());
      await assertFails(write('rider', id));
    }
  });

  test('may not be dated in the future', () =>
    assertFails(write('rider', OUT, { at: new Date(Date.now() + MINUTE) })));

  for (const [field, wrongValues] of Object.entries({
    lat: [90.01, -90.01, NaN, '23', null],
    lng: [180.01, -180.01, Infinity],
    at: [1_799_300_000_000, null],
    otherDrops: [-1, 1.5, 5001, '2'],
    deliveryId: ['packed'],
    message: ['Call me'],
  })) {
    test(`is refused with a wrong ${field}`, async () => {
      for (const value of wrongValues) await assertFails(write('rider', OUT, { [field]: value }));
    });
  }
});
