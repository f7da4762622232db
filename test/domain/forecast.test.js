import assert from 'node:assert/strict';
import { test } from 'node:test';
import { skipDelivery } from '#domain/booking/deliveryChanges';
import { forecastOf } from '#domain/booking/forecast';
import {
  hasFreePlaceThisWeek,
  lapseCausedBy,
  previewPurchase,
  scheduleDeliversOn,
  smallestFix,
} from '#domain/booking/preview';
import { pauseSchedule } from '#domain/booking/scheduleChanges';
import { forecastInWords } from '#domain/booking/words';
import { jan, openPaperBook, scheduledPaperBook } from '../support/paperBook.js';

const told = ({ book, world }, passId) => forecastInWords(forecastOf(book, world, 'salad', passId));
const fixFor = ({ book, world }) => smallestFix(book, world, 'salad');

test('the forecast says when the last bowl comes, for all passes or for one', () => {
  const paper = scheduledPaperBook();
  assert.equal(
    told(paper),
    'At this pace your last bowl comes on Mon 22 Feb, 2 weeks before the pass ends.',
  );
  assert.equal(fixFor(paper), null);
  paper.buy('short', 5, 15);
  assert.match(told(paper), /Fri 5 Mar, 3 days before/);
  assert.match(told(paper, 'short'), /Mon 18 Jan, 4 days before/);
});

test('with no schedule every meal would lapse', () => {
  const paper = openPaperBook();
  assert.equal(told(paper), null);
  paper.buy('first', 5, 15);
  assert.equal(told(paper), 'With nothing booked, 5 meals would lapse by Fri 22 Jan.');
});

test('the smallest fix is another weekday before it is more bowls', () => {
  const paper = scheduledPaperBook(10, 30, { days: [1, 3] });
  assert.equal(told(paper), 'At this pace 2 meals would lapse by Sat 6 Feb.');
  assert.equal(fixFor(paper).label, 'Add Tuesday');
  const everyDay = scheduledPaperBook(20, 15, { days: [1, 2, 3, 4, 5, 6] });
  assert.equal(fixFor(everyDay).label, 'Get 2 bowls each time');
});

test('a fix passes over a weekday that is full, and says what it cannot save', () => {
  const paper = scheduledPaperBook(4, 7);
  paper.crowd('lunch', [jan(12)]);
  assert.equal(fixFor(paper).label, 'Add Thursday');
  assert.equal(fixFor(scheduledPaperBook(20, 2)).lapsing, 10);
});

test('a skip or a pause knows whether it would make a meal lapse', () => {
  const lapses = (paper, operation, input) =>
    lapseCausedBy(operation, paper.book, paper.world, input);
  const skip = (paper) => lapses(paper, skipDelivery, { deliveryId: paper.on(jan(8)).id });
  assert.deepEqual([skip(scheduledPaperBook(5, 15)), skip(scheduledPaperBook(5, 12))], [0, 1]);
  const pause = { type: 'salad', from: jan(9), to: jan(19) };
  assert.equal(lapses(scheduledPaperBook(5, 15), pauseSchedule, pause), 2);
});

test('Checkout knows what paying will book', () => {
  const paper = scheduledPaperBook(4, 15);
  const product = { id: 'ten', type: 'salad', name: 'Salad 10', meals: 10, validityDays: 30 };
  const { bookedDates, forecast } = previewPurchase(paper.book, paper.world, product);
  assert.deepEqual(bookedDates, [jan(18), jan(20)]);
  assert.deepEqual(paper.buy('second', 10, 30).bookedDates, bookedDates);
  assert.deepEqual(forecastOf(paper.book, paper.world, 'salad'), forecast);
});

test('Checkout knows when the coming week has no free place', () => {
  const paper = openPaperBook();
  paper.world.closedDays.push({ date: jan(14), reason: 'Uttarayan' });
  paper.world.slots.forEach(({ id }) => paper.crowd(id, [8, 9, 11, 12, 13].map(jan)));
  assert.equal(hasFreePlaceThisWeek(paper.world), false);
  paper.crowd('evening', [jan(12)], -1);
  assert.equal(hasFreePlaceThisWeek(paper.world), true);
});

test('Add extra knows when the schedule also delivers that day, beyond the window too', () => {
  const paper = scheduledPaperBook(8);
  paper.act(skipDelivery, jan(13));
  const delivers = (day) => scheduleDeliversOn(paper.book, paper.world, 'salad', jan(day));
  assert.deepEqual([11, 12, 13, 27, 29].map(delivers), [true, false, false, true, false]);
});
