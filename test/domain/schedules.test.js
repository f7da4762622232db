import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addExtraDelivery,
  changeDelivery,
  skipDelivery,
  unskipDelivery,
} from '#domain/booking/deliveryChanges';
import {
  isSlotFull,
  pauseSchedule,
  resumeSchedule,
  stopSchedule,
} from '#domain/booking/scheduleChanges';
import { dailyRun } from '#domain/booking/upkeep';
import { jan, openPaperBook, scheduledPaperBook } from '../support/paperBook.js';

const type = 'salad';
const datesOf = (paper) => Object.keys(paper.bowls()).sort();
const scheduleOf = (paper) => paper.book.schedules[0];

test('Monday, Wednesday and Friday give six deliveries on any day, at any hour', () => {
  for (const day of [7, 8, 9, 10, 11, 12, 13]) {
    for (const time of ['00:00', '00:29', '00:30', '04:00', '12:30', '20:59', '21:00', '23:59']) {
      for (const slotId of ['morning', 'lunch', 'evening']) {
        const paper = openPaperBook();
        paper.goTo(jan(day), time);
        paper.buy('first', 20, 60);
        assert.equal(paper.schedule({ slotId }).message, '6 deliveries now, 14 credits left');
      }
    }
  }
});

test('a later start moves the window, and an earlier one brings its credits back', () => {
  const paper = scheduledPaperBook(8, 60, { startDate: jan(32) });
  assert.deepEqual(datesOf(paper), [32, 34, 36, 39, 41, 43].map(jan));
  paper.schedule();
  assert.deepEqual(datesOf(paper), [8, 11, 13, 15, 18, 20].map(jan));
});

test('the last delivery is capped with a warning, and a second pass tops it up', () => {
  const paper = openPaperBook();
  paper.buy('first', 5, 15);
  assert.deepEqual(paper.schedule({ qty: 2 }).warnings, [
    'Not enough credits for 2 bowls, so Wed 13 Jan gets 1.',
    'No credits are left for Fri 15 Jan and 2 later days.',
  ]);

  const { bookedDates, toppedUpDates } = paper.buy('second', 10, 30);
  assert.deepEqual([bookedDates, toppedUpDates], [[15, 18, 20].map(jan), [jan(13)]]);
  assert.deepEqual(paper.on(jan(13)).draws, [
    { passId: 'first', credits: 1 },
    { passId: 'second', credits: 1 },
  ]);
  assert.equal(scheduleOf(paper).passId, 'second');
});

test('closed, full and post-expiry dates are named, left out and not charged', () => {
  const paper = openPaperBook();
  paper.buy('first', 10, 11);
  paper.world.closedDays.push({ date: jan(15), reason: 'Uttarayan' });
  paper.crowd('lunch', [jan(11)]);
  const { unbooked, creditsLeft } = paper.schedule();
  assert.deepEqual(unbooked, [
    { date: jan(11), reason: 'full' },
    { date: jan(15), reason: 'closed' },
    { date: jan(20), reason: 'pass-ends' },
  ]);
  assert.equal(creditsLeft, 7);
});

test('a slot is Full only when every chosen date is, and never for the one who holds a place', () => {
  const paper = scheduledPaperBook(20, 60, { days: [1] });
  const full = (changes) => isSlotFull(paper.book, paper.world, paper.settings(changes));
  paper.crowd('lunch', [jan(11), jan(18)]);
  paper.crowd('evening', [jan(11), jan(18)]);
  assert.equal(full({ days: [1] }), false);
  assert.equal(full({ days: [1], slotId: 'evening' }), true);
  assert.equal(full({ days: [1, 2], slotId: 'evening' }), false);
  assert.throws(() => paper.schedule({ days: [1], slotId: 'evening' }), { message: /^Full/ });
});

