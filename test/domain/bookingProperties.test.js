import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { creditsOf, holdsPlace, isBooked, lastDateOf, sumOf } from '#domain/booking/book';
import { forecastOf } from '#domain/booking/forecast';
import { cancelAsOurFault, makeDeliveryGood } from '#domain/booking/ourFault';
import { expirePasses, extendPass, voidPass } from '#domain/booking/passChanges';
import { smallestFix } from '#domain/booking/preview';
import { closeBook, dailyRun, moveOffSlot } from '#domain/booking/upkeep';
import { entryInWords } from '#domain/booking/words';
import { addDays, dateOf, DAY, HOUR, isSunday } from '#domain/calendar';
import { Refusal } from '#domain/refusal';
import { isOpen } from '#domain/statuses';
import { anyStep, inputFor, OPERATIONS, pickFrom } from '../support/bookingSteps.js';
import { scheduledPaperBook } from '../support/paperBook.js';

const SEED = 20270107;

const dateFor = (paper, { ahead }) => addDays(dateOf(paper.world.now), ahead);

// What time, other customers and the kitchen can do.
const EVENTS = {
  buy: (paper, { size, pick, type }) =>
    paper.buy(`pass-${paper.book.passes.length}`, size, 3 + (pick % 30), type),
  wait(paper, { size, pick }) {
    paper.liveUntil(addDays(dateOf(paper.world.now), pick % 4));
    paper.world = { ...paper.world, now: paper.world.now + size * HOUR };
  },
  neglect(paper, { size }) {
    paper.world = { ...paper.world, now: paper.world.now + size * DAY };
    paper.run(expirePasses);
    paper.run(dailyRun);
  },
  crowd: (paper, step) => paper.crowd(step.slotId, [dateFor(paper, step)]),
  closeDay(paper, step) {
    const date = dateFor(paper, step);
    paper.world.closedDays.push({ date, reason: 'Flood' });
    const deliveryIds = paper.book.deliveries.filter((d) => d.date === date).map(({ id }) => id);
    paper.run(cancelAsOurFault, { deliveryIds, reason: 'closed_day' });
  },
  makeGood(paper, step) {
    const deliveryId = pickFrom(paper.book.deliveries, step)?.id;
    paper.run(makeDeliveryGood, { deliveryId, reason: 'problem' });
  },
  extend(paper, step) {
    const passId = pickFrom(paper.book.passes, step).id;
    paper.run(extendPass, { passId, lastDate: dateFor(paper, step) });
  },
  refund(paper, step) {
    const passId = pickFrom(paper.book.passes, step).id;
    paper.run(voidPass, { passId, evenIfUsed: step.size % 2 === 0 });
  },
  moveSlot: (paper) =>
    paper.run(moveOffSlot, { slotId: 'lunch', replacement: paper.world.slots[0] }),
  leave: (paper) => paper.run(closeBook),
};

const lives = fc.array(
  anyStep({ neglect: 1, closeDay: 1, makeGood: 1, extend: 1, refund: 1, moveSlot: 1, leave: 1 }),
  { minLength: 5, maxLength: 30, size: 'max' },
);

