import assert from 'node:assert/strict';
import { test } from 'node:test';
import { invoiceNumber } from '#domain/billing/invoiceRecord';
import { confirm, openShop, order } from '../support/shop.js';

const shop = await openShop();
const crowd = await shop.addCrowd(50);

const refusalsAmong = async (calls) =>
  (await Promise.allSettled(calls)).flatMap(({ reason }) => reason?.message ?? []);

test("of 50 customers after a coupon's last 5 uses, 45 are told before paying", async () => {
  await shop.store.update('coupons', 'WELCOME10', { used: 495 });
  const orders = crowd.map((person) => order(person, { couponCode: 'WELCOME10' }));
  const refusals = await refusalsAmong(orders);
  assert.deepEqual(refusals, Array(45).fill('This coupon has been fully claimed'));
  assert.deepEqual(await shop.usesOf('WELCOME10'), { held: 5, used: 495 });
  assert.equal((await shop.all('payments', { couponCode: 'WELCOME10' })).length, 5);
});

test('50 payments at once get 50 passes and consecutive invoice numbers', async () => {
  const orders = await Promise.all(crowd.map((person) => order(person, { productId: 'fruit-5' })));
  await Promise.all(orders.map((placed) => shop.settle(placed, 'paid')));
  assert.deepEqual(await refusalsAmong(crowd.map((person, i) => confirm(person, orders[i]))), []);
  assert.deepEqual(
    (await shop.all('invoices')).map(({ number }) => number).sort(),
    crowd.map((_, i) => invoiceNumber('26-27', i + 1)),
  );
  assert.deepEqual(await shop.counts('passes'), [50]);
});

test('one customer on two phones gets a once-per-user free pass once', async () => {
  const { asha, counts } = await openShop();
  const orders = ['salad-5', 'fruit-5'].map((productId) =>
    order(asha, { productId, couponCode: 'ONTHEHOUSE' }),
  );
  assert.deepEqual(await refusalsAmong(orders), ["You've already used this coupon"]);
  assert.deepEqual(await counts('passes', 'invoices'), [1, 1]);
});
