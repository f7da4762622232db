import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import * as fields from '#domain/fields';

const messageOf = (schema, input) => v.safeParse(schema, input).issues[0].message;

test('typed text is tidied, and a long one is refused by name', () => {
  const name = fields.text('your name', 60);
  assert.equal(v.parse(name, '\u202a Hetal\u00a0\n Shah\t'), 'Hetal Shah');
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
