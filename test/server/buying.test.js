import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buyPass } from '../../dev/seed/purchases.js';
import { THURSDAY } from '../support/kitchen.js';
import { confirm, openShop, order } from '../support/shop.js';

const WELCOME = { couponCode: 'WELCOME10' };
const quote = (person, couponCode, productId = 'salad-20') =>
  person.call('quoteOrder', { productId, couponCode });
const numbersIn = async (shop) => (await shop.all('invoices')).map(({ number }) => number).sort();

test('a payment gives one pass, invoice and message, however often it is confirmed', async () => {
  const shop = await openShop();
  const asha = await shop.addPerson({ email: 'asha@example.com' });
  const company = { companyName: ' Mehta & Sons ', gstin: '27 aapfu 0939 f1zv' };
  const placed = await order(asha, { couponCode: ' welcome10 ', ...company });
  assert.equal((await confirm(asha, placed)).status, 'created');
  assert.deepEqual(await shop.counts('passes', 'invoices'), [0, 0]);

  await shop.settle(placed, 'paid');
  await shop.store.update('passProducts', 'salad-20', { meals: 2, pricePaise: 1, active: false });
  const [paid, twin] = await Promise.all([confirm(asha, placed), confirm(asha, placed)]);
  assert.equal(twin.passId, paid.passId);
  assert.equal((await confirm(asha, placed, { gaveUp: true })).status, 'paid');

  assert.deepEqual(await shop.counts('passes', 'invoices', 'outbox'), [1, 1, 1]);
  assert.deepEqual(await shop.usesOf('WELCOME10'), { held: 0, used: 1 });
  assert.equal((await shop.store.get('passes', paid.passId)).creditsLeft, 20);
  assert.deepEqual(await shop.store.get('invoices', paid.invoiceId), {
    id: paid.invoiceId,
    userId: asha.uid,
    paymentId: placed.orderId,
    number: 'KT/26-27/000001',
    issuedAt: THURSDAY,
    seller: {
      name: 'Katori Foods LLP',
      address: '12 Sindhu Bhavan Road, Bodakdev, Ahmedabad 380054',
      gstin: '24AAKFK0000K1ZT',
      fssai: '10726000000001',
    },
    buyer: {
      name: 'Asha Mehta',
      phone: asha.phone,
      email: 'asha@example.com',
      address: null,
      companyName: 'Mehta & Sons',
      gstin: '27AAPFU0939F1ZV',
    },
    item: { type: 'salad', name: 'Salad 20', meals: 20, validityDays: 60 },
    sac: '996331',
    placeOfSupply: { state: 'Gujarat', code: '24' },
    reverseCharge: false,
    pricePaise: 338000,
    discountPaise: 33800,
    couponCode: 'WELCOME10',
    totalPaise: 304200,
    gstPercent: 5,
    taxablePaise: 289714,
    cgstPaise: 7243,
    sgstPaise: 7243,
    gstPaise: 14486,
    pdfUrl: `invoiceFiles/${paid.invoiceId}`,
    sentAt: null,
  });
});

test('a repeated request gives the first order and holds one coupon use', async () => {
  const { asha, ...shop } = await openShop();
  const request = { ...WELCOME, requestId: 'once' };
  const first = await order(asha, request);
  assert.equal((await order(asha, request)).orderId, first.orderId);
  assert.deepEqual(await shop.usesOf('WELCOME10'), { held: 1, used: 0 });
  assert.notEqual((await order(await shop.addPerson(), request)).orderId, first.orderId);
});

