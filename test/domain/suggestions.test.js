import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addExtraDelivery } from '#domain/booking/deliveryChanges';
import { preview } from '#domain/booking/preview';
import { pauseSchedule, stopSchedule } from '#domain/booking/scheduleChanges';
import {
  getPauseScopeWarning,
  pauseNotesInWords,
  returnInWords,
  rhythmInWords,
} from '#domain/booking/scheduleWords';
import {
  dateProblem,
  getEarliestStartDate,
  likelyType,
  suggestedExtra,
  suggestedSchedule,
} from '#domain/booking/suggestions';
import { datesFrom } from '#domain/calendar';
import { jan, openPaperBook, scheduledPaperBook } from '../support/paperBook.js';

test('a first schedule is for the pass in hand, in the free slot nearest to mealtime', () => {
  const paper = openPaperBook();
  const slotFor = (type) => suggestedSchedule(paper.book, paper.world, type).slotId;
  paper.buy('first', 5, 15, 'fruit');
  assert.equal(likelyType(paper.book, paper.world.now), 'fruit');
  assert.deepEqual(suggestedSchedule(paper.book, paper.world, 'fruit').days, []);
  assert.deepEqual([slotFor('salad'), slotFor('fruit')], ['lunch', 'evening']);

  paper.crowd('evening', datesFrom(jan(8), 14));
  assert.equal(slotFor('fruit'), 'lunch');
});

test('a stopped schedule is recalled from today, without an address that has gone', () => {
  const paper = scheduledPaperBook(20, 60, { days: [2], slotId: 'morning', qty: 2 });
  paper.run(stopSchedule, { type: 'salad' });
  paper.goTo(jan(20), '10:00');
  const world = { ...paper.world, addresses: [{ id: 'new-office', isDefault: true }] };
  const { days, slotId, qty, addressId, startDate } = suggestedSchedule(paper.book, world, 'salad');
  assert.deepEqual(
    [days, slotId, qty, addressId, startDate],
    [[2], 'morning', 2, 'new-office', jan(20)],
  );
});

test('an extra opens on the first day that is open and has no bowl yet', () => {
  const { book, world } = scheduledPaperBook();
  const wish = { type: 'salad' };
  assert.equal(suggestedExtra(book, world, wish).date, jan(9));
  const closedOnSaturday = { ...world, closedDays: [{ date: jan(9) }] };
  assert.equal(suggestedExtra(book, closedOnSaturday, wish).date, jan(12));
});

test("an extra goes to that weekday's address, and leaves a slot that is full", () => {
  const paper = scheduledPaperBook(20, 60, { addressByDay: { 3: 'home' } });
  paper.crowd('lunch', [jan(13)]);
  const extra = suggestedExtra(paper.book, paper.world, { type: 'salad', date: jan(13) });
  assert.deepEqual([extra.addressId, extra.slotId], ['home', 'evening']);
});

test('a day is full once the slots that are still open are', () => {
  const paper = openPaperBook();
  paper.goTo(jan(8), '01:00');
  assert.equal(dateProblem(paper.world, jan(7)), 'too-late');
  assert.equal(dateProblem(paper.world, jan(8)), null);
  paper.crowd('evening', [jan(8)]);
  assert.equal(dateProblem(paper.world, jan(8)), 'full');
});

test('a pause says what comes back, what still comes, and where the credits go next', () => {
  const paper = scheduledPaperBook(6, 60, { qty: 2 });
  paper.goTo(jan(8), '08:00');
  const pause = { type: 'salad', from: jan(8), to: jan(11) };
  const { book, report } = preview(pauseSchedule, paper.book, paper.world, pause);
  assert.equal(
    returnInWords(paper.book, 'salad', report),
    'Cancels 1 delivery and returns 2 credits',
  );
  assert.match(
    pauseNotesInWords(report),
    /Fri 8 Jan, so that still comes\. We'll book Fri 15 Jan\./,
  );
  const rhythms = [jan(11), jan(12)].map((today) => rhythmInWords(book.schedules[0], today));
  assert.deepEqual(rhythms, ['Paused', 'Mon, Wed, Fri']);
});

test("the earliest start date after Saturday's cutoff is Monday", () => {
  const paper = openPaperBook();
  paper.goTo(jan(9), '01:00');
  assert.equal(getEarliestStartDate(paper.world, 'evening'), jan(9));
  assert.equal(getEarliestStartDate(paper.world, 'lunch'), jan(11));
});

test('pausing the only schedule has no scope warning', () => {
  assert.equal(getPauseScopeWarning(scheduledPaperBook().book, 'salad'), null);
});

test('the pause scope warning names the other schedule and the extras', () => {
  const paper = scheduledPaperBook();
  paper.buy('fruit', 10, 30, 'fruit');
  paper.schedule({ type: 'fruit', slotId: 'evening' });
  paper.run(addExtraDelivery, { ...paper.usual, date: jan(9) });
  assert.equal(
    getPauseScopeWarning(paper.book, 'salad'),
    "This won't pause your fruit schedule or your extras.",
  );
});
