import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  arrivalOf,
  isFresh,
  kmBetween,
  realTimeOf,
  riderInWords,
} from '#domain/fulfilment/arrival';
import { instantOf, MINUTE, SECOND } from '#domain/calendar';
import { bagOf, neighboursOf, roundsOf } from '#domain/fulfilment/drops';
import { idsOf } from '#domain/fulfilment/prep';
import { timeRange } from '#domain/wording';
import { DESK, UP_THE_ROAD } from '../support/ride.js';

const DATE = '2027-01-07';
const NOON = instantOf(DATE, '12:00');
const SLOTS = {
  lunch: { start: '12:30', end: '13:30' },
  morning: { start: '09:00', end: '10:00' },
};

describe('arrival', () => {
  function told(rider, address = DESK, now = NOON) {
    const arrival = arrivalOf({ date: DATE, slot: SLOTS.lunch, address }, rider, now);
    return `${arrival.label} ${timeRange(arrival)}`;
  }

  test('a degree of longitude is shorter than one of latitude', () => {
    assert.equal(kmBetween(DESK, UP_THE_ROAD).toFixed(2), '3.00');
    assert.equal(kmBetween(DESK, { ...DESK, lng: DESK.lng + 0.1 }).toFixed(1), '10.2');
  });

  test('is the straight line times 1.4 at 18 km/h, and widens with other drops up to a limit', () => {
    assert.equal(told(UP_THE_ROAD), 'Arriving 12:14 – 12:19 pm');
    assert.equal(told({ ...UP_THE_ROAD, otherDrops: 3 }), 'Arriving 12:14 – 12:31 pm');
    assert.equal(told({ ...UP_THE_ROAD, otherDrops: 80 }), 'Arriving 12:14 – 12:59 pm');
    assert.equal(told(DESK), 'Arriving 12:01 – 12:06 pm');
  });

  test("is the slot's window with no position or no pin", () => {
    assert.equal(told(null), 'Expected 12:30 – 1:30 pm');
    assert.equal(told(UP_THE_ROAD, { lat: null, lng: null }), 'Expected 12:30 – 1:30 pm');
    assert.equal(told(null, DESK, instantOf(DATE, '13:31')), 'Was due 12:30 – 1:30 pm');
  });

  test('says how far the rider is', () => {
    assert.deepEqual(
      [4.21, 0.97, 0.42, 0.1, undefined].map((km) => riderInWords('Imran', km)),
      ['is 4.2 km away', 'is 1 km away', 'is 400 m away', 'is almost there', 'has your order'].map(
        (words) => `Imran ${words}`,
      ),
    );
  });
});

describe('a position', () => {
  test('is shown for two minutes, and never from outside the city', () => {
    const position = { ...DESK, at: NOON };
    assert.equal(isFresh(position, NOON + 2 * MINUTE), true);
    assert.equal(isFresh(position, NOON + 2 * MINUTE + 1), false);
    assert.equal(isFresh({ lat: 0, lng: 0, at: NOON }, NOON), false);
    assert.equal(isFresh(null, NOON), false);
  });

  test('keeps its age whether the phone is fast or slow, and whichever clock stamped it', () => {
    for (const error of [0, 10 * MINUTE, -10 * MINUTE]) {
      const clocks = { realNow: NOON, phoneNow: NOON + error };
      for (const clock of Object.values(clocks)) {
        assert.equal(realTimeOf(clock - 40 * SECOND, clocks), NOON - 40 * SECOND);
      }
    }
  });
});

describe("a rider's day", () => {
  const drop = (id, slotId, line1, floorDesk, changes) => ({
    id,
    slotId,
    slot: SLOTS[slotId],
    type: 'salad',
    qty: 1,
    status: 'packed',
    address: { line1, floorDesk, area: 'Bodakdev' },
    ...changes,
  });
  const drops = [
    drop('tenth', 'lunch', 'Shivalik Shilp', '10th floor'),
    drop('unready', 'lunch', 'Aaron Spectra', '', { status: 'preparing', type: 'fruit' }),
    drop('early', 'morning', 'Shivalik Shilp', '1st floor'),
    drop('third', 'lunch', 'shivalik  shilp.', '3rd floor', { qty: 2 }),
    drop('out', 'lunch', 'Zion Z1', '', { status: 'out_for_delivery' }),
  ];

  test('goes by slot, then building however typed, then floor, with the unready last', () => {
    assert.deepEqual(
      roundsOf(drops).map(({ buildings }) => buildings.map(({ orders }) => idsOf(orders))),
      [[['early']], [['out'], ['third', 'tenth'], ['unready']]],
    );
  });

  test('neighbours share a building and a slot', () => {
    assert.deepEqual(idsOf(neighboursOf(drops[0], drops)), ['third']);
    assert.deepEqual(neighboursOf(drops[0], drops.slice(1)), []);
  });

  test('the bag counts bowls by type', () => {
    assert.deepEqual(bagOf(drops), ['5 salads', '1 fruit bowl']);
    assert.deepEqual(bagOf([drops[0]]), ['1 salad']);
  });
});
