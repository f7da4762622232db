import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openWithSchedule } from '../support/booking.js';
import { FRIDAY } from '../support/day.js';
import { jan } from '../support/paperBook.js';
import { addOperator } from '../support/people.js';

/** Two salads on Monday, Wednesday and Friday. `countBowls(from)` returns the call's `days`. */
async function setUp() {
  const { kitchen, asha } = await openWithSchedule({ qty: 2 });
  const nirav = await addOperator(kitchen);
  const countBowls = async (from) => (await nirav.call('countBowlsAhead', { from })).days;
  return { kitchen, asha, countBowls };
}

test('bowls are counted by type, from the given date', async () => {
  const { asha, countBowls } = await setUp();
  await asha.grant('fruit-5');
  await asha.extra(FRIDAY, { type: 'fruit', qty: 3, slotId: 'evening' });
  assert.deepEqual((await countBowls(FRIDAY))[0], { date: FRIDAY, salad: 2, fruit: 3 });
});

test('the 14 days from today omit Sundays, and follow skips and quantity changes', async () => {
  const { asha, countBowls } = await setUp();
  await asha.act('skipDelivery', jan(11));
  await asha.act('changeDelivery', jan(13), { qty: 5 });
  assert.equal((await countBowls()).map(({ salad }) => salad).join(''), '020005020202');
});

test('the count takes one query, and reads no delivery', async (t) => {
  const { kitchen, countBowls } = await setUp();
  const { mock } = t.mock.method(kitchen.store, 'query');
  await countBowls();
  assert.deepEqual(
    mock.calls.map((call) => call.arguments[0]),
    ['slotLoads'],
  );
});

test('a counter stored without bowl totals is counted in full after a new booking', async () => {
  const { kitchen, asha, countBowls } = await setUp();
  const load = { date: FRIDAY, slotId: 'lunch', count: 1 };
  await kitchen.store.set('slotLoads', `${FRIDAY}_lunch`, load);
  await asha.extra(FRIDAY, { qty: 3 });
  assert.deepEqual((await countBowls(FRIDAY))[0], { date: FRIDAY, salad: 5, fruit: 0 });
});
