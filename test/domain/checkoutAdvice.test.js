import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findRecentOrder } from '#domain/billing/recentOrder';
import { describePace } from '#domain/booking/validity';
import { instantOf, MINUTE } from '#domain/calendar';

const NOW = instantOf('2027-01-07', '11:30');

const createPayment = (ageMinutes, fields) => ({
  productId: 'salad-20',
  status: 'created',
  createdAt: NOW - ageMinutes * MINUTE,
  ...fields,
});
const getRecentKind = (...payments) => findRecentOrder(payments, 'salad-20', NOW)?.kind;

test('the pace is rounded up, so that no meal would lapse', () => {
  assert.equal(
    describePace({ meals: 20, validityDays: 60 }),
    'Lasts about 7 weeks at 3 bowls a week',
  );
});

test('a pass that lasts a week or less has no pace', () => {
  assert.equal(describePace({ meals: 5, validityDays: 7 }), null);
  assert.equal(describePace({ meals: 1, validityDays: 30 }), null);
});

test('an unpaid order is recent for 30 minutes', () => {
  assert.equal(getRecentKind(createPayment(29)), 'created');
  assert.equal(getRecentKind(createPayment(30)), undefined);
});

test('a paid order is recent from the time of its payment', () => {
  assert.equal(getRecentKind(createPayment(90, { status: 'paid', paidAt: NOW })), 'paid');
});

test('failed orders and orders for other products are ignored', () => {
  const failed = createPayment(1, { status: 'failed' });
  assert.equal(getRecentKind(failed, createPayment(1, { productId: 'fruit-5' })), undefined);
});

test('a wrong amount under review takes priority at any age', () => {
  const underReview = createPayment(600, { problem: 'wrong-amount', needsReview: true });
  assert.equal(getRecentKind(createPayment(1), underReview), 'wrong-amount');
});
