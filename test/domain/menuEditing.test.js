import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import { canCancelForClash } from '#domain/booking/deliveryChanges';
import { dishOf } from '#domain/bowls';
import { effectOfClosing } from '#domain/catalog/closedDays';
import { copyWeek, deleteDish, planDish, saveDish } from '#domain/menuEditing/changes';
import { catchUp } from '#domain/menuEditing/following';
import { dishInput } from '#domain/menuEditing/inputs';
import {
  dishesMatching,
  dishesShowing,
  fruitsWithNoFact,
  planOf,
} from '#domain/menuEditing/overview';
import { SPROUT_CHAAT } from '../support/menuEditor.js';
import { jan } from '../support/paperBook.js';

const dish = (id, type = 'salad') => ({ ...SPROUT_CHAAT, id, name: id, type, fruitNames: [] });
const day = (date, ...itemIds) => ({ date: jan(date), itemIds });
const menu = {
  today: jan(7),
  items: [dish('chana'), dish('tofu'), dish('anar', 'fruit')],
  menuDays: [day(4, 'chana', 'anar'), day(7, 'tofu'), day(8, 'chana', 'anar'), day(11, 'tofu')],
  closedDays: [{ date: jan(14), reason: 'Uttarayan' }],
};
const parse = (changes) => v.safeParse(dishInput, { ...SPROUT_CHAAT, requestId: 'r', ...changes });

test('a dish is read as people type it, and reads the same again on the server', () => {
  const { output } = parse({
    name: '  Sprout   Chaat ',
    ingredients: 'moong sprouts,, Tomato\n tomato; dressing (lemon, oil),',
    servingG: '320 g',
    calories: '290kcal',
    allergens: ['soy', 'milk', 'soy'],
  });
  assert.deepEqual(output.ingredients, ['Moong sprouts', 'Tomato', 'Dressing (lemon, oil)']);
  assert.deepEqual([output.name, output.servingG, output.calories], ['Sprout Chaat', 320, 290]);
  assert.deepEqual(output.allergens, ['milk', 'soy']);
  assert.deepEqual(v.parse(dishInput, output), output);
});

test('a bad value gets a message at its own field', () => {
  for (const [field, value, message] of [
    ['name', ' ', /Enter the name/],
    ['ingredients', ' , ', /Enter the ingredients/],
    ['ingredients', `Tomato, ${'x'.repeat(61)}`, /each ingredient to 60/],
    ['calories', '90000', /between 1 and 2,000/],
    ['proteinG', '-4', /between 0 and 300/],
    ['fatG', 'lots', /as a number/],
    ['servingG', '60', /add up to more/],
    ['allergens', undefined, /allergens/],
    ['photoUrl', 'photo/a/b', /Choose a photo/],
  ]) {
    const [issue] = parse({ [field]: value }).issues;
    assert.equal(v.getDotPath(issue), field);
    assert.match(issue.message, message);
  }
});

test('a day holds one bowl of each type', () => {
  const plan = (itemId) => planDish(menu, { date: jan(8), type: 'salad', itemId }).days;
  assert.deepEqual(plan('tofu'), [day(8, 'anar', 'tofu')]);
  assert.deepEqual(plan(null), [day(8, 'anar')]);
  assert.throws(() => plan('anar'), /not a salad/);
  assert.throws(() => plan('missing'), /deleted/);
});

test('only an open delivery day of the coming year can be planned', () => {
  const refusals = { 6: /has passed/, 10: /Sundays/, 14: /closed/, 400: /coming year/ };
  for (const [date, message] of Object.entries(refusals)) {
    const bowl = { date: jan(Number(date)), type: 'salad', itemId: 'tofu' };
    assert.throws(() => planDish(menu, bowl), message);
  }
});

