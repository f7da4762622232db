import { describe, test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { openRules } from '../support/rules.js';

const { as, put } = await openRules();

const OWNED = [
  'addresses',
  'passes',
  'creditEntries',
  'schedules',
  'deliveries',
  'payments',
  'invoices',
  'invoiceFiles',
];
const CATALOGUE = [
  'menuItems',
  'menuDays',
  'fruitFacts',
  'passProducts',
  'timeSlots',
  'slotLoads',
  'closedDays',
  'settings',
];

async function assertOnlyServerWrites(collection) {
  for (const db of [as.owner, as.kitchen]) {
    await assertFails(db.doc(`${collection}/new`).set({ userId: 'owner' }));
    await assertFails(db.doc(`${collection}/one`).update({ creditsLeft: 99 }));
    await assertFails(db.doc(`${collection}/one`).delete());
  }
}

for (const collection of OWNED) {
  test(`${collection}: the owner reads, and only the server writes`, async () => {
    await put({
      [`${collection}/one`]: { userId: 'owner' },
      [`${collection}/leaving`]: { userId: 'leaving' },
      [`${collection}/byPassword`]: { userId: 'byPassword' },
    });
    await assertSucceeds(as.owner.doc(`${collection}/one`).get());
    await assertSucceeds(as.owner.collection(collection).where('userId', '==', 'owner').get());
    await assertFails(as.owner.collection(collection).get());
    for (const db of [as.other, as.rider, as.signedOut])
      await assertFails(db.doc(`${collection}/one`).get());
    for (const who of ['leaving', 'byPassword'])
      await assertFails(as[who].doc(`${collection}/${who}`).get());
    await assertOnlyServerWrites(collection);
  });
}

for (const collection of CATALOGUE) {
  test(`${collection}: the signed-in read, and only the server writes`, async () => {
    await put({ [`${collection}/one`]: { name: 'One' } });
    for (const db of [as.owner, as.other]) await assertSucceeds(db.collection(collection).get());
    for (const db of [as.signedOut, as.byPassword])
      await assertFails(db.collection(collection).get());
    await assertOnlyServerWrites(collection);
  });
}

test('the kitchen role needs the claim and the profile to agree', async () => {
  for (const collection of ['coupons', 'deliveries']) {
    await assertSucceeds(as.kitchen.collection(collection).get());
    for (const db of [as.removedKitchen, as.unclaimedKitchen, as.rider, as.owner]) {
      await assertFails(db.collection(collection).get());
    }
  }
  await assertFails(as.owner.doc('coupons/WELCOME10').get());
});

test("the server's own collections and unknown paths are closed", async () => {
  for (const collection of [
    'outbox',
    'staffActions',
    'staffInvites',
    'dailyCaps',
    'photos',
    'menuChanges',
    'devState',
    'somethingNew',
  ]) {
    await put({ [`${collection}/one`]: { userId: 'owner' } });
    for (const db of [as.owner, as.kitchen]) await assertFails(db.doc(`${collection}/one`).get());
    await assertOnlyServerWrites(collection);
  }
});

describe('a profile', () => {
  const own = () => as.owner.doc('users/owner');

  test('is read by its owner alone', async () => {
    await assertSucceeds(own().get());
    await assertSucceeds(as.leaving.doc('users/leaving').get());
    for (const db of [as.other, as.kitchen, as.rider])
      await assertFails(db.doc('users/owner').get());
    await assertFails(as.kitchen.collection('users').get());
  });

  test("takes its owner's preferences, and no one else's", async () => {
    const preferences = {
      theme: 'dark',
      'notifPrefs.promo': true,
      avoid: ['milk'],
      jainOnly: true,
    };
    await assertSucceeds(own().update(preferences));
    await assertFails(as.other.doc('users/owner').update({ theme: 'light' }));
    await assertFails(as.kitchen.doc('users/owner').update({ theme: 'light' }));
    await assertFails(as.leaving.doc('users/leaving').update({ theme: 'light' }));
  });

  for (const change of [
    { role: 'kitchen' },
    { theme: 'light', name: 'Someone' },
    { phone: '+919825012345' },
    { deletionRequestedAt: 1 },
    { credits: 20 },
    { theme: 'neon' },
    { 'notifPrefs.promo': 'yes' },
    { 'notifPrefs.extra': true },
    { notifPrefs: { promo: true } },
    { avoid: ['kale'] },
    { avoid: Array(8).fill('milk') },
    { jainOnly: 1 },
  ]) {
    test(`refuses ${JSON.stringify(change)}`, () => assertFails(own().update(change)));
  }

  test('is never made, removed or restored by its owner', async () => {
    await assertFails(own().delete());
    await assertFails(as.owner.doc('users/newcomer').set({ name: 'New' }));
    await assertFails(as.leaving.doc('users/leaving').update({ deletionRequestedAt: null }));
  });
});
