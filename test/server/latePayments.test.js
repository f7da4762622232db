import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buyPass } from '../../dev/seed/purchases.js';
import { unpluggedProviders } from '../../functions/src/platform/providers.js';
import { paymentsContract } from '../contracts/payments.js';
import { neverAnswering } from '../support/hanging.js';
import { assertSalesBalance } from '../support/sales.js';
import { confirm, openShop, order } from '../support/shop.js';

const WELCOME = { couponCode: 'WELCOME10' };
const DOWN = { reason: 'provider-down' };
const titlesIn = async (shop) => (await shop.all('outbox')).map(({ title }) => title);

async function failedOrder(shop, details) {
  const placed = await order(shop.asha, details);
  await shop.settle(placed, 'failed');
  assert.equal((await confirm(shop.asha, placed)).status, 'failed');
  return placed;
}

const pretend = await openShop();
paymentsContract('the stand-in', { provider: pretend.providers.payments, settle: pretend.settle });

test('when the app dies after paying, the job gives the pass', async () => {
  const shop = await openShop();
  await shop.settle(await order(shop.asha), 'paid');
  shop.setClock('2027-01-07', '12:30');
  await shop.runJobs('settleOpenOrders', 'recheckFailedOrders');
  assert.deepEqual(await shop.counts('passes', 'invoices'), [1, 1]);
  assert.equal((await shop.all('payments'))[0].status, 'paid');
});

test('late money is looked for during three days', async () => {
  const shop = await openShop();
  const inTime = await failedOrder(shop);
  const tooLate = await failedOrder(shop, { productId: 'fruit-5' });
  await shop.settle(inTime, 'paid');
  shop.setClock('2027-01-10', '11:30');
  await shop.runJobs('recheckFailedOrders');
  await shop.settle(tooLate, 'paid');
  shop.setClock('2027-01-10', '11:31');
  await shop.runJobs('recheckFailedOrders');
  assert.equal((await shop.paymentOf(inTime)).status, 'paid');
  assert.equal((await shop.paymentOf(tooLate)).status, 'failed');
});

test('a retry finds that the earlier order was paid, and opens no new one', async () => {
  const shop = await openShop();
  const earlier = await failedOrder(shop);
  await shop.settle(earlier, 'paid');
  for (const details of [{}, { retryOf: earlier.orderId }]) {
    const retry = await order(shop.asha, details);
    assert.deepEqual([retry.orderId, retry.status], [earlier.orderId, 'paid']);
  }
  assert.deepEqual(await shop.counts('payments', 'passes'), [1, 1]);
});

test('when an order and its retry are both paid, both count and everyone is told', async () => {
  const shop = await openShop();
  await shop.store.update('coupons', 'WELCOME10', { maxUses: 1 });
  const earlier = await failedOrder(shop, WELCOME);
  await buyPass(shop, shop.asha, 'salad-20', WELCOME);
  await shop.settle(earlier, 'paid');
  await shop.runJobs('recheckFailedOrders');

  assert.deepEqual(await shop.counts('passes', 'invoices'), [2, 2]);
  assert.deepEqual(await shop.usesOf('WELCOME10'), { held: 0, used: 2 });
  const flagged = await shop.all('payments', { needsReview: true });
  assert.deepEqual(
    flagged.map(({ id, problem, amountPaise }) => [id, problem, amountPaise]),
    [[earlier.orderId, 'paid-twice', 304200]],
  );
  assert.ok((await titlesIn(shop)).includes('You paid twice for Salad 20'));
});

test('a second pass bought on purpose is not a double payment', async () => {
  const shop = await openShop();
  await failedOrder(shop);
  await buyPass(shop, shop.asha, 'salad-20');
  await buyPass(shop, shop.asha, 'salad-20');
  assert.deepEqual(await shop.counts('passes'), [2]);
  assert.deepEqual(await shop.all('payments', { needsReview: true }), []);
});

test('a wrong amount gives no pass, and is flagged and told', async (t) => {
  const { asha, ...shop } = await openShop();
  const placed = await order(asha, WELCOME);
  const short = async () => ({ status: 'paid', amountPaise: 100 });
  t.mock.method(shop.providers.payments, 'checkOrder', short);
  const { status, problem } = await confirm(asha, placed);
  await shop.runJobs('recheckFailedOrders');

  assert.deepEqual([status, problem], ['failed', 'wrong-amount']);
  assert.deepEqual(await shop.counts('passes', 'invoices'), [0, 0]);
  assert.deepEqual(await shop.usesOf('WELCOME10'), { held: 0, used: 0 });
  assert.equal((await shop.all('payments', { needsReview: true }))[0].receivedPaise, 100);
  assert.deepEqual(await titlesIn(shop), ["Your payment didn't match the price"]);
});

