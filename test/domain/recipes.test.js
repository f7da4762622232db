import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { test } from 'node:test';
import { datesFrom, isSunday, weekOf } from '#domain/calendar';
import { MENU_FILTERS } from '#domain/menu/menuFilters';
import { drawBowl } from '../../dev/art/bowl.js';
import { LOOKS } from '../../dev/art/looks.js';
import { readTable } from '../../dev/data/readTable.js';
import { menuItemOf, pictureFileOf, RECIPES } from '../../dev/menu/recipes.js';
import { recipesOn } from '../../dev/menu/rotation.js';

const ITEMS = RECIPES.map(menuItemOf);

test("a dish's figures and flags come from its grams", () => {
  const base = { Chickpeas: 100, Feta: 50 };
  const item = menuItemOf({ type: 'salad', name: 'Trial', base, finish: { Tahini: 10 } });
  assert.equal(item.servingG, 160);
  assert.equal(item.calories, Math.round(164 + 132 + 59.5));
  assert.deepEqual([item.proteinG, item.carbsG, item.fatG, item.fiberG], [17.7, 31.6, 18.6, 8.5]);
  assert.deepEqual(item.allergens, ['milk', 'sesame']);
  assert.equal(item.jain, true);
  assert.equal(menuItemOf({ base, finish: { Onion: 1 } }).jain, false);
});

test('every ingredient has all its figures, and a look unless it is a clear liquid', () => {
  const rows = readTable('ingredients.csv');
  const names = rows.map(({ name }) => name);
  assert.deepEqual([...new Set(ITEMS.flatMap((item) => item.ingredients))].sort(), names);
  for (const row of rows) {
    for (const column of ['kcal', 'protein_g', 'carbs_g', 'fat_g', 'fibre_g']) {
      assert.match(row[column], /^\d+(\.\d+)?$/, `${row.name}: ${column}`);
    }
  }
  assert.deepEqual(
    names.filter((name) => !LOOKS[name]),
    ['Honey', 'Olive oil'],
  );
});

test('every fruit has a fact', () => {
  assert.deepEqual(
    [...new Set(ITEMS.flatMap((item) => item.fruitNames))].sort(),
    readTable('fruit-facts.csv').map(({ name }) => name),
  );
});

test('every recipe has its small pictures, and always draws the same', () => {
  for (const recipe of RECIPES) {
    assert.ok(statSync(pictureFileOf(recipe, 'thumb')).size < 45_000, recipe.name);
    assert.ok(statSync(pictureFileOf(recipe, 'full')).size < 120_000, recipe.name);
  }
  assert.ok(drawBowl(RECIPES[1], 360).equals(drawBowl(RECIPES[1], 360)));
});

for (const [season, monday] of Object.entries({
  winter: '2027-01-04',
  summer: '2027-05-03',
  monsoon: '2027-08-02',
})) {
  test(`four weeks of ${season} serve 12 salads and 12 fruit bowls, none twice in a week`, () => {
    const dates = datesFrom(monday, 28).filter((date) => !isSunday(date));
    for (const date of dates) {
      assert.deepEqual(
        recipesOn(date).map(({ type }) => type),
        ['salad', 'fruit'],
      );
      assert.equal(new Set(weekOf(date).flatMap(recipesOn)).size, 12);
    }
    const served = [...new Set(dates.flatMap(recipesOn))];
    assert.equal(served.length, 24);
    assert.deepEqual(new Set(served.map((recipe) => recipe.season)), new Set([undefined, season]));
    for (const { label, suits } of Object.values(MENU_FILTERS)) {
      assert.equal(new Set(served.map(menuItemOf).map(suits)).size, 2, label);
    }
  });
}
