import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { simulate } from './simulate.js';
import { stepsOf } from './steps.js';

// The emulator scans a whole collection for each query, so a long run is many small kitchens.
const STEPS_PER_KITCHEN = 250;

const [seed, steps] = [process.env.SEED ?? 1, process.env.STEPS ?? STEPS_PER_KITCHEN].map(Number);
assert.ok([seed, steps].every(Number.isInteger) && steps > 0, 'SEED and STEPS are whole numbers');

describe('months of random business lose nothing', { concurrency: 6 }, () => {
  for (let done = 0; done < steps; done += STEPS_PER_KITCHEN) {
    const ownSeed = seed + done / STEPS_PER_KITCHEN;
    const count = Math.min(STEPS_PER_KITCHEN, steps - done);
    test(`SEED=${ownSeed} STEPS=${count}`, async (t) => {
      const accepted = await simulate(stepsOf(ownSeed, count));
      t.diagnostic(`${accepted.length} acts of ${new Set(accepted).size} kinds were accepted`);
      // A server that refused everything would balance too.
      assert.ok(count < STEPS_PER_KITCHEN || accepted.length > count / 3);
    });
  }
});