test('an edit updates open deliveries and leaves the rest alone', () => {
  const paper = scheduledPaperBook();
  paper.act(changeDelivery, jan(11), { qty: 3 });
  paper.act(skipDelivery, jan(13));
  paper.run(addExtraDelivery, { ...paper.usual, date: jan(14) });
  paper.crowd('evening', [jan(15)]);
  paper.goTo(jan(8), '01:00');

  const { kept } = paper.schedule({ slotId: 'evening', qty: 2, addressByDay: { 3: 'home' } });
  const row = (day) => ['status', 'slotId', 'qty', 'addressId'].map((f) => paper.on(jan(day))[f]);
  assert.deepEqual([8, 11, 13, 14, 15, 18, 20].map(row), [
    ['scheduled', 'lunch', 1, 'office'],
    ['scheduled', 'lunch', 3, 'office'],
    ['skipped', 'evening', 2, 'home'],
    ['scheduled', 'lunch', 1, 'office'],
    ['scheduled', 'lunch', 1, 'office'],
    ['scheduled', 'evening', 2, 'office'],
    ['scheduled', 'evening', 2, 'home'],
  ]);
  assert.deepEqual(kept, [
    { date: jan(8), reason: 'locked' },
    { date: jan(11), reason: 'by-hand' },
    { date: jan(15), reason: 'full' },
  ]);
});

test('a delivery stays where the new slot is past its cutoff, and the result says so', () => {
  const paper = scheduledPaperBook();
  paper.goTo(jan(7), '22:00');
  assert.match(paper.schedule({ slotId: 'morning' }).warnings[0], /past its cutoff for Fri 8 Jan/);
  assert.equal(paper.on(jan(8)).slotId, 'lunch');
});

test('a delivery keeps the times and cutoff that it was booked with', () => {
  const paper = scheduledPaperBook();
  const { slot, cutoffAt } = paper.on(jan(11));
  Object.assign(paper.world.slots[1], { start: '13:00', cutoffHoursBefore: 20 });
  paper.schedule({ qty: 2 });
  assert.deepEqual([paper.on(jan(11)).slot, paper.on(jan(11)).cutoffAt], [slot, cutoffAt]);
});

test('an added day takes its credits from the end of the schedule', () => {
  const paper = scheduledPaperBook(4);
  assert.deepEqual(paper.schedule({ days: [1, 2, 3, 5] }).cancelledDates, [jan(15)]);
  assert.deepEqual(datesOf(paper), [8, 11, 12, 13].map(jan));
});

test('a dropped day is cancelled for good, and putting it back books a new delivery', () => {
  const paper = scheduledPaperBook();
  const { id } = paper.on(jan(13));
  assert.equal(paper.schedule({ days: [1, 5] }).creditsLeft, 16);
  assert.equal(paper.on(jan(13)).cancelReason, 'schedule_changed');
  assert.deepEqual(paper.schedule().bookedDates, [jan(13), jan(20)]);
  assert.notEqual(paper.on(jan(13)).id, id);
});

test('a pause returns credits, spares skips and extras, and ends by itself', () => {
  const paper = scheduledPaperBook();
  paper.act(skipDelivery, jan(13));
  paper.run(addExtraDelivery, { ...paper.usual, date: jan(14) });
  const { cancelledDates } = paper.run(pauseSchedule, { type, from: jan(12), to: jan(31) });
  assert.deepEqual(cancelledDates, [15, 18, 20].map(jan));
  assert.deepEqual(datesOf(paper), [8, 11, 14].map(jan));
  assert.throws(() => paper.act(unskipDelivery, jan(13)), { reason: 'paused' });

  paper.liveUntil(jan(20));
  assert.deepEqual(datesOf(paper), [jan(32), jan(34)]);
  paper.liveUntil(jan(32));
  assert.equal(scheduleOf(paper).pause, null);
  assert.deepEqual(paper.messages, []);
});

