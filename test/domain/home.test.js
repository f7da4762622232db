import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addExtraDelivery, skipDelivery, unskipDelivery } from '#domain/booking/deliveryChanges';
import { cancelAsOurFault } from '#domain/booking/ourFault';
import { pauseSchedule, stopSchedule } from '#domain/booking/scheduleChanges';
import { isPast, nextDeliveries, timelineOf } from '#domain/fulfilment/orders';
import { promptsOf } from '#domain/booking/prompts';
import { getHomeWeek } from '#domain/booking/week';
import { jan, openPaperBook, scheduledPaperBook } from '../support/paperBook.js';

const coming = ({ book, world }) =>
  nextDeliveries(book.deliveries, world.now).map(({ type, date }) => `${type} ${date.slice(8)}`);
const prompts = ({ book, world }) => promptsOf(book, world);
const told = (paper) => prompts(paper).map(({ title, message }) => `${title}: ${message}`);
const week = ({ book, world }) => getHomeWeek(book, world).map(({ kind }) => kind);
const steps = (delivery) => timelineOf(delivery).map(({ status, state }) => `${status} ${state}`);

test('the next day comes in slot order, with the first open delivery once its cutoffs pass', () => {
  const paper = scheduledPaperBook();
  paper.buy('fruit', 10, 30, 'fruit');
  paper.schedule({ type: 'fruit', slotId: 'morning' });
  assert.deepEqual(coming(paper), ['fruit 08', 'salad 08']);
  paper.goTo(jan(8), '00:29');
  assert.deepEqual(coming(paper), ['fruit 08', 'salad 08']);
  paper.goTo(jan(8), '00:30');
  assert.deepEqual(coming(paper), ['fruit 08', 'salad 08', 'fruit 11']);
  paper.goTo(jan(9), '00:00');
  assert.deepEqual(coming(paper), ['fruit 11', 'salad 11']);
});

test("today's skip stays upcoming for as long as it can be undone", () => {
  const paper = scheduledPaperBook();
  paper.act(skipDelivery, jan(8));
  paper.goTo(jan(8), '00:29');
  assert.equal(isPast(paper.on(jan(8)), paper.world.now), false);
  paper.goTo(jan(8), '00:30');
  assert.equal(isPast(paper.on(jan(8)), paper.world.now), true);
});

test('a timeline ends where the order left the path, and rejoins it after an unskip', () => {
  const paper = scheduledPaperBook();
  paper.act(skipDelivery, jan(8));
  assert.deepEqual(steps(paper.on(jan(8))), ['scheduled done', 'skipped current']);
  paper.act(unskipDelivery, jan(8));
  assert.deepEqual(steps(paper.on(jan(8))).slice(0, 2), ['scheduled current', 'preparing ahead']);
  assert.deepEqual(
    steps({ status: 'cancelled', statusTimes: { scheduledAt: 1, preparingAt: 2 } }),
    ['scheduled done', 'preparing done', 'cancelled current'],
  );
});

test('the week tells each kind of day apart, and on a Sunday it is the coming one', () => {
  const paper = scheduledPaperBook();
  assert.deepEqual(week(paper), ['gone', 'gone', 'gone', 'gone', 'bowls', 'free']);
  paper.act(skipDelivery, jan(13));
  paper.run(pauseSchedule, { type: 'salad', from: jan(15), to: jan(16) });
  paper.world.closedDays = [{ date: jan(14), reason: 'Uttarayan' }];
  paper.goTo(jan(10), '10:00');
  assert.deepEqual(week(paper), ['bowls', 'free', 'skipped', 'closed', 'paused', 'free']);
});

test('a customer who starts on a Saturday sees the next week', () => {
  const paper = openPaperBook();
  paper.goTo(jan(9), '11:30');
  paper.buy('first', 20, 60);
  paper.schedule({ startDate: jan(11) });
  assert.deepEqual(week(paper), ['bowls', 'free', 'bowls', 'free', 'bowls', 'free']);
});

test('a week with a past delivery is still shown on its Saturday', () => {
  const paper = scheduledPaperBook();
  paper.goTo(jan(9), '11:30');
  assert.deepEqual(week(paper), ['gone', 'gone', 'gone', 'gone', 'bowls', 'gone']);
});

test('a schedule that will use every meal needs no prompt', () => {
  assert.deepEqual(told(scheduledPaperBook()), []);
});

