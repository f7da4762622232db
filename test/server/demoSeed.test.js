import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSettableClock } from '../../dev/functions/standIns/clock.js';
import { withProviders } from '../../dev/functions/devBackend.js';
import { isSeeded, seedDemoKitchen } from '../../dev/seed/index.js';
import { openKitchen, THURSDAY } from '../support/kitchen.js';

async function openEmptyBackend() {
  const { backend } = await openKitchen({ catalogue: false });
  return withProviders(backend, { clock: createSettableClock(backend.store) });
}

test('a completed seed counts as seeded', async () => {
  const backend = await openEmptyBackend();

  await seedDemoKitchen(backend, THURSDAY);

  assert.equal(await isSeeded(backend), true);
});

test('an interrupted seed does not count as seeded', async (t) => {
  const backend = await openEmptyBackend();
  t.mock.method(backend.auth, 'createUser', () => Promise.reject(new Error('Interrupted')));

  await assert.rejects(seedDemoKitchen(backend, THURSDAY), /Interrupted/);

  assert.equal(await isSeeded(backend), false);
});
