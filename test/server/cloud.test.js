import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Refusal } from '#domain/refusal';
import { createFunctions } from '../../functions/src/createFunctions.js';
import { openKitchen } from '../support/kitchen.js';

const { backend } = await openKitchen({ catalogue: false });

/** Wraps `run` as a deployed callable, and calls it with the request `headers`. */
function callWrapped(run, headers = {}) {
  const definitions = { calls: { example: { access: 'anyone', run } } };
  const { example } = createFunctions(backend, { definitions });
  return example.run({ rawRequest: new Map(Object.entries(headers)) });
}

test("a caller's address is the last X-Forwarded-For entry", async () => {
  const headers = { 'x-forwarded-for': '192.0.2.1, 203.0.113.7' };
  assert.equal((await callWrapped(({ ip }) => ({ ip }), headers)).ip, '203.0.113.7');
});

test('a refusal reaches the client with its message, reason and field', async () => {
  const refusal = new Refusal('bad-input', 'Enter your name', { field: 'name' });
  await assert.rejects(
    callWrapped(() => Promise.reject(refusal)),
    {
      code: 'invalid-argument',
      details: { reason: 'bad-input', message: 'Enter your name', field: 'name' },
    },
  );
});

test('schedules are booked at 06:00, and reminders are sent at 19:00', () => {
  const { bookSchedules, remindOfCutoffs } = createFunctions(backend);
  assert.equal(bookSchedules.__endpoint.scheduleTrigger.schedule, 'every day 06:00');
  assert.equal(remindOfCutoffs.__endpoint.scheduleTrigger.schedule, 'every day 19:00');
});