function take(paper, step, input = inputFor(step, paper.book, paper.world)) {
  try {
    if (EVENTS[step.name]) EVENTS[step.name](paper, step);
    else paper.run(OPERATIONS[step.name], input);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}

/** The paper book checks the ledger and the counters after every operation; `check` adds to that. */
const forAnyLife = (check, numRuns = 100) =>
  fc.assert(
    fc.property(lives, (steps) => void check(scheduledPaperBook(10, 20), steps)),
    { seed: SEED, numRuns },
  );

function assertSoonestPassPaysFirst({ passes, deliveries }, now) {
  const booked = deliveries.filter((delivery) => isBooked(delivery, now));
  for (const { type, date, draws } of booked) {
    const latest = Math.max(
      ...draws.map((d) => passes.find(({ id }) => id === d.passId).expiresAt),
    );
    const sooner = passes.filter(
      (pass) => pass.type === type && pass.expiresAt < latest && lastDateOf(pass) >= date,
    );
    const laterDraws = booked.filter((other) => other.date > date).flatMap((other) => other.draws);
    for (const pass of sooner) {
      assert.equal(pass.creditsLeft, 0);
      assert.ok(!laterDraws.some(({ passId }) => passId === pass.id));
    }
  }
}

test('whatever happens, every credit is accounted for and the soonest pass pays first', () => {
  forAnyLife((paper, steps) => {
    for (const step of steps) {
      take(paper, step);
      const { book, world } = paper;
      assertSoonestPassPaysFirst(book, world.now);
      for (const pass of book.passes) {
        const parts = Object.values(creditsOf(pass, book.deliveries, world.now));
        assert.equal(sumOf(parts, Number), pass.creditsTotal);
      }
    }
    paper.entries.map(entryInWords).forEach(({ title, detail }) => assert.ok(title && detail));
    assert.doesNotMatch(JSON.stringify(paper.messages), /undefined|NaN|null/);
  });
});

test("a customer's call touches only what is open, takes only free places, and can be repeated", () => {
  forAnyLife((paper, steps) => {
    for (const step of steps) {
      const { book, world } = paper;
      const [copy, input] = [structuredClone(book), inputFor(step, book, world)];
      take(paper, step, input);
      assert.deepEqual(book, copy, 'the book that was handed in changed');
      if (EVENTS[step.name]) continue;

      paper.book.deliveries.forEach((delivery, i) => {
        const [old, { date, slotId }] = [book.deliveries[i], delivery];
        if (old && !isOpen(old, world.now)) assert.deepEqual(delivery, old);
        if (!holdsPlace(delivery) || (old && holdsPlace(old) && old.slotId === slotId)) return;
        const load = paper.world.slotLoads.find((one) => one.id === `${date}_${slotId}`);
        assert.ok(load.count <= world.slots[0].capacity && isOpen(delivery, world.now));
        assert.ok(!isSunday(date) && !world.closedDays.some((day) => day.date === date));
      });

      const once = paper.book;
      take(paper, step, input);
      assert.deepEqual(paper.book, once, `${step.name} did more the second time`);
    }
  });
});

function assertForecastComesTrue(paper) {
  const salads = (records) => records.filter(({ type }) => type === 'salad');
  const lapsed = () => sumOf(salads(paper.book.passes), (pass) => pass.creditsLapsed);
  const delivered = () => salads(paper.book.deliveries).filter((d) => d.status === 'delivered');
  paper.run(expirePasses);
  const forecast = forecastOf(paper.book, paper.world, 'salad');
  if (!forecast.endsOn) return;
  const [lapsedBefore, earlier] = [lapsed(), delivered().map(({ id }) => id)];

  paper.liveUntil(addDays(forecast.endsOn, 1));
  // The forecast covers live passes, so not a bowl that outlasts its voided pass.
  const dates = delivered()
    .filter(({ draws }) => draws.some(({ passId }) => !paper.pass(passId).voidedAt))
    .filter(({ id }) => !earlier.includes(id))
    .map(({ date }) => date);
  assert.equal(forecast.lapsing, lapsed() - lapsedBefore);
  assert.equal(forecast.lastBowlDate, dates.sort().at(-1) ?? null);
}

test('left alone, a book ends as its forecast said', () => {
  forAnyLife((paper, steps) => {
    steps.forEach((step) => take(paper, step));
    assertForecastComesTrue(paper);
  });
});

test('the smallest fix saves the meals that it promises', () => {
  let fixes = 0;
  forAnyLife((paper, steps) => {
    steps.forEach((step) => take(paper, step));
    const fix = smallestFix(paper.book, paper.world, 'salad');
    if (!fix) return;
    fixes += 1;
    assert.ok(fix.lapsing < forecastOf(paper.book, paper.world, 'salad').lapsing);
    paper.run(OPERATIONS.saveSchedule, fix.settings);
    assert.equal(forecastOf(paper.book, paper.world, 'salad').lapsing, fix.lapsing);
  });
  assert.ok(fixes > 10);
});