test('a copied week fills gaps, replaces only when asked, and spares past and closed days', () => {
  const copy = (from, to, replace) =>
    copyWeek(menu, { from: jan(from), to: jan(to), replace }).days;
  assert.deepEqual(copy(4, 11), [day(11, 'tofu', 'anar'), day(15, 'chana', 'anar')]);
  assert.deepEqual(copy(4, 11, true)[0], day(11, 'chana', 'anar'));
  assert.deepEqual(copy(11, 4, true), []);
});

test('a dish keeps its name to itself, and its type while it is planned', () => {
  const save = (changes) => saveDish(menu, parse({ id: 'chana', ...changes }).output).days;
  assert.throws(() => save({ name: 'TOFU' }), /Another dish has this name/);
  assert.throws(() => save({ type: 'fruit' }), /Take it off its days/);
  assert.deepEqual(save({ type: 'fruit', dropDates: [jan(4), jan(8)], addDates: [jan(11)] }), [
    day(8, 'anar'),
    day(11, 'tofu', 'chana'),
  ]);
});

test('a planned dish is deleted only with a replacement of its type, and past days stay', () => {
  const remove = (replacementId) => deleteDish(menu, { itemId: 'chana', replacementId });
  for (const wrong of [null, 'anar', 'chana']) assert.throws(() => remove(wrong), /Fri 8 Jan/);
  assert.deepEqual(remove('tofu').days, [day(8, 'anar', 'tofu')]);
});

test('the planner counts the bowls booked on open days with no dish', () => {
  const bookings = [11, 12, 14].map((date) => ({ date: jan(date), salad: date, fruit: 0 }));
  const { wanted, planned, waiting } = planOf(menu, [11, 12, 14].map(jan), bookings);
  assert.deepEqual([wanted, planned, waiting], [4, 1, 12]);
});

test('dishes are found by name or ingredient, and fruits by any case', () => {
  assert.deepEqual(dishesMatching(menu.items, ' MOONG, tof'), [dish('tofu')]);
  const bowls = [{ fruitNames: ['Kiwi', 'Apple'] }, { fruitNames: ['Kiwi'] }];
  assert.deepEqual(fruitsWithNoFact(bowls, [{ name: 'APPLE' }]), ['Kiwi']);
  assert.deepEqual(dishesShowing({ name: 'APPLE' }, bowls), [bowls[0]]);
});

test('a customer is told, and may cancel, only for a clash that is new since their cutoff', () => {
  const customer = { avoid: ['milk', 'nuts'], jainOnly: true };
  const booked = { ...dish('chana'), allergens: ['milk'] };
  const delivery = {
    id: 'd',
    type: 'salad',
    date: jan(8),
    qty: 1,
    status: 'scheduled',
    menuItemId: 'chana',
    dish: dishOf(booked),
    dishSetAt: 1,
    cutoffAt: 10,
  };
  for (const [changes, now, expected] of [
    [{ id: 'tofu' }, 10, true],
    [{ id: 'tofu' }, 9, false],
    [{ id: 'tofu', allergens: [] }, 10, false],
    [{ calories: 300 }, 10, false],
    [{ allergens: ['milk', 'soy'] }, 10, false],
    [{ allergens: ['milk', 'nuts'] }, 10, true],
    [{ jain: false }, 10, true],
  ]) {
    const { fields, message } = catchUp(delivery, [{ ...booked, ...changes }], customer, now);
    const mayCancel = canCancelForClash({ ...delivery, ...fields }, customer);
    assert.deepEqual([Boolean(message), mayCancel], [expected, expected], JSON.stringify(changes));
  }
});

test('closing refunds only what is still in the kitchen', () => {
  const statuses = ['scheduled', 'packed', 'skipped', 'out_for_delivery', 'delivered'];
  const deliveries = statuses.map((status) => ({ status, userId: 'asha', qty: 2 }));
  assert.deepEqual(effectOfClosing(deliveries), {
    deliveries: 2,
    customers: 1,
    credits: 4,
    sent: 1,
  });
});
