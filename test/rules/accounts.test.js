import { test } from 'node:test';
import { assertFails } from '@firebase/rules-unit-testing';
import { openRules } from '../support/rules.js';

const { as, put } = await openRules();

test('nobody reads, lists, resets or plants a sign-in code', async () => {
  await put({ 'signInCodes/one': { codeHash: 'abc', triesLeft: 0 } });
  for (const db of [as.signedOut, as.owner, as.kitchen, as.rider]) {
    await assertFails(db.doc('signInCodes/one').get());
    await assertFails(db.collection('signInCodes').get());
    await assertFails(db.doc('signInCodes/one').update({ triesLeft: 5 }));
    await assertFails(db.doc('signInCodes/one').delete());
    await assertFails(db.doc('signInCodes/two').set({ codeHash: 'abc' }));
  }
});