test('more money on an order under review raises the amount to return', async (t) => {
  const { asha, ...shop } = await openShop();
  const placed = await order(asha);
  for (const amountPaise of [100, 500]) {
    const checkOrder = async () => ({ status: 'paid', amountPaise });
    t.mock.method(shop.providers.payments, 'checkOrder', checkOrder);
    await confirm(asha, placed);
  }
  assert.equal((await shop.paymentOf(placed)).receivedPaise, 500);
});

test('while the provider fails, nothing is decided, retried or held for long', async (t) => {
  const { asha, ...shop } = await openShop();
  const placed = await order(asha, WELCOME);
  await shop.settle(placed, 'paid');
  const broken = () => Promise.reject(new Error('Bad gateway'));
  t.mock.method(shop.providers.payments, 'createOrder', broken);
  await assert.rejects(order(await shop.addPerson(), WELCOME), DOWN);
  t.mock.restoreAll();

  t.mock.method(shop.providers.payments, 'checkOrder', broken);
  await assert.rejects(confirm(asha, placed), DOWN);
  await assert.rejects(order(asha), DOWN);
  assert.deepEqual(await shop.counts('payments', 'passes'), [1, 0]);
  assert.deepEqual(await shop.usesOf('WELCOME10'), { held: 1, used: 0 });
  shop.setClock('2027-01-07', '12:00');
  await shop.runJobs('settleOpenOrders');
  assert.deepEqual(await shop.usesOf('WELCOME10'), { held: 0, used: 0 });

  t.mock.restoreAll();
  await shop.runJobs('recheckFailedOrders');
  assert.deepEqual(await shop.counts('passes'), [1]);
});

test("a provider that hangs doesn't hang the call", async (t) => {
  const { asha, ...shop } = await openShop();
  const placed = await order(asha);
  const newcomer = await shop.addPerson();
  for (const method of ['createOrder', 'checkOrder']) {
    t.mock.method(shop.providers.payments, method, neverAnswering(t));
  }
  await assert.rejects(confirm(asha, placed), DOWN);
  await assert.rejects(order(newcomer), DOWN);
  assert.equal((await shop.paymentOf(placed)).status, 'created');
});

test('a provider that says both paid and failed gives one pass, whichever it says first', async (t) => {
  const shop = await openShop();
  for (const answers of ['paid failed paid', 'failed paid failed'].map((all) => all.split(' '))) {
    const person = await shop.addPerson();
    const { amountPaise, ...placed } = await order(person, WELCOME);
    const checkOrder = async () => ({ status: answers.shift(), amountPaise });
    t.mock.method(shop.providers.payments, 'checkOrder', checkOrder);
    await Promise.all(answers.map(() => confirm(person, placed)));
    assert.equal((await shop.paymentOf(placed)).status, 'paid');
  }
  await assertSalesBalance(shop);
});

test('when a provider opens two orders for one request, only the one we keep is shown', async (t) => {
  const { asha, ...shop } = await openShop();
  const ids = ['first', 'second'];
  const createOrder = async () => ({ gatewayOrderId: ids.shift() });
  t.mock.method(shop.providers.payments, 'createOrder', createOrder);
  t.mock.method(shop.providers.payments, 'checkOrder', async () => ({ status: 'pending' }));
  const answers = await Promise.all(ids.map(() => order(asha, { ...WELCOME, requestId: 'one' })));
  const [kept, ...others] = await shop.all('payments');
  assert.deepEqual(others, []);
  for (const { gatewayOrderId } of answers) assert.equal(gatewayOrderId, kept.gatewayOrderId);
  await assertSalesBalance(shop);
});

test('a request that found an earlier order paid says so again when it is repeated', async () => {
  const { asha, ...shop } = await openShop();
  const placed = await order(asha);
  await shop.settle(placed, 'paid');
  for (let i = 0; i < 2; i += 1) {
    assert.equal((await order(asha, { requestId: 'again' })).orderId, placed.orderId);
  }
});

test('with no provider plugged in, buying fails closed', async () => {
  const shop = await openShop();
  shop.providers.payments = unpluggedProviders.payments;
  await assert.rejects(order(shop.asha), { message: "Payments aren't set up yet" });
  assert.deepEqual(await shop.counts('payments'), [0]);
});
