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
  async function openForm(callName, collection, id) {
    const record = await store.get(collection, id);
    const values = { revision: INITIAL_REVISION, ...record, requestId: store.newId() };
    return (changes) => send(callName, { ...values, ...changes });
  }
  return { store, send, openForm };
}

for (const [callName, collection, id, field] of [
  ['saveDish', 'menuItems', 'chaat', 'calories'],
  ['saveProduct', 'passProducts', 'salad-20', 'meals'],
  ['saveSlot', 'timeSlots', 'lunch', 'capacity'],
  ['saveCoupon', 'coupons', 'WELCOME10', 'maxUses'],
]) {
  describe(callName, () => {
    test('refuses a form opened before another save', async () => {
      const { store, openForm } = await setUp();
      const saveFirst = await openForm(callName, collection, id);
      const saveSecond = await openForm(callName, collection, id);
      await saveFirst({ [field]: 11 });
      await assert.rejects(saveSecond({ [field]: 22 }), { reason: 'stale' });
      assert.equal((await store.get(collection, id))[field], 11);
    });

    test('accepts the same form again, after a lost response', async () => {
      const { store, openForm } = await setUp();
      const save = await openForm(callName, collection, id);
      await save({ [field]: 11 });
      await save({ [field]: 22 });
      assert.equal((await store.get(collection, id))[field], 22);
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
