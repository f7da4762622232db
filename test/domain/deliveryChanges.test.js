import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dishFields } from '#domain/booking/delivery';
import {
  addExtraDelivery,
  cancelDelivery,
  changeDelivery,
  skipDelivery,
  unskipDelivery,
} from '#domain/booking/deliveryChanges';
import { preview } from '#domain/booking/preview';
import { creditFateInWords } from '#domain/booking/words';
import { jan, scheduledPaperBook } from '../support/paperBook.js';

const extra = (paper, changes) => ({ ...paper.usual, date: jan(9), ...changes });
const refusalOf = (paper, operation, input) =>
  preview(operation, paper.book, paper.world, input).refusal;

test('a skip frees its credit and its place, wakes an exhausted pass, and books nothing new', () => {
  const paper = scheduledPaperBook(2);
  assert.equal(paper.pass('first').status, 'exhausted');
  assert.equal(paper.act(skipDelivery, jan(8)).message, 'Skipped Fri 8 Jan. 1 credit is back.');
  assert.equal(paper.pass('first').status, 'active');
  assert.deepEqual(paper.bowls(), { [jan(11)]: 1 });
  assert.equal(creditFateInWords(paper.on(jan(8))), '1 credit went back to your pass');
});

test('an unskip is checked like a new booking, and the refusal names the cause', () => {
  const causes = {
    full: (paper) => paper.crowd('lunch', [jan(8)]),
    closed: (paper) => paper.world.closedDays.push({ date: jan(8), reason: 'Flood' }),
    'too-late': (paper) => paper.goTo(jan(8), '00:30'),
    'no-credits': (paper) => paper.run(addExtraDelivery, extra(paper)),
  };
  for (const [reason, cause] of Object.entries(causes)) {
    const paper = scheduledPaperBook(3);
    paper.act(skipDelivery, jan(8));
    cause(paper);
    assert.throws(() => paper.act(unskipDelivery, jan(8)), { reason });
  }
});

test('an unskip whose credit was rebooked can take it back from the last delivery', () => {
  const paper = scheduledPaperBook(3);
  paper.act(skipDelivery, jan(11));
  paper.liveUntil(jan(8));
  const { warnings } = paper.act(unskipDelivery, jan(11), { whenShort: 'take' });
  assert.deepEqual(warnings, ['To pay for it, Fri 15 Jan is cancelled.']);
  assert.deepEqual(Object.keys(paper.bowls()), [8, 11, 13].map(jan));
});

test('short of credits, an extra offers the end of the schedule, or else is capped', () => {
  const open = () => scheduledPaperBook(13, 60, { qty: 2 });
  const asked = open();
  const { offer, spare } = refusalOf(
    asked,
    addExtraDelivery,
    extra(asked, { qty: 4, whenShort: 'ask' }),
  );
  assert.equal(spare, 1);
  assert.equal(offer.question, 'Take 3 credits from Mon 18 Jan and Wed 20 Jan?');
  assert.equal(offer.effect, 'Mon 18 Jan would get 1 bowl and Wed 20 Jan would be cancelled.');

  asked.run(addExtraDelivery, extra(asked, { qty: 4, whenShort: 'take' }));
  assert.deepEqual(
    [9, 18, 20].map((day) => asked.bowls()[jan(day)]),
    [4, 1, undefined],
  );

  const capped = open();
  const { qty, warnings } = capped.run(addExtraDelivery, extra(capped, { qty: 4 }));
  assert.deepEqual([qty, warnings], [1, ['Not enough credits for 4 bowls, so Sat 9 Jan gets 1.']]);
});

test('the dates cancelled to pay for an extra share one clause', () => {
  const paper = scheduledPaperBook(6, 60);
  const { warnings } = paper.run(addExtraDelivery, extra(paper, { qty: 2, whenShort: 'take' }));
  assert.deepEqual(warnings, ['To pay for it, Mon 18 Jan and Wed 20 Jan are cancelled.']);
});

test('no offer is made of credits that end before the day asked for', () => {
  const paper = scheduledPaperBook(2, 6, { days: [1, 5] });
  paper.crowd('lunch', [jan(15), jan(18)]);
  paper.buy('long', 1, 60);
  paper.run(addExtraDelivery, extra(paper, { date: jan(29) }));
  const refusal = refusalOf(paper, addExtraDelivery, extra(paper, { date: jan(30) }));
  assert.deepEqual([refusal.reason, refusal.offer], ['no-credits', null]);
});

test('changing one delivery moves its credits and place, and leaves the schedule as it was', () => {
  const paper = scheduledPaperBook();
  const [schedule] = paper.book.schedules;
  paper.act(changeDelivery, jan(11), { qty: 4, slotId: 'evening', riderNote: 'Ring twice' });
  paper.act(changeDelivery, jan(11), { qty: 2, addressId: 'home' });
  const { qty, slot, address, riderNote } = paper.on(jan(11));
  assert.deepEqual([qty, slot.start, address.label, riderNote], [2, '16:00', 'home', 'Ring twice']);
  assert.equal(paper.pass('first').creditsLeft, 13);
  assert.deepEqual(paper.book.schedules, [schedule]);
});

test('a change that changes nothing leaves the delivery following its schedule', () => {
  const paper = scheduledPaperBook();
  paper.act(changeDelivery, jan(11), { ...paper.usual, riderNote: null });
  assert.equal(paper.on(jan(11)).changedByHand, false);
});

test('only an open extra can be cancelled', () => {
  const paper = scheduledPaperBook();
  const person = { avoid: [], jainOnly: false };
  paper.run(addExtraDelivery, extra(paper, { qty: 3 }));
  paper.run(addExtraDelivery, extra(paper, { date: jan(12) }));
  assert.throws(() => paper.act(cancelDelivery, jan(11), { person }), /Skip it instead/);
  paper.goTo(jan(9), '00:30');
  assert.throws(() => paper.act(cancelDelivery, jan(9), { person }), /Too late to cancel/);
  paper.act(cancelDelivery, jan(12), { person });
  assert.equal(paper.pass('first').creditsLeft, 11);
});

test('a clashing dish set after the cutoff can be cancelled, as our fault, until it leaves', () => {
  const paper = scheduledPaperBook();
  const { cutoffAt } = paper.on(jan(8));
  const lateDish = dishFields({ id: 'paneer', allergens: ['milk'], jain: true }, cutoffAt + 1);
  function cancelWith(fields, avoid) {
    Object.assign(paper.on(jan(8)), { ...lateDish, status: 'packed', ...fields });
    return () => paper.act(cancelDelivery, jan(8), { person: { avoid, jainOnly: false } });
  }
  paper.goTo(jan(8), '11:00');
  assert.throws(cancelWith({}, ['soy']), { reason: 'too-late' });
  assert.throws(cancelWith({ dishSetAt: cutoffAt - 1 }, ['milk']), { reason: 'too-late' });
  assert.throws(cancelWith({ status: 'out_for_delivery' }, ['milk']), { reason: 'too-late' });
  cancelWith({}, ['milk'])();
  assert.equal(creditFateInWords(paper.on(jan(8))), '1 credit came back on a make-good pass');
});
