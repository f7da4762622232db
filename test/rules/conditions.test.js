// The rules that turn on a record's fields. Who may do what at all is in matrix.test.js.
import { describe, test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { ALLERGENS } from '#domain/bowls';
import { openRules } from '../support/rules.js';

const { as, put } = await openRules();

describe('a profile', () => {
  const own = () => as.owner.doc('users/owner');

  test('can still be read by an owner who is leaving', () =>
    assertSucceeds(as.leaving.doc('users/leaving').get()));

  test("takes its owner's preferences, unless they are leaving", async () => {
    const preferences = {
      theme: 'dark',
      'notifPrefs.promo': true,
      avoid: ['milk'],
      jainOnly: true,
    };
    await assertSucceeds(own().update(preferences));
    await assertFails(as.leaving.doc('users/leaving').update({ theme: 'light' }));
  });

  test('accepts every allergen that the app offers', () =>
    assertSucceeds(own().update({ avoid: ALLERGENS })));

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

  test('is never restored by its owner', async () => {
    await assertFails(as.leaving.doc('users/leaving').update({ deletionRequestedAt: null }));
  });
});

test('the read mark is all that the owner of a message writes, and not once they are leaving', async () => {
  const entry = (userId) => ({ userId, title: 'News', link: 'wallet', pushAt: null, read: false });
  await put({ 'notifications/own': entry('owner'), 'notifications/leaving': entry('leaving') });
  const changes = { read: 'yes', title: 'x', link: 'buy', userId: 'other', pushAt: 1, more: 1 };
  for (const [field, value] of Object.entries(changes)) {
    await assertFails(as.owner.doc('notifications/own').update({ read: true, [field]: value }));
  }
  await assertFails(as.leaving.doc('notifications/leaving').update({ read: true }));
});

test('the kitchen alone lists the payments under review, and cannot change them', async () => {
  await put({ 'payments/flagged': { userId: 'owner', needsReview: true } });
  for (const [who, db] of Object.entries(as)) {
    const flagged = db.collection('payments').where('needsReview', '==', true).get();
    await (who === 'kitchen' ? assertSucceeds : assertFails)(flagged);
  }
  await assertFails(as.kitchen.doc('payments/flagged').update({ needsReview: false }));
});
