import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eatenInWeek, energySharesOf, nutritionLine, recentMondays } from '#domain/menu/nutrition';
import { weekInWords } from '#domain/wording';

const dish = { calories: 400, proteinG: 18.4, carbsG: 40, fatG: 10, fiberG: 9.5 };
const delivery = (date, more) => ({ date, status: 'delivered', qty: 1, dish, ...more });

test('a week counts one bowl of each delivered order, and rounds only the total', () => {
  const deliveries = [
    delivery('2027-01-02'),
    delivery('2027-01-04', { qty: 5 }),
    delivery('2027-01-05', { dish: null }),
    ...['skipped', 'failed', 'cancelled', 'packed'].map((status) =>
      delivery('2027-01-06', { status }),
    ),
    delivery('2027-01-09'),
    delivery('2027-01-11'),
  ];
  const { deliveries: counted, ...totals } = eatenInWeek(deliveries, '2027-01-07');
  assert.deepEqual(totals, { monday: '2027-01-04', calories: 800, proteinG: 37, fiberG: 19 });
  assert.equal(counted.length, 3);
  assert.equal(eatenInWeek(deliveries, '2027-01-10').calories, 400);
  assert.equal(eatenInWeek([], '2027-01-07').proteinG, 0);
});

test('recent weeks run across the new year and are named from today', () => {
  assert.deepEqual(
    recentMondays('2027-01-07', 3).map((monday) => weekInWords(monday, '2027-01-07')),
    ['Week of 21 Dec', 'Last week', 'This week'],
  );
});

test('the ring weighs fat at 9 kcal a gram, and has no parts for a dish with no figures', () => {
  assert.deepEqual(energySharesOf({ proteinG: 9, carbsG: 0, fatG: 4 }), [
    { field: 'proteinG', share: 0.5 },
    { field: 'fatG', share: 0.5 },
  ]);
  assert.deepEqual(energySharesOf({ proteinG: 0, carbsG: 0, fatG: 0 }), []);
});

test('a dish reads in whole numbers, each kept with its unit', () => {
  assert.equal(nutritionLine(dish).replaceAll('\u00a0', '_'), '400_kcal_· 18_g_protein');
});
