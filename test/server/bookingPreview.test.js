import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { holdsPlace, sumOf } from '#domain/booking/book';
import { forecastOf } from '#domain/booking/forecast';
import { preview, previewPurchase } from '#domain/booking/preview';
import { addDays, dateOf, HOUR, timeOf } from '#domain/calendar';
import { addCustomer } from '../support/booking.js';
import { anyStep, inputFor, OPERATIONS } from '../support/bookingSteps.js';
import { openKitchen } from '../support/kitchen.js';
import { assertBooksBalance } from '../support/ledger.js';
import { jan } from '../support/paperBook.js';

/** The book and the world as the app has them, from its own queries. */
async function appViewOf(kitchen, { uid: userId }) {
  const now = await kitchen.providers.clock.now();
  const [passes, schedules, deliveries, addresses, slots, slotLoads, closedDays] =
    await Promise.all([
      ...['passes', 'schedules', 'deliveries', 'addresses'].map((name) =>
        kitchen.all(name, { userId }),
      ),
      ...['timeSlots', 'slotLoads', 'closedDays'].map((name) => kitchen.all(name)),
    ]);
  addresses.sort((a, b) => a.label.localeCompare(b.label));
  return {
    book: { passes, schedules, deliveries: deliveries.filter(({ date }) => date >= dateOf(now)) },
    world: { now, slots, slotLoads, closedDays, addresses },
  };
}

const outlineOf = ({ passes, deliveries }) =>
  [
    ...passes.map(({ id, creditsLeft, status }) => [id, creditsLeft, status]),
    ...deliveries.map((one) => [
      one.date,
      one.type,
      one.status,
      one.qty,
      one.slotId,
      one.addressId,
    ]),
  ].sort();

const withoutIds = ({ deliveryId, pass, serverNow, forecast, ...report }) => report;

async function takeAndCompare(kitchen, asha, step, requestId) {
  const { book, world } = await appViewOf(kitchen, asha);
  const { name, type, size, pick, slotId } = step;
  if (name === 'wait') return kitchen.providers.clock.set(world.now + size * HOUR);
  if (name === 'crowd') return kitchen.store.update('timeSlots', slotId, { capacity: 1 });
  if (name === 'buy') {
    const terms = { type, meals: size, validityDays: 5 + (pick % 16) };
    const foreseen = previewPurchase(book, world, terms);
    return assert.deepEqual(withoutIds(await asha.grant('salad-5', terms)), withoutIds(foreseen));
  }

  const input = { ...inputFor(step, book, world), requestId };
  const foreseen = preview(OPERATIONS[name], book, world, input);
  if (foreseen.refusal)
    return assert.rejects(asha.call(name, input), { details: foreseen.refusal });
  assert.deepEqual(withoutIds(await asha.call(name, input)), withoutIds(foreseen.report));
  assert.deepEqual(outlineOf((await appViewOf(kitchen, asha)).book), outlineOf(foreseen.book));
}

async function compareForecast(kitchen, asha) {
  const { book, world } = await appViewOf(kitchen, asha);
  const { endsOn, lapsing, lastBowlDate } = forecastOf(book, world, 'salad');
  const today = dateOf(world.now);
  const firstRun = timeOf(world.now) < '06:00' ? today : addDays(today, 1);
  for (let date = firstRun; date <= endsOn; date = addDays(date, 1)) {
    await kitchen.setClock(date, '06:00');
    await kitchen.runJobs('bookSchedules');
  }
  const bowls = (await asha.deliveries({ type: 'salad' })).filter(
    (delivery) => holdsPlace(delivery) && delivery.date >= today,
  );
  const passes = (await asha.passes({ type: 'salad' })).filter((p) => p.expiresAt >= world.now);
  assert.deepEqual(
    [bowls.at(-1)?.date ?? null, sumOf(passes, (pass) => pass.creditsLeft)],
    [lastBowlDate, lapsing],
  );
}

test('the preview and the forecast equal what the server then books', () =>
  fc.assert(
    fc.asyncProperty(fc.array(anyStep(), { minLength: 14, maxLength: 14 }), async (steps) => {
      const kitchen = await openKitchen();
      await kitchen.store.set('closedDays', jan(14), { date: jan(14), reason: 'Uttarayan' });
      await (await addCustomer(kitchen, ['salad-5'])).schedule({ days: [2, 3, 6] });
      const asha = await addCustomer(kitchen);
      await asha.addAddress({ label: 'Home' });
      await asha.grant('salad-20', { validityDays: 24 });
      await asha.schedule();

      for (const [i, step] of steps.entries()) await takeAndCompare(kitchen, asha, step, `r${i}`);
      await compareForecast(kitchen, asha);
      await assertBooksBalance(kitchen);
    }),
    { seed: 20270107, numRuns: 3, endOnFailure: true },
  ));
