import assert from 'node:assert/strict';
import { test } from 'node:test';
import { creditsOf, lastDateOf, mealsToGo } from '#domain/booking/book';
import { skipDelivery } from '#domain/booking/deliveryChanges';
import { cancelAsOurFault, makeDeliveryGood } from '#domain/booking/ourFault';
import { expirePasses, extendPass, voidPass } from '#domain/booking/passChanges';
import { creditFateInWords, entryInWords, getMadeGoodNote } from '#domain/booking/words';
import { jan, openPaperBook, scheduledPaperBook } from '../support/paperBook.js';

const credits = (paper, passId) =>
  creditsOf(paper.pass(passId), paper.book.deliveries, paper.world.now);
const makeGoods = ({ book }) =>
  book.passes.filter((pass) => pass.isMakeGood).map((p) => [p.creditsTotal, lastDateOf(p)]);

test('a pass is good through the end of its last day, and then its credits lapse once', () => {
  const paper = openPaperBook();
  paper.buy('first', 5, 15);
  paper.goTo(jan(22), '23:59');
  paper.run(expirePasses);
  assert.equal(paper.pass('first').status, 'active');

  paper.goTo(jan(23), '00:00');
  const beforeTheJob = credits(paper, 'first');
  paper.run(expirePasses);
  paper.run(expirePasses);
  assert.deepEqual(credits(paper, 'first'), beforeTheJob);
  assert.deepEqual([paper.pass('first').status, beforeTheJob.lapsed], ['expired', 5]);
  assert.deepEqual(
    paper.messages.map(({ body }) => body),
    ['5 unused meals lapsed on Fri 22 Jan.'],
  );
});

test('credits read as left, booked and used', () => {
  const paper = scheduledPaperBook();
  paper.liveUntil(jan(12));
  assert.deepEqual(credits(paper, 'first'), {
    left: 12,
    booked: 6,
    used: 2,
    lapsed: 0,
    refunded: 0,
  });
  assert.equal(mealsToGo(paper.book, 'salad', paper.world.now), 18);
});

test('a freed credit is never left to lapse while a longer pass pays', () => {
  const paper = scheduledPaperBook(2, 15);
  paper.buy('long', 10, 60);
  const earlier = paper.entries.length;
  paper.act(skipDelivery, jan(8));
  assert.deepEqual(
    paper.entries.slice(earlier).map((one) => [one.passId, one.balance, entryInWords(one).title]),
    [
      ['first', 1, 'Skipped Fri 8 Jan'],
      ['long', 7, 'Moved Wed 13 Jan'],
      ['first', 0, 'Moved Wed 13 Jan'],
    ],
  );
});

test('credits past their cutoff stay on the pass that paid', () => {
  const paper = scheduledPaperBook();
  paper.goTo(jan(8), '08:00');
  paper.buy('short', 2, 15);
  assert.deepEqual(
    [8, 11, 13, 15].map((day) => paper.on(jan(day)).passId),
    ['first', 'short', 'short', 'first'],
  );
});

test('our fault comes back on one make-good pass, good for 7 days more than the original', () => {
  const paper = scheduledPaperBook(20, 15, { qty: 2 });
  for (const day of [13, 15, 15]) {
    const deliveryIds = [paper.on(jan(day)).id];
    paper.run(cancelAsOurFault, { deliveryIds, reason: 'closed_day', note: 'Uttarayan' });
  }
  assert.deepEqual(makeGoods(paper), [[4, jan(29)]]);
  assert.equal(paper.pass('first').creditsLeft, 8);
  assert.equal(paper.messages.length, 2);
  assert.equal(
    paper.messages[0].body,
    'The kitchen is closed that day (Uttarayan). 2 credits are back on a make-good pass, to use by Fri 29 Jan.',
  );
});

test('only the pass that paid for a made-good delivery has a note about it', () => {
  const paper = scheduledPaperBook(20, 60, { qty: 2 });
  paper.buy('fruit', 10, 30, 'fruit');
  paper.run(cancelAsOurFault, { deliveryIds: [paper.on(jan(11)).id], reason: 'closed_day' });
  const { deliveries } = paper.book;
  assert.equal(
    getMadeGoodNote(paper.pass('first'), deliveries),
    '“Used” includes Mon 11 Jan, for which 2 credits are back on a make-good pass.',
  );
  assert.equal(getMadeGoodNote(paper.pass('fruit'), deliveries), null);
});

test('closing a day spares a drop that has left the kitchen, which the kitchen can still cancel', () => {
  const paper = scheduledPaperBook();
  paper.goTo(jan(8), '12:30');
  const deliveryIds = [Object.assign(paper.on(jan(8)), { status: 'out_for_delivery' }).id];
  const cancelled = (reason) => paper.run(cancelAsOurFault, { deliveryIds, reason }).cancelledIds;
  assert.deepEqual([cancelled('closed_day'), cancelled('kitchen')], [[], deliveryIds]);
});

