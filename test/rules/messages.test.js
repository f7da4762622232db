import { test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { openRules } from '../support/rules.js';

const { as, put } = await openRules();

const entry = (userId) => ({ userId, title: 'News', link: 'wallet', pushAt: null, read: false });
const inboxOf = (db, uid) => db.collection('notifications').where('userId', '==', uid).get();

await put({
  'notifications/own': entry('owner'),
  'notifications/leaving': entry('leaving'),
  'announcements/one': { title: 'Ponk is back' },
});

test('only its owner reads an inbox, or marks it', async () => {
  await assertSucceeds(inboxOf(as.owner, 'owner'));
  await assertSucceeds(as.owner.doc('notifications/own').update({ read: true }));

  await assertFails(as.owner.collection('notifications').get());
  for (const db of [as.other, as.kitchen, as.rider, as.signedOut]) {
    await assertFails(inboxOf(db, 'owner'));
    await assertFails(db.doc('notifications/own').update({ read: false }));
  }
  await assertFails(inboxOf(as.leaving, 'leaving'));
  await assertFails(as.leaving.doc('notifications/leaving').update({ read: true }));
});

test('the read mark is all that the owner writes', async () => {
  const own = as.owner.doc('notifications/own');
  const changes = { read: 'yes', title: 'x', link: 'buy', userId: 'other', pushAt: 1, more: 1 };
  for (const [field, value] of Object.entries(changes)) {
    await assertFails(own.update({ read: true, [field]: value }));
  }
  await assertFails(own.delete());
  await assertFails(as.owner.doc('notifications/new').set(entry('owner')));
});

test('the kitchen reads its announcements, and only the server writes them', async () => {
  await assertSucceeds(as.kitchen.collection('announcements').get());
  for (const db of [as.owner, as.rider, as.removedKitchen, as.unclaimedKitchen, as.signedOut]) {
    await assertFails(db.doc('announcements/one').get());
  }
  for (const collection of ['announcements', 'announcementSteps', 'outboxBundles']) {
    await assertFails(as.kitchen.doc(`${collection}/one`).set({ title: 'Mine' }));
  }
});