test('a pause says which delivery is too late to stop, and resuming books again', () => {
  const paper = scheduledPaperBook();
  paper.goTo(jan(8), '08:00');
  const { warnings } = paper.run(pauseSchedule, { type, from: jan(8), to: jan(12) });
  assert.deepEqual(warnings, ['The cutoff has passed for Fri 8 Jan, so that still comes.']);
  assert.deepEqual(paper.run(resumeSchedule, { type }).bookedDates, [jan(11)]);
});

test('a stop cancels open deliveries, and a new pass does not restart it', () => {
  const paper = scheduledPaperBook();
  paper.act(skipDelivery, jan(13));
  paper.run(addExtraDelivery, { ...paper.usual, date: jan(14) });
  paper.goTo(jan(8), '08:00');
  const { creditsBack, warnings } = paper.run(stopSchedule, { type });
  assert.equal(creditsBack, 4);
  assert.match(warnings[0], /Fri 8 Jan/);
  assert.deepEqual(paper.buy('second', 5, 15).bookedDates, []);
  assert.deepEqual(datesOf(paper), [jan(8), jan(14)]);
  assert.equal(paper.on(jan(13)).status, 'skipped');
});

test('the daily run books a freed place and says so, but never within 24 hours of its cutoff', () => {
  const paper = openPaperBook();
  paper.buy('first', 20, 60);
  paper.crowd('lunch', [jan(11), jan(13)]);
  paper.schedule();
  paper.liveUntil(jan(9));
  paper.crowd('lunch', [jan(11), jan(13)], -1);
  paper.liveUntil(jan(10));
  assert.equal(paper.on(jan(11)), undefined);
  assert.equal(paper.on(jan(13)).status, 'scheduled');
  assert.deepEqual(
    paper.messages.map(({ title }) => title),
    ['A place freed up on Wed 13 Jan'],
  );
});

test('the daily run tells of each full date once, and of running out once', () => {
  const paper = scheduledPaperBook(7);
  paper.crowd('lunch', [jan(22)]);
  paper.liveUntil(jan(24));
  assert.deepEqual(
    paper.messages.map(({ body }) => body),
    [
      "Full on Fri 22 Jan, so no credit is taken. We'll book it if a place frees up.",
      'No credits are left for Wed 27 Jan.',
    ],
  );
});

test("one customer's two schedules can't both take the last place", () => {
  const paper = scheduledPaperBook();
  paper.buy('fruity', 20, 60, 'fruit');
  paper.schedule({ type: 'fruit' });
  paper.crowd('lunch', [jan(22)], 1);
  paper.goTo(jan(8), '06:00');
  assert.equal(paper.run(dailyRun).booked, 1);
});

test('a schedule turns off after 14 days with no credits or deliveries', () => {
  const paper = scheduledPaperBook(2);
  paper.liveUntil(jan(25));
  assert.equal(scheduleOf(paper).active, true);
  paper.liveUntil(jan(26));
  assert.equal(scheduleOf(paper).active, false);
  assert.equal(paper.messages.at(-1).title, 'Your salad schedule is off');
});

test('a long pause with credits in hand does not turn a schedule off', () => {
  const paper = scheduledPaperBook();
  paper.run(pauseSchedule, { type, from: jan(8), to: jan(50) });
  paper.liveUntil(jan(40));
  assert.deepEqual(datesOf(paper), [jan(53)]);
});

test("a late edit says that tomorrow's bowl comes as booked, if it meant to change that one", () => {
  const warningsAfter = (changes) => {
    const paper = scheduledPaperBook(20, 60, { slotId: 'morning' });
    paper.goTo(jan(7), '23:50');
    return paper.schedule({ slotId: 'morning', ...changes }).warnings;
  };
  const tooLate = ['The cutoff has passed for Fri 8 Jan, so that comes as it was booked.'];
  assert.deepEqual(warningsAfter({ addressId: 'home' }), tooLate);
  assert.deepEqual(warningsAfter({ days: [1, 3] }), tooLate);
  assert.deepEqual(warningsAfter({ days: [1, 2, 5], addressByDay: { 1: 'home' } }), []);
});