test('free credits with no running schedule ask for days', () => {
  const paper = scheduledPaperBook(10, 30);
  paper.run(stopSchedule, { type: 'salad' });
  paper.run(addExtraDelivery, { ...paper.usual, date: jan(9) });
  assert.deepEqual(told(paper), [
    '9 salads to book: Pick your days before your pass ends on Sat 6 Feb.',
  ]);
});

test('the prompt for unscheduled credits on two passes names the earlier expiry', () => {
  const paper = openPaperBook();
  paper.buy('long', 10, 30);
  paper.buy('short', 5, 15);
  assert.deepEqual(told(paper), [
    '15 salads to book: Pick your days before your first pass ends on Fri 22 Jan.',
  ]);
});

test('a pause is told before and while it runs, with the meals it would cost', () => {
  const paper = scheduledPaperBook(10, 30);
  paper.run(pauseSchedule, { type: 'salad', from: jan(11), to: jan(20) });
  assert.deepEqual(told(paper), [
    'Your salads will pause: None will come from Mon 11 Jan to Wed 20 Jan. They start again by themselves.',
    "Don't lose your salads: At this pace 2 meals would lapse by Sat 6 Feb.",
  ]);
  paper.liveUntil(jan(11));
  assert.match(told(paper)[0], /are paused: None will come until after Wed 20 Jan/);
  paper.liveUntil(jan(21));
  assert.equal(prompts(paper)[0].kind, 'lapsing');
});

test('renewal is offered from three meals to go until another pass is bought', () => {
  const paper = scheduledPaperBook(5, 15);
  paper.liveUntil(jan(11));
  assert.deepEqual(told(paper), []);
  paper.liveUntil(jan(12));
  assert.deepEqual(told(paper), ['Only 3 salads to go: Renew, and your schedule carries on.']);
  paper.liveUntil(jan(19));
  assert.equal(prompts(paper)[0].title, 'Your salad pass is used up');
  paper.buy('second', 10, 30);
  assert.deepEqual(told(paper), []);
});

test('the pass to renew is the one that was bought, never a make-good', () => {
  const paper = scheduledPaperBook(3, 15);
  paper.goTo(jan(8), '10:00');
  paper.run(cancelAsOurFault, { deliveryIds: [paper.on(jan(8)).id], reason: 'kitchen' });
  assert.equal(paper.book.passes.length, 2);
  assert.equal(prompts(paper).at(-1).pass.id, 'first');
});

test('an ended pass says what lapsed, and is let go once the other kind is bought', () => {
  const paper = openPaperBook();
  paper.buy('fruit', 5, 15, 'fruit');
  paper.liveUntil(jan(23));
  assert.deepEqual(told(paper), [
    'Your fruit pass has ended: 5 meals lapsed on Fri 22 Jan. Renew, and pick your days.',
  ]);
  paper.buy('salad', 20, 60);
  paper.schedule();
  assert.deepEqual(told(paper), []);
});

test('a bowl that the kitchen cancelled is accounted for while it would have been the next', () => {
  const paper = scheduledPaperBook(20, 60, { qty: 2 });
  const deliveryIds = [paper.on(jan(11)).id];
  paper.run(cancelAsOurFault, { deliveryIds, reason: 'kitchen', note: 'No water.' });
  assert.deepEqual(told(paper), []);
  paper.liveUntil(jan(9));
  assert.deepEqual(told(paper), [
    'No salad on Mon 11 Jan: The kitchen had to cancel it (No water). 2 credits are back on a make-good pass.',
  ]);
  paper.run(addExtraDelivery, { ...paper.usual, date: jan(11) });
  assert.deepEqual(told(paper), []);
});

test('a pause owns up to the bowls that still come during it', () => {
  const paper = scheduledPaperBook();
  paper.run(addExtraDelivery, { ...paper.usual, date: jan(12) });
  paper.goTo(jan(8), '08:00');
  paper.run(pauseSchedule, { type: 'salad', from: jan(8), to: jan(13) });
  assert.match(told(paper)[0], /until after Wed 13 Jan, except on Fri 8 Jan and Tue 12 Jan\./);
});

test('meals are no longer offered for booking once the last cutoff of their pass is gone', () => {
  const paper = openPaperBook();
  paper.buy('first', 5, 15);
  paper.goTo(jan(22), '03:59');
  assert.equal(prompts(paper)[0].kind, 'unscheduled');
  paper.goTo(jan(22), '04:00');
  assert.deepEqual(told(paper), [
    'Your salad pass ends on Fri 22 Jan: No day is left to book 5 unused meals. Renew, and pick your days.',
  ]);
});
