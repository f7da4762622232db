import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { describe, test } from 'node:test';

/**
 * What the server counts on in a payment provider. `settle(order, outcome)` plays the customer, in the
 * vendor's sandbox: it makes a 'paid' or a 'failed' attempt on `{ orderId, gatewayOrderId }`.
 */
export function paymentsContract(name, { provider, settle }) {
  async function open(amountPaise = 304200, orderId = randomBytes(12).toString('hex')) {
    return { orderId, ...(await provider.createOrder({ orderId, amountPaise })) };
  }
  const check = (order) => provider.checkOrder(order.gatewayOrderId);

  describe(`${name} keeps the payment provider's contract`, () => {
    test('a new order has an id of its own, and is pending', async () => {
      const [one, other] = [await open(), await open()];
      assert.equal(typeof one.gatewayOrderId, 'string');
      assert.notEqual(one.gatewayOrderId, other.gatewayOrderId);
      assert.equal((await check(one)).status, 'pending');
    });

    test('a paid order reports the paise received each time, and pays for no other', async () => {
      const [paid, other] = [await open(269910), await open(269910)];
      await settle(paid, 'paid');
      for (const { status, amountPaise } of [await check(paid), await check(paid)]) {
        assert.deepEqual([status, amountPaise], ['paid', 269910]);
      }
      assert.equal((await check(other)).status, 'pending');
    });

    test('a failed order turns paid when its money arrives', async () => {
      const order = await open();
      await settle(order, 'failed');
      assert.equal((await check(order)).status, 'failed');
      await settle(order, 'paid');
      assert.equal((await check(order)).status, 'paid');
    });

    test('an order id may be opened again, and the last amount stands', async () => {
      const { orderId } = await open(338000);
      const again = await open(304200, orderId);
      await settle(again, 'paid');
      assert.equal((await check(again)).amountPaise, 304200);
    });

    test('an unknown order is an error, never a status', () =>
      assert.rejects(provider.checkOrder('order_unknown')));
  });
}
