import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import * as fields from '#domain/fields';

const messageOf = (schema, input) => v.safeParse(schema, input).issues[0].message;

test('typed text is tidied, and a long one is refused by name', () => {
  const name = fields.text('your name', 60);
  assert.equal(v.parse(name, '\u202a Hetal\u00a0\n Shah\t'), 'Hetal Shah');
  assert.equal(v.parse(name, 'Hetal 🥗🥗'.slice(0, -1)), 'Hetal 🥗');
  assert.equal(messageOf(name, '   '), 'Enter your name');
  assert.equal(messageOf(name, 'x'.repeat(10_000)), 'Keep your name to 60 characters or fewer');
});

test('digits may be spaced, dashed, Gujarati or Devanagari', () => {
  for (const typed of ['380054', ' 380 054', '380-054', '૩૮૦૦૫૪', '३८००५४']) {
    assert.equal(v.parse(fields.digits(6, 'Six digits'), typed), '380054');
  }
});

test('a form drops unknown fields, nulls blank optional ones and names missing ones', () => {
  const schema = fields.form({
    name: fields.text('your name', 60),
    email: fields.optional(fields.email),
  });
  assert.deepEqual(v.parse(schema, { name: 'A', email: ' ', role: 'kitchen' }), {
    name: 'A',
    email: null,
  });
  assert.equal(
    v.parse(schema, { name: 'A', email: " A.D'Souza@Work.IN " }).email,
    "a.d'souza@work.in",
  );
  assert.equal(messageOf(schema, null), 'Enter your name');
});

test('a price is the same however it is typed, and passes its own check again', () => {
  const price = fields.typedRupees('the price', { min: 100, max: 10_000_000 });
  for (const typed of [
    '1,850',
    '₹1850',
    ' ₹ 1,850 ',
    'Rs. 1850/-',
    'INR 1850',
    '1850.00',
    '૧૮૫૦',
  ]) {
    assert.equal(v.parse(price, typed), 185_000, typed);
  }
  assert.equal(v.parse(price, v.parse(price, '19.99')), 1999);
  assert.equal(v.parse(price, fields.rupeesAsTyped(10_000_000)), 10_000_000);
  for (const sent of ['18,50', '18 50', '1.999', '1e3', '.', '₹', 'free', 18.5, {}, [1]]) {
    assert.equal(messageOf(price, sent), 'Enter the price in rupees, like 1,850 or 99.50');
  }
  for (const typed of ['-5', '−₹5', '0', '1,00,001']) {
    assert.equal(messageOf(price, typed), 'Keep the price between ₹1 and ₹1,00,000');
  }
  assert.equal(messageOf(price, ' '), 'Enter the price');
});

test('a typed number may carry its unit, and each fault is named', () => {
  const protein = fields.typedNumber('the protein', { min: 0, max: 1500, decimals: 1 });
  for (const sent of ['12.5', '12.5 g', '12.50g', 12.5]) assert.equal(v.parse(protein, sent), 12.5);
  assert.equal(v.parse(protein, 0), 0);
  assert.equal(messageOf(protein, undefined), 'Enter the protein');
  assert.equal(messageOf(protein, '12,5'), 'Enter the protein as a number');
  assert.equal(messageOf(protein, '-1'), 'Keep the protein between 0 and 1,500');
  assert.equal(messageOf(protein, '1.25'), 'Round the protein to the nearest 0.1');
  const meals = fields.typedNumber('the meals', { min: 1, max: 100 });
  assert.equal(messageOf(meals, '2.5'), 'Enter the meals as a whole number');
});