test('a refused order names its cause and writes nothing', async () => {
  const { asha, ...shop } = await openShop();
  await shop.store.update('passProducts', 'fruit-5', { active: false });
  for (const [details, message] of [
    [{ productId: 'fruit-5' }, /no longer on sale/],
    [{ productId: '../users/x' }, /Choose a pass/],
    [{ requestId: undefined }, /has no id/],
    [{ couponCode: 'NOPE' }, /don't know that code/],
    [{ couponCode: 'DIWALI15' }, /expired on 8 Nov 2026/],
    [{ couponCode: 'TEAM200', productId: 'salad-5' }, /₹1,500 or more/],
    [{ companyName: 'Acme', gstin: '27AAPFU0939F1ZW' }, /has a typo/],
    [{ companyName: 'x'.repeat(10_000) }, /100 characters or fewer/],
    [{ shownPaise: 300000 }, /The total is now ₹3,380/],
  ]) {
    await assert.rejects(order(asha, details), message);
  }
  await assert.rejects(order(await shop.addPerson({ phone: null })), { reason: 'needs-phone' });
  await shop.store.update('settings', 'business', { fssai: null });
  await assert.rejects(order(asha), /isn't selling passes yet/);
  assert.deepEqual(await shop.counts('payments', 'devOrders'), [0, 0]);
});

test("nobody can confirm or give up someone else's order", async () => {
  const { asha, ...shop } = await openShop();
  const placed = await order(asha);
  const meddling = confirm(await shop.addPerson(), placed, { gaveUp: true });
  await assert.rejects(meddling, { reason: 'not-found' });
  assert.equal((await shop.paymentOf(placed)).status, 'created');
});

test('a once-per-user coupon survives a cancelled sheet, and is used once', async () => {
  const { asha, ...shop } = await openShop();
  const cancelled = await order(asha, WELCOME);
  assert.equal((await confirm(asha, cancelled, { gaveUp: true })).status, 'failed');
  assert.deepEqual(await shop.usesOf('WELCOME10'), { held: 0, used: 0 });

  assert.equal((await buyPass(shop, asha, 'salad-20', WELCOME)).amountPaise, 304200);
  assert.deepEqual(await shop.usesOf('WELCOME10'), { held: 0, used: 1 });
  await assert.rejects(quote(asha, 'WELCOME10'), /already used this coupon/);
});

test("a coupon's last use is held until the holder's next order or 30 idle minutes", async () => {
  const { asha, ...shop } = await openShop();
  const bela = await shop.addPerson();
  await shop.store.update('coupons', 'WELCOME10', { maxUses: 1 });
  await order(asha, WELCOME);
  await order(asha, { ...WELCOME, productId: 'fruit-10' });
  await assert.rejects(order(bela, WELCOME), /fully claimed/);

  await order(asha, { couponCode: 'TEAM200' });
  const idle = await order(bela, WELCOME);
  shop.setClock('2027-01-07', '11:59');
  await shop.runJobs('settleOpenOrders');
  assert.deepEqual(await shop.usesOf('WELCOME10'), { held: 1, used: 0 });
  shop.setClock('2027-01-07', '12:00');
  await shop.runJobs('settleOpenOrders');
  assert.deepEqual(await shop.usesOf('WELCOME10'), { held: 0, used: 0 });
  assert.deepEqual(await shop.usesOf('TEAM200'), { held: 0, used: 0 });
  assert.equal((await shop.paymentOf(idle)).status, 'failed');
});

test("a coupon lasts through its last day in India, and its order keeps that day's price", async () => {
  const { asha, ...shop } = await openShop();
  await shop.store.update('coupons', 'WELCOME10', { validTo: '2027-01-07' });
  shop.setClock('2027-01-07', '23:59');
  const placed = await order(asha, WELCOME);
  shop.setClock('2027-01-08', '00:00');
  await assert.rejects(quote(asha, 'WELCOME10'), /expired on 7 Jan 2027/);
  await shop.settle(placed, 'paid');
  const { status, amountPaise } = await confirm(asha, placed);
  assert.deepEqual([status, amountPaise], ['paid', 304200]);
});

test('guesses are capped for the day, through Apply and Pay alike', async () => {
  const { asha, ...shop } = await openShop();
  for (let i = 0; i < 10; i += 1) {
    await assert.rejects(quote(asha, `GUESS${i}`), { reason: 'bad-coupon' });
    await assert.rejects(order(asha, { couponCode: `TRY${i}` }), { reason: 'bad-coupon' });
  }
  await assert.rejects(quote(asha, 'WELCOME10'), { reason: 'too-many' });
  await assert.rejects(order(asha, WELCOME), { reason: 'too-many' });
  assert.equal((await order(asha)).amountPaise, 338000);
  shop.setClock('2027-01-08', '00:00');
  assert.equal((await quote(asha, 'WELCOME10')).discountPaise, 33800);
});

test('the 31st order of a day is refused before the provider sees it', async () => {
  const { asha, ...shop } = await openShop();
  for (let orderCount = 0; orderCount < 30; orderCount += 1) {
    // Each order is aged past the re-check period, so the next one does not re-check it.
    const { orderId } = await order(asha);
    await shop.store.update('payments', orderId, { createdAt: 0 });
  }
  await assert.rejects(order(asha), { reason: 'too-many' });
  assert.deepEqual(await shop.counts('payments', 'devOrders'), [30, 30]);
});

test('a zero total gives a pass and an invoice without the provider', async () => {
  const { asha, ...shop } = await openShop();
  const free = await order(asha, { couponCode: 'ONTHEHOUSE' });
  assert.deepEqual([free.status, free.amountPaise], ['paid', 0]);
  assert.equal((await confirm(asha, free)).passId, free.passId);
  assert.deepEqual(await shop.counts('passes', 'invoices', 'devOrders'), [1, 1, 0]);
  assert.deepEqual(await shop.usesOf('ONTHEHOUSE'), { held: 0, used: 1 });
});

test('A pays, B cancels, C pays: numbers are consecutive, and restart on 1 April', async () => {
  const shop = await openShop();
  const [a, b, c] = await shop.addCrowd(3);
  shop.setClock('2027-03-31', '23:59');
  await buyPass(shop, a, 'salad-5');
  await confirm(b, await order(b), { gaveUp: true });
  await buyPass(shop, c, 'fruit-5');
  shop.setClock('2027-04-01', '00:00');
  await buyPass(shop, b, 'salad-20');
  assert.deepEqual(await numbersIn(shop), [
    'KT/26-27/000001',
    'KT/26-27/000002',
    'KT/27-28/000001',
  ]);
});
