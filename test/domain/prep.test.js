import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { instantOf } from '#domain/calendar';
import { loadOf, nextStepOf, shareOut } from '#domain/fulfilment/dispatch';
import { menuGapsOf } from '#domain/menu/menuGaps';
import { areasOf, countInWords, dishesOf, idsOf, isFinal, slotsOf } from '#domain/fulfilment/prep';
import { STATUS_NAMES } from '#domain/statuses';
import { moveProblem } from '#domain/fulfilment/statusPath';

const DATE = '2027-01-08';
const CUTOFF = instantOf(DATE, '00:30');
const NOON = instantOf(DATE, '12:00');
const NEXT_DAY = instantOf('2027-01-09');
const MORNING = { slotId: 'morning', slot: { label: 'Morning', start: '09:00', end: '10:00' } };

let made = 0;
const order = (changes, place) => ({
  id: `order-${(made += 1)}`,
  date: DATE,
  type: 'salad',
  qty: 1,
  status: 'scheduled',
  slotId: 'lunch',
  slot: { label: 'Lunch', start: '12:30', end: '13:30' },
  cutoffAt: CUTOFF,
  menuItemId: null,
  riderId: 'imran',
  address: {
    area: 'Bodakdev',
    pincode: '380054',
    line1: 'Shivalik Shilp',
    floorDesk: '',
    ...place,
  },
  ...changes,
});

test('scheduled x2, extra x3, skipped x1 and cancelled x1 are 5 bowls, 2 drops', () => {
  const slots = slotsOf([
    order({ qty: 2 }),
    order({ qty: 3, isExtra: true }),
    order({ status: 'skipped' }),
    order({ status: 'cancelled' }),
  ]);
  assert.deepEqual(slots.map(countInWords), ['5 bowls, 2 drops']);
});

test('bowls are counted by dish and slot, salads first', () => {
  const chana = { menuItemId: 'chana', dish: { name: 'Chana Crunch' } };
  const dishes = dishesOf([
    order({ type: 'fruit', qty: 5 }),
    order({ ...chana, qty: 2, status: 'delivered' }),
    order({ ...chana, ...MORNING }),
    order({ ...chana, status: 'skipped' }),
  ]);
  assert.deepEqual(
    dishes.map(({ name, bowls, bySlot }) => [name, bowls, bySlot]),
    [
      ['Chana Crunch', 3, { morning: 1, lunch: 2 }],
      ["Chef's pick", 5, { lunch: 5 }],
    ],
  );
});

test('a slot is final only when the last of its cutoffs has passed', () => {
  const [slot] = slotsOf([order(), order({ cutoffAt: NOON })]);
  assert.deepEqual([isFinal(slot, NOON - 1), isFinal(slot, NOON)], [false, true]);
});

test('one building typed in several ways is one stop, with its floors in order', () => {
  const areas = areasOf([
    order({}, { area: 'Thaltej', line1: 'Titanium Square' }),
    order({}, { floorDesk: '11th floor' }),
    order({}, { area: 'bodakdev', line1: 'shivalik-shilp.', floorDesk: '2nd floor' }),
  ]);
  const [stop, ...others] = areas[0].buildings;
  assert.deepEqual([areas.map(({ name }) => name), others], [['Bodakdev', 'Thaltej'], []]);
  assert.deepEqual(
    stop.orders.map(({ address }) => address.floorDesk),
    ['2nd floor', '11th floor'],
  );
});

function movesAt(now) {
  const statuses = Object.keys(STATUS_NAMES);
  return statuses.flatMap((status) =>
    statuses
      .filter((to) => !moveProblem(order({ status }), to, now))
      .map((to) => `${status} > ${to}`),
  );
}

test('from its cutoff, a delivery moves one step forward and no other way', () => {
  assert.deepEqual(movesAt(CUTOFF - 1), []);
  assert.deepEqual(movesAt(CUTOFF), [
    'scheduled > preparing',
    'preparing > packed',
    'packed > out_for_delivery',
    'out_for_delivery > delivered',
    'out_for_delivery > failed',
  ]);
});

test('once its day is over, a delivery can only be ended', () => {
  const unfinished = ['scheduled', 'preparing', 'packed', 'out_for_delivery'];
  assert.deepEqual(
    movesAt(NEXT_DAY),
    unfinished.flatMap((status) => [`${status} > delivered`, `${status} > failed`]),
  );
});

test('the next step is for the orders furthest behind that may move', () => {
  const open = order({ cutoffAt: NOON + 1 });
  const preparing = order({ status: 'preparing' });
  const orders = [open, order({ status: 'packed' }), preparing, order({ status: 'delivered' })];
  assert.deepEqual(nextStepOf(orders, NOON), { to: 'packed', orders: [preparing] });
  assert.equal(nextStepOf([open], NOON), null);
});

test("a rider's load is their unfinished drops, by slot", () => {
  const orders = [
    order(),
    order(MORNING),
    order({ status: 'delivered' }),
    order({ riderId: 'kajal' }),
  ];
  assert.deepEqual(
    loadOf('imran', orders).map(({ label, drops }) => `${label} ${drops}`),
    ['Morning 1', 'Lunch 1'],
  );
});

test('sharing out gives each order once, splits no building, and is even to within one', () => {
  const sizes = fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 1, maxLength: 30 });
  const property = fc.property(sizes, fc.integer({ min: 1, max: 8 }), (buildings, riders) => {
    const orders = buildings.flatMap((length, i) =>
      Array.from({ length }, () => order({}, { area: `Area ${i % 4}`, line1: `Block ${i}` })),
    );
    const rounds = shareOut(orders, riders);
    const stops = rounds.flatMap((round) => [...new Set(round.map((one) => one.address.line1))]);
    assert.deepEqual(idsOf(rounds.flat()).sort(), idsOf(orders).sort());
    assert.equal(stops.length, buildings.length);
    for (const { length } of rounds) {
      assert.ok(Math.abs(length - orders.length / riders) <= Math.max(...buildings));
    }
  });
  fc.assert(property, { seed: 4 });
});

test('a menu has a gap only where bowls of the missing type are booked', () => {
  const ahead = [
    { date: '2027-01-08', salad: 4, fruit: 0 },
    { date: '2027-01-09', salad: 4, fruit: 2 },
    { date: '2027-01-11', salad: 0, fruit: 0 },
    { date: '2027-01-12', salad: 1, fruit: 1 },
  ];
  const menuDays = ahead.slice(0, 2).map(({ date }) => ({ date, itemIds: ['chana'] }));
  const gaps = menuGapsOf(ahead, { menuDays, items: [{ id: 'chana', type: 'salad' }] });
  assert.deepEqual(
    gaps.map(({ date, types }) => `${date} ${types}`),
    ['2027-01-09 fruit', '2027-01-12 salad,fruit'],
  );
});
