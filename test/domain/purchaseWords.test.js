import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#domain/calendar';
import { purchaseInWords } from '#domain/billing/purchaseWords';

test('a failed order promises a late pass only while its money is still looked for', () => {
  const failed = { status: 'failed', createdAt: 0 };
  assert.match(purchaseInWords(failed, 3 * DAY).note, /will appear by itself/);
  assert.deepEqual(purchaseInWords(failed, 3 * DAY + 1), { state: 'failed' });
});

test('money that needs the kitchen says what happened and who has it', () => {
  const short = {
    status: 'failed',
    problem: 'wrong-amount',
    receivedPaise: 9900,
    needsReview: true,
  };
  assert.deepEqual(purchaseInWords(short, 0), {
    state: 'mismatch',
    note: 'We received ₹99, so there is no pass. The kitchen has been told.',
  });
  assert.deepEqual(
    purchaseInWords({ status: 'paid', problem: 'paid-twice', needsReview: false }, 0),
    {
      state: 'paid',
      note: 'You paid twice, and got a second pass. The kitchen has dealt with it.',
    },
  );
});
