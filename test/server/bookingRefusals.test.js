import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCustomer, openWithSchedule } from '../support/booking.js';
import { jan } from '../support/paperBook.js';

const BOOKS = ['passes', 'schedules', 'deliveries', 'creditEntries', 'slotLoads', 'books'];

test('a refusal names its cause and its field, and writes nothing', async (t) => {
  const { kitchen, asha } = await openWithSchedule();
  const bina = await addCustomer(kitchen, ['salad-5']);
  const { deliveryId: binas } = await bina.extra(jan(11), { slotId: 'evening', qty: 5 });
  await asha.act('skipDelivery', jan(13));
  await kitchen.store.batch((batch) => {
    batch.update('timeSlots', 'evening', { capacity: 1 });
    batch.update('timeSlots', 'morning', { active: false });
    batch.set('closedDays', jan(14), { date: jan(14), reason: 'Uttarayan' });
  });

  const save = (changes) => () => asha.schedule(changes);
  const extra = (date, changes) => () => asha.extra(date, changes);
  const change = (day, changes) => () => asha.act('changeDelivery', jan(day), changes);
  const pause =
    (from, to, type = 'salad') =>
    () =>
      asha.call('pauseSchedule', { type, from, to });
  const onBinas = (name) => () => asha.call(name, { deliveryId: binas });

  const cases = {
    'quantity 0': [save({ qty: 0 }), 'qty', /1 to 5/],
    'quantity 6': [save({ qty: 6 }), 'qty', /1 to 5/],
    'quantity 1.5': [extra(jan(9), { qty: 1.5 }), 'qty', /1 to 5/],
    'quantity as text': [change(11, { qty: '2' }), 'qty', /1 to 5/],
    'no days': [save({ days: [] }), 'days', /at least one day/],
    'Sunday as a day': [save({ days: [1, 0] }), 'days', /Monday to Saturday/],
    'an address for Sunday': [
      save({ addressByDay: { 0: asha.addressId } }),
      'addressByDay',
      /Monday to Saturday/,
    ],
    '30 February': [save({ startDate: '2027-02-30' }), 'startDate', /real start date/],
    'a start years away': [save({ startDate: '2099-12-31' }), 'startDate', /within a year/],
    'a start in the year 9999': [save({ startDate: '9999-12-31' }), 'startDate', /real start date/],
    'an unknown bowl': [save({ type: 'soup' }), 'type', /salad or fruit/],
    'a schedule with no pass': [save({ type: 'fruit' }), 'type', /Buy a fruit pass/],
    'a retired slot': [save({ slotId: 'morning' }), 'slotId', /isn't offered/],
    'an unknown slot': [extra(jan(9), { slotId: 'midnight' }), 'slotId', /isn't offered/],
    'a very long note': [save({ riderNote: 'x'.repeat(10_000) }), 'riderNote', /140 characters/],
    "another's address": [save({ addressId: bina.addressId }), 'addressId', /your saved/],
    "another's address on one day": [
      save({ addressByDay: { 1: bina.addressId } }),
      'addressByDay',
      /your saved/,
    ],
    "an extra to another's address": [
      extra(jan(9), { addressId: bina.addressId }),
      'addressId',
      /your saved/,
    ],
    "a change to another's address": [
      change(11, { addressId: bina.addressId }),
      'addressId',
      /your saved/,
    ],
    "skipping another's delivery": [onBinas('skipDelivery'), 'deliveryId', /couldn't find/],
    "unskipping another's delivery": [onBinas('unskipDelivery'), 'deliveryId', /couldn't find/],
    "changing another's delivery": [onBinas('changeDelivery'), 'deliveryId', /couldn't find/],
    "cancelling another's delivery": [onBinas('cancelDelivery'), 'deliveryId', /couldn't find/],
    'an extra on a Sunday': [extra(jan(10)), 'date', /Sundays/],
    'an extra in the past': [extra(jan(4)), 'date', /Too late/],
    'an extra on a closed day': [extra(jan(14)), 'date', /closed.*Uttarayan/],
    'an extra after expiry': [extra('2027-03-09'), 'date', /expires on Mon 8 Mar/],
    'an extra with no pass': [extra(jan(9), { type: 'fruit' }), 'type', /no fruit credits/],
    'an extra with no credits': [() => bina.extra(jan(9)), 'qty', /No salad credits/],
    'an extra in a full slot': [extra(jan(11), { slotId: 'evening' }), 'slotId', /^Full/],
    'a change into a full slot': [change(11, { slotId: 'evening', qty: 2 }), 'slotId', /^Full/],
    'a change to a skipped day': [change(13, { qty: 2 }), undefined, /Unskip it/],
    'a pause that ends before it starts': [pause(jan(15), jan(12)), 'to', /end before it starts/],
    'a pause that is over': [pause(jan(1), jan(6)), 'to', /already passed/],
    'a pause with no schedule': [pause(jan(8), jan(9), 'fruit'), 'type', /no fruit schedule/],
  };

  const everything = () => Promise.all(BOOKS.map((name) => kitchen.all(name)));
  const before = await everything();
  for (const [title, [send, field, message]] of Object.entries(cases)) {
    await t.test(title, () =>
      assert.rejects(send, (refusal) => {
        assert.match(refusal.message, message);
        assert.equal(refusal.details.field, field);
        return true;
      }),
    );
  }
  assert.deepEqual(await everything(), before);
});
