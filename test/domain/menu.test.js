import assert from 'node:assert/strict';
import { test } from 'node:test';
import { endOfDate, instantOf } from '#domain/calendar';
import { avoidedInWords, bookedClashes, clashOf } from '#domain/menu/clashes';
import {
  bookingMarks,
  dateToBook,
  factsAbout,
  hasUsablePass,
  menuOn,
  servingDatesOf,
} from '#domain/menu/menu';
import { daysWorthBooking, isHighProtein, mismatchOf } from '#domain/menu/menuFilters';

const [WED, THU, FRI, SAT] = ['2027-01-06', '2027-01-07', '2027-01-08', '2027-01-09'];
const tikka = { id: 'tikka', type: 'salad', proteinG: 29, jain: false, allergens: ['milk', 'soy'] };
const berry = { id: 'berry', type: 'fruit', proteinG: 4, jain: true, allergens: [] };
const kitchen = {
  items: [berry, tikka],
  menuDays: [WED, THU, FRI].map((date) => ({ date, itemIds: ['berry', 'deleted', 'tikka'] })),
  closedDays: [{ date: FRI, reason: 'Flood' }],
  deliveries: [],
};

test('a day lists its salad first, and nothing when closed or unpublished', () => {
  assert.deepEqual(
    [THU, FRI, SAT].map((date) => menuOn(date, kitchen).dishes),
    [[tikka, berry], [], []],
  );
  assert.equal(menuOn(FRI, kitchen).closed.reason, 'Flood');
  assert.deepEqual(servingDatesOf(tikka, kitchen, THU), [THU]);
});

test('one dish must pass every filter, on a day that has not gone', () => {
  const days = [WED, THU, FRI].map((date) => menuOn(date, kitchen));
  const picked = (...filters) => daysWorthBooking(days, filters, THU).map(({ date }) => date);
  assert.deepEqual(picked('protein', 'nuts'), [THU]);
  assert.deepEqual(picked('protein', 'jain'), []);
  assert.equal(mismatchOf(tikka, ['protein', 'milk']), 'Has dairy');
  assert.equal(mismatchOf(tikka, []), null);
  assert.deepEqual(
    [17.4, 17.5].map((proteinG) => isHighProtein({ proteinG })),
    [false, true],
  );
});

test('marks add up bowls, and leave out those that will not come', () => {
  const of = (type, status, qty) => ({ type, status, qty });
  const never = ['skipped', 'cancelled', 'failed'].map((status) => of('salad', status, 1));
  assert.deepEqual(bookingMarks(never), []);
  const day = [
    ...never,
    of('salad', 'scheduled', 2),
    of('salad', 'packed', 1),
    of('fruit', 'delivered', 1),
  ];
  assert.deepEqual(
    bookingMarks(day).map(({ label }) => label),
    ['3 salads booked', '1 fruit bowl delivered'],
  );
});

test('the date offered is the wanted one until its cutoff passes or it fills', () => {
  const slots = [{ id: 'lunch', start: '12:30', cutoffHoursBefore: 12, capacity: 1, active: true }];
  const at = (time, slotLoads) => ({ slots, slotLoads, now: instantOf(FRI, time) });
  assert.equal(dateToBook([FRI, SAT], at('00:29'), SAT), SAT);
  assert.equal(dateToBook([FRI, SAT], at('00:29'), 'not a date'), FRI);
  assert.equal(dateToBook([FRI, SAT], at('00:30'), FRI), SAT);
  assert.equal(
    dateToBook([FRI, SAT], at('00:30', [{ date: SAT, slotId: 'lunch', count: 1 }])),
    null,
  );
});

test('a pass is usable while it is good and has a credit free or on the schedule', () => {
  const now = instantOf(THU, '11:30');
  const pass = {
    id: 'p',
    type: 'salad',
    status: 'active',
    creditsLeft: 1,
    expiresAt: endOfDate(FRI),
  };
  const booked = {
    type: 'salad',
    status: 'scheduled',
    cutoffAt: now + 1,
    draws: [{ passId: 'p', credits: 1 }],
  };
  const usable = (change, deliveries = [], date = FRI) =>
    hasUsablePass({ passes: [{ ...pass, ...change }], deliveries }, { type: 'salad', date }, now);
  assert.equal(usable({}), true);
  assert.equal(usable({}, [], SAT), false);
  assert.equal(usable({ type: 'fruit' }), false);
  assert.equal(usable({ creditsLeft: 0 }, [{ ...booked, isExtra: true, scheduleId: null }]), false);
  assert.equal(usable({ creditsLeft: 0 }, [{ ...booked, isExtra: false, scheduleId: 's' }]), true);
});

test('fruit facts match whatever the case, once each', () => {
  const facts = [{ name: 'Kiwi' }, { name: 'Mango' }];
  assert.deepEqual(factsAbout({ fruitNames: ['mango', 'Jamun', 'MANGO'] }, facts), [facts[1]]);
});

test('a clash names only what the person avoids', () => {
  const person = (avoid, jainOnly = false) => ({ avoid, jainOnly });
  assert.equal(clashOf(tikka, person(['soy', 'nuts'])), 'Contains soy');
  assert.equal(clashOf(tikka, person([], true)), 'Not Jain');
  assert.equal(
    clashOf(tikka, person(['milk', 'soy'], true)),
    'Contains milk and soy, and is not Jain',
  );
  assert.equal(clashOf(berry, person(['milk'], true)), null);
  assert.equal(avoidedInWords(person(['milk', 'soy'], true)), 'Jain food only · No milk, soy');
  assert.equal(avoidedInWords(person([])), null);
});

test('only a known dish that is still to come is a booked clash', () => {
  const deliveries = [
    ...['scheduled', 'packed', 'skipped', 'delivered'].map((status) => ({ status, dish: tikka })),
    { status: 'scheduled', dish: null },
  ];
  assert.deepEqual(
    bookedClashes(deliveries, { avoid: ['milk'] }).map(({ status }) => status),
    ['scheduled', 'packed'],
  );
});