test('a closed day is told once, and so is its booking if the kitchen opens after all', () => {
  const paper = scheduledPaperBook();
  paper.world.closedDays.push({ date: jan(15), reason: 'Flood' });
  paper.run(cancelAsOurFault, { deliveryIds: [paper.on(jan(15)).id], reason: 'closed_day' });
  paper.liveUntil(jan(9));
  paper.world.closedDays.pop();
  paper.liveUntil(jan(10));
  assert.deepEqual(
    paper.messages.map(({ title }) => title),
    ['Your salad for Fri 15 Jan is cancelled', 'A place freed up on Fri 15 Jan'],
  );
});

test('a delivery is made good once, for 7 days from today when its pass has ended', () => {
  const paper = scheduledPaperBook(2, 4);
  assert.throws(() => paper.act(makeDeliveryGood, jan(11)), { reason: 'not-spent' });
  paper.liveUntil(jan(13));
  const makeGood = () => paper.act(makeDeliveryGood, jan(11), { reason: 'problem' }).credits;
  assert.deepEqual([makeGood(), makeGood()], [1, 0]);
  assert.deepEqual(makeGoods(paper), [[1, jan(20)]]);
});

test('a delivery still scheduled when its pass expires is cancelled as our fault', () => {
  const paper = scheduledPaperBook(5, 2);
  paper.goTo(jan(10), '00:05');
  paper.run(expirePasses);
  assert.equal(paper.on(jan(8)).cancelReason, 'never_sent');
  assert.deepEqual(makeGoods(paper), [[1, jan(17)]]);
});

test('extending a pass that has ended brings its lapsed credits back', () => {
  const paper = scheduledPaperBook(5, 2);
  paper.liveUntil(jan(12));
  const extend = (day) => paper.run(extendPass, { passId: 'first', lastDate: jan(day) });
  assert.throws(() => extend(11), { reason: 'bad-input' });
  assert.deepEqual([extend(20).creditsBack, extend(20).creditsBack], [4, 0]);
  assert.throws(() => extend(19), { reason: 'bad-input' });
  paper.liveUntil(jan(13));
  assert.deepEqual(Object.keys(paper.bowls()), [15, 18, 20].map(jan));
});

test('voiding a pass moves what another can pay for and cancels the rest', () => {
  const paper = scheduledPaperBook(5, 15);
  paper.buy('long', 4, 60);
  assert.deepEqual(paper.run(voidPass, { passId: 'first' }).cancelledDates, [jan(18), jan(20)]);
  assert.deepEqual(credits(paper, 'first'), {
    left: 0,
    booked: 0,
    used: 0,
    lapsed: 0,
    refunded: 5,
  });
  assert.throws(() => paper.run(extendPass, { passId: 'first', lastDate: jan(40) }), /refunded/);

  paper.goTo(jan(8), '00:30');
  assert.throws(() => paper.run(voidPass, { passId: 'long' }), /has spent 1 credit/);
});

test('a delivery cancelled by a void says that its credit was refunded', () => {
  const paper = scheduledPaperBook();
  paper.run(voidPass, { passId: 'first' });
  assert.equal(creditFateInWords(paper.on(jan(11))), '1 credit was part of the refund');
});

test('voiding a used pass refunds only its unspent credits', () => {
  const paper = scheduledPaperBook();
  paper.liveUntil(jan(11));
  paper.run(voidPass, { passId: 'first', evenIfUsed: true });
  const expected = { left: 0, booked: 1, used: 1, lapsed: 0, refunded: 18 };
  assert.deepEqual(credits(paper, 'first'), expected);
});

test('a delivery past its cutoff still comes when its pass is voided', () => {
  const paper = scheduledPaperBook();
  paper.goTo(jan(8), '00:30');
  paper.run(voidPass, { passId: 'first', evenIfUsed: true });
  assert.deepEqual(paper.bowls(), { [jan(8)]: 1 });
});

test('a void warns of a delivery that it leaves with fewer bowls', () => {
  const paper = scheduledPaperBook(6, 15, { qty: 3 });
  paper.buy('long', 1, 60);
  assert.deepEqual(paper.run(voidPass, { passId: 'first' }).warnings, [
    'Not enough credits for 3 bowls, so Fri 8 Jan gets 1.',
  ]);
});

test('a voided pass stored without creditsRefunded reads as wholly refunded', () => {
  const paper = scheduledPaperBook();
  paper.run(voidPass, { passId: 'first' });
  delete paper.pass('first').creditsRefunded;
  assert.equal(credits(paper, 'first').refunded, 20);
});
