import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { INITIAL_REVISION } from '#domain/catalog/revisions';
import { openWithOperator } from '../support/manage.js';
import { SPROUT_CHAAT } from '../support/menuEditor.js';

/** `openForm(callName, collection, id)` reads a record now, and returns a function that saves it. */
async function setUp() {
  const { kitchen, send } = await openWithOperator();
  const { store } = kitchen;
  await store.set('menuItems', 'chaat', SPROUT_CHAAT);
  await store.set('fruitFacts', 'kiwi', { name: 'Kiwi', fact: 'A berry.' });
  async function openForm(callName, collection, id) {
    const record = await store.get(collection, id);
    const values = { revision: INITIAL_REVISION, ...record, requestId: store.newId() };
    return (changes) => send(callName, { ...values, ...changes });
  }
  return { store, send, openForm };
}

for (const [callName, collection, id, field, firstValue, secondValue] of [
  ['saveDish', 'menuItems', 'chaat', 'calories', 11, 22],
  ['saveProduct', 'passProducts', 'salad-20', 'meals', 11, 22],
  ['saveSlot', 'timeSlots', 'lunch', 'capacity', 11, 22],
  ['saveCoupon', 'coupons', 'WELCOME10', 'maxUses', 11, 22],
  ['saveBusiness', 'settings', 'business', 'gstPercent', 12, 18],
  ['saveFruitFact', 'fruitFacts', 'kiwi', 'season', 'Winter', 'Spring'],
]) {
  describe(callName, () => {
    test('refuses a form opened before another save', async () => {
      const { store, openForm } = await setUp();
      const saveFirst = await openForm(callName, collection, id);
      const saveSecond = await openForm(callName, collection, id);
      await saveFirst({ [field]: firstValue });
      await assert.rejects(saveSecond({ [field]: secondValue }), { reason: 'stale' });
      assert.equal((await store.get(collection, id))[field], firstValue);
    });

    test('accepts the same form again, after a lost response', async () => {
      const { store, openForm } = await setUp();
      const save = await openForm(callName, collection, id);
      await save({ [field]: firstValue });
      await save({ [field]: secondValue });
      assert.equal((await store.get(collection, id))[field], secondValue);
    });
  });
}

test('a form opened after another save is accepted', async () => {
  const { store, openForm } = await setUp();
  for (const capacity of [11, 22]) {
    const save = await openForm('saveSlot', 'timeSlots', 'lunch');
    await save({ capacity });
  }
  assert.equal((await store.get('timeSlots', 'lunch')).capacity, 22);
});

test('a save that sends no revision is not checked', async () => {
  const { store, openForm } = await setUp();
  const saveFirst = await openForm('saveSlot', 'timeSlots', 'lunch');
  const saveSecond = await openForm('saveSlot', 'timeSlots', 'lunch');
  await saveFirst({ capacity: 11 });
  await saveSecond({ capacity: 22, revision: undefined });
  assert.equal((await store.get('timeSlots', 'lunch')).capacity, 22);
});

test('a form opened before endCoupon cannot revive the coupon', async () => {
  const { send, openForm } = await setUp();
  const save = await openForm('saveCoupon', 'coupons', 'WELCOME10');
  await send('endCoupon', { code: 'WELCOME10' });
  await assert.rejects(save({ maxUses: 11 }), { reason: 'stale' });
});

test('saveBusiness without a requestId makes open forms stale', async () => {
  const { openForm } = await setUp();
  const saveFirst = await openForm('saveBusiness', 'settings', 'business');
  const saveSecond = await openForm('saveBusiness', 'settings', 'business');
  await saveFirst({ gstPercent: 12, requestId: null, revision: null });
  await assert.rejects(saveSecond({ gstPercent: 18 }), { reason: 'stale' });
});
