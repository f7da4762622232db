import assert from 'node:assert/strict';
import { test } from 'node:test';
import { definitions } from '../../functions/src/definitions.js';
import { contextOf } from '../../functions/src/platform/invoke.js';
import { openWithSchedule } from '../support/booking.js';
import { FRIDAY } from '../support/day.js';
import { assertBooksBalance } from '../support/ledger.js';
import { addChef } from '../support/menuEditor.js';

const CLOSURE = { date: FRIDAY, reason: 'Heavy rain' };

/** Two deliveries on Friday. `getFridayValues(field)` returns that field of each. */
async function setUp() {
  const { kitchen, asha } = await openWithSchedule();
  await asha.extra(FRIDAY);
  const getFridayValues = async (field) =>
    (await asha.deliveries({ date: FRIDAY })).map((delivery) => delivery[field]);
  return { kitchen, getFridayValues, chef: await addChef(kitchen) };
}

/** Makes each call's sweep time out after its first record. */
function mockSweepTimeout(t, { store }) {
  const { pages } = store;
  t.mock.method(store, 'pages', (query) => pages(query, 1));
  t.mock.method(AbortSignal, 'timeout', () => AbortSignal.abort());
}

async function runRequestedJobs(kitchen) {
  for (const { id } of await kitchen.all('jobRequests')) {
    await definitions.triggers.runRequestedJob.run(await contextOf(kitchen.backend), id);
  }
}

test('closeDay reports the refunds left at its timeout, and the requested job makes them', async (t) => {
  const { kitchen, getFridayValues, chef } = await setUp();
  mockSweepTimeout(t, kitchen);
  const { serverNow, ...result } = await chef.call('closeDay', CLOSURE);
  assert.deepEqual(result, {
    refunded: 1,
    pending: 1,
    message: 'Closed Fri 8 Jan, and made good 1 delivery.',
    warnings: ['We are still making good 1 delivery, which can take a few minutes.'],
  });

  await runRequestedJobs(kitchen);
  assert.deepEqual(await getFridayValues('cancelReason'), ['closed_day', 'closed_day']);
  assert.deepEqual(await kitchen.all('jobRequests'), []);
  await assertBooksBalance(kitchen);
});

test('a menu edit reports its timeout, and the requested job updates the deliveries', async (t) => {
  const { kitchen, getFridayValues, chef } = await setUp();
  const itemId = await chef.save();
  mockSweepTimeout(t, kitchen);
  assert.equal(
    (await chef.plan(FRIDAY, itemId)).message,
    'Put Sprout Chaat on Fri 8 Jan. Booked orders will follow in a few minutes.',
  );
  assert.ok((await getFridayValues('menuItemId')).includes(null));

  await runRequestedJobs(kitchen);
  assert.deepEqual(await getFridayValues('menuItemId'), [itemId, itemId]);
  assert.deepEqual(await kitchen.all('menuChanges'), []);
});

test('a call that finishes before its timeout requests no job', async () => {
  const { kitchen, chef } = await setUp();
  await chef.save({ addDates: [FRIDAY] });
  await chef.call('closeDay', CLOSURE);
  assert.deepEqual(await kitchen.all('jobRequests'), []);
});
