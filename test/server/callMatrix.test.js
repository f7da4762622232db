import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { inspect } from 'node:util';
import * as v from 'valibot';
import { Refusal } from '#domain/refusal';
import { callerWith } from '../../dev/seed/people.js';
import { definitions } from '../../functions/src/definitions.js';
import { addEveryone, callRowsFor } from '../support/callRows.js';
import { openKitchen } from '../support/kitchen.js';
import { rehearsalOn } from '../support/writes.js';

const nested = (wrap) => Array.from({ length: 20_000 }).reduce(wrap, 'deep');

const NEVER_RIGHT = [
  'x'.repeat(200_000),
  '9'.repeat(200_000),
  Array(20_000).fill('x'),
  nested((inner) => [inner]),
  nested((inner) => ({ inner })),
  { toString: 1, valueOf: 1, length: 1e9 },
];

// Each of these is right for some field, so it may be accepted.
const ODD = [
  ...[undefined, null, true, 0, -1, 0.5, 1e308, [], [null], {}],
  ...['', 'constructor', '__proto__', '../users/person-1', 'nul\0', 'half \ud83d'],
  ...['0000-01-01', '9999-12-31', ['9999-12-31']],
];

// A wrong guess at a code or a coupon is counted, though it is refused.
const GUESS_COUNTERS = ['dailyCaps', 'signInCodes'];

const kitchen = await openKitchen();
const cast = await addEveryone(kitchen);
const rows = await callRowsFor(kitchen, cast);

// No call here changes a record, so thousands of them needn't each fetch their caller's profile.
const fetched = {};
const get = (name, id) => (fetched[`${name}/${id}`] ??= kitchen.store.get(name, id));

/** Gives 'accepted' or the refusal's reason. Any other error fails, as does a refusal that wrote. */
async function rehearse(name, token, data) {
  const store = rehearsalOn({ ...kitchen.store, get });
  try {
    await callerWith({ ...kitchen.backend, store }, token)(name, data);
    return 'accepted';
  } catch (error) {
    const written = store.written.filter((collection) => !GUESS_COUNTERS.includes(collection));
    if (error instanceof Refusal && !written.length) return error.reason;
    const sent = inspect(data, { maxStringLength: 40, maxArrayLength: 3 });
    throw new Error(`${name} wrote [${written}] and failed, given ${sent}`, { cause: error });
  }
}

/** Every field that `schema` looks for, the optional ones too. */
function fieldsOf(schema) {
  const fields = new Set();
  v.safeParse(schema, new Proxy({}, { get: (_, field) => void fields.add(field) }));
  return fields;
}

test('every callable has a row', () =>
  assert.deepEqual(Object.keys(rows).sort(), Object.keys(definitions.calls).sort()));

for (const [name, [allowed, input]] of Object.entries(rows)) {
  const schema = definitions.calls[name].input;
  const inputFor = (token) => ({
    requestId: 'one',
    ...(typeof input === 'function' ? input(token) : input),
  });

  describe(name, () => {
    test(`is for ${allowed.join(', ')}`, async () => {
      for (const [who, token] of Object.entries(cast.tokens)) {
        const barred = ['signedOut', 'byPassword'].includes(who)
          ? /^signed-out$/
          : /^not-(allowed|found)$/;
        const outcome = await rehearse(name, token, inputFor(token));
        assert.match(outcome, allowed.includes(who) ? /^accepted$/ : barred, `${who}: ${outcome}`);
      }
    });

    test('stands up to malformed, oversized and deeply nested input', async () => {
      const token = cast.tokens[allowed[0]];
      const send = (data) => rehearse(name, token, data);
      if (!schema) return assert.equal(await send(NEVER_RIGHT), 'accepted');

      for (const whole of [...NEVER_RIGHT, ...ODD]) await send(whole);
      const fields = fieldsOf(schema);
      assert.ok(fields.size);
      for (const field of fields) {
        const sendWith = (value) => send({ ...inputFor(token), [field]: value });
        for (const value of ODD) await sendWith(value);
        for (const [i, value] of NEVER_RIGHT.entries()) {
          assert.equal(await sendWith(value), 'bad-input', `${field} took NEVER_RIGHT[${i}]`);
        }
      }
    });
  });
}
