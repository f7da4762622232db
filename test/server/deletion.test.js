import assert from 'node:assert/strict';
import { test } from 'node:test';
import { creditFateInWords } from '#domain/booking/words';
import { DAY } from '#domain/calendar';
import { runJobs } from '../../dev/functions/runJobs.js';
import { callerWith, tokenOf } from '../../dev/seed/people.js';
import { addCustomer, openWithSchedule } from '../support/booking.js';
import { FRIDAY, openFriday } from '../support/day.js';
import { openKitchen, THURSDAY } from '../support/kitchen.js';
import { assertBooksBalance } from '../support/ledger.js';
import { addOperator } from '../support/people.js';
import { askForExport, everythingIn, failingOnce, mentioning } from '../support/privacy.js';
import { openShop, order } from '../support/shop.js';

const statusesOf = (deliveries) => deliveries.map(({ status }) => status).sort();

test('deletion says what would be lost, and cancels only what has not left the kitchen', async () => {
  const { kitchen, asha, order: lunch, sendOut, pack } = await openFriday();
  await asha.grant('fruit-5');
  await asha.schedule();
  await kitchen.setClock(FRIDAY, '03:00');
  const { deliveryId } = await asha.extra(FRIDAY, { type: 'fruit', slotId: 'evening' });
  await kitchen.setClock(FRIDAY, '12:00');
  await sendOut([lunch]);
  await pack([{ id: deliveryId }]);

  const { serverNow, passes, ...preview } = await asha.call('previewDeletion');
  assert.deepEqual(preview, {
    credits: 22,
    cancelled: 7,
    tooLate: 1,
    onTheWay: 1,
    openPayments: 0,
    obstacle: null,
  });
  assert.deepEqual(
    passes.map(({ name, credits }) => `${name}: ${credits}`),
    ['Salad 20: 18', 'Fruit 5: 4'],
  );
  assert.deepEqual(await asha.deliveries({ status: 'cancelled' }), []);

  await Promise.all([asha.call('requestDeletion'), asha.call('requestDeletion')]);
  assert.deepEqual(statusesOf(await asha.deliveries()), [
    ...Array(7).fill('cancelled'),
    'out_for_delivery',
  ]);
  assert.deepEqual([await asha.creditsLeft(), await asha.creditsLeft('fruit')], [18, 4]);
  const requests = await kitchen.all('dataRequests', { userId: asha.uid, kind: 'delete' });
  assert.deepEqual(statusesOf(requests), ['pending']);
  await assertBooksBalance(kitchen);
});

test('after a deletion request nothing is booked or sent, and the old token can do nothing', async () => {
  const { kitchen, asha } = await openWithSchedule();
  await askForExport(asha);
  await asha.call('requestDeletion');
  await assert.rejects(asha.schedule(), { message: 'This account is being deleted.' });
  await assert.rejects(askForExport(asha), { reason: 'not-allowed' });

  await kitchen.setClock('2027-01-12', '19:00');
  await kitchen.runJobs();
  assert.deepEqual(statusesOf(await asha.deliveries()), Array(6).fill('cancelled'));
  for (const collection of ['notifications', 'exportParts', 'devFeed']) {
    assert.deepEqual(await kitchen.all(collection), []);
  }
  const again = await asha.call('requestDeletion');
  assert.equal(again.deletionRequestedAt, THURSDAY, 'Asking again does not restart the 28 days');
});

test('a new sign-in within 28 days keeps the account with its credits, and an old one cannot', async (t) => {
  const { kitchen, asha } = await openWithSchedule();
  const { auth } = kitchen;
  const revoke = t.mock.method(auth, 'revokeRefreshTokens');
  await asha.call('requestDeletion');
  assert.deepEqual(revoke.mock.calls[0].arguments, [asha.uid]);

  const validSince = Date.parse((await auth.getUser(asha.uid)).tokensValidAfterTime) / 1000;
  const signedInAt = (time) => callerWith(kitchen.backend, { ...tokenOf(asha), auth_time: time });
  await assert.rejects(signedInAt(validSince - 1)('keepAccount'), { reason: 'signed-out' });
  await kitchen.setClock('2027-02-04', '11:30');
  await kitchen.runJobs('removeAccounts');
  await Promise.all([1, 2].map(() => signedInAt(validSince)('keepAccount')));

  await kitchen.setClock('2027-02-08', '02:30');
  await kitchen.runJobs('removeAccounts');
  assert.deepEqual(await kitchen.all('dataRequests'), []);
  assert.equal((await asha.schedule()).creditsLeft, 14);
  await assertBooksBalance(kitchen);
});

test('leaving and coming back is no way to skip after the cutoff', async () => {
  const { kitchen, asha } = await openWithSchedule();
  await kitchen.setClock(FRIDAY, '09:00');
  await asha.call('requestDeletion');
  await asha.call('keepAccount');
  assert.equal(creditFateInWords(await asha.on(FRIDAY)), '1 credit was used');
  assert.equal(await asha.creditsLeft(), 19);

  await asha.extra('2027-01-12');
  assert.equal(await asha.creditsLeft(), 18, 'Nor does a later booking bring the credit back');
  await assertBooksBalance(kitchen);
});

test("a past day's delivery that the kitchen never sent is made good, not forfeited", async () => {
  const { kitchen, asha } = await openWithSchedule();
  await kitchen.setClock('2027-01-09', '09:00');
  assert.equal((await asha.call('previewDeletion')).credits, 20);
  await asha.call('requestDeletion');
  await asha.call('keepAccount');
  assert.equal((await asha.on(FRIDAY)).cancelReason, 'never_sent');
  assert.equal(await asha.creditsLeft(), 20);
  await assertBooksBalance(kitchen);
});

test("a removal deletes the rider's position on a drop that it cancels", async () => {
  const { kitchen, asha, order: neverEnded, sendOut } = await openFriday();
  await sendOut([neverEnded]);
  await kitchen.store.set('riderLocations', neverEnded.id, { lat: 23, lng: 72.5 });
  await asha.call('requestDeletion');
  await kitchen.setClock('2027-02-06', '02:30');
  await kitchen.runJobs('removeAccounts');
  assert.deepEqual(await kitchen.all('riderLocations'), []);
});

test('a sign-in that never got a profile is removed after 28 days, unless it was invited', async () => {
  const kitchen = await openKitchen({ catalogue: false });
  const { auth, store, providers } = kitchen;
  const regular = await kitchen.addPerson();
  await auth.createUser({ uid: 'gave-up', phoneNumber: '+919898011111' });
  await auth.createUser({ uid: 'invited', phoneNumber: '+919898022222' });
  await store.set('staffInvites', 'invited', { phone: '+919898022222', role: 'rider' });

  // Auth stamps its records by the real clock.
  async function leftAfter(days) {
    await providers.clock.set(Date.now() + days * DAY);
    await kitchen.runJobs('removeAccounts');
    return (await auth.listUsers()).users.map(({ uid }) => uid).sort();
  }
  assert.deepEqual(await leftAfter(27), ['gave-up', 'invited', regular.uid]);
  assert.deepEqual(await leftAfter(29), ['invited', regular.uid]);
});

test('after 28 days it cannot be kept, and a removal that breaks off is finished by the next run', async () => {
  const { kitchen, asha } = await openWithSchedule();
  await asha.call('requestDeletion');
  await kitchen.setClock('2027-02-04', '11:31');
  await assert.rejects(asha.call('keepAccount'), { reason: 'too-late' });

  for (const nth of [1, 4, 5]) {
    const broken = await runJobs(failingOnce(kitchen.backend, 'batch', nth), ['removeAccounts']);
    assert.deepEqual(broken.removeAccounts, { done: 0, failed: 1 });
  }
  await kitchen.setClock('2027-02-04', '11:30');
  await assert.rejects(asha.call('keepAccount'), { reason: 'too-late' }, 'Not once it has begun');

  await kitchen.setClock('2027-02-05', '02:30');
  await kitchen.runJobs('removeAccounts');
  assert.deepEqual(mentioning(await everythingIn(kitchen), [asha.uid, asha.phone, '"Asha']), []);
  assert.deepEqual(statusesOf(await kitchen.all('dataRequests')), ['done']);
  await assert.rejects(asha.call('saveProfile', { name: 'Asha' }), { reason: 'signed-out' });
  await assert.rejects(asha.call('requestDeletion'), { reason: 'signed-out' });
  await kitchen.addPerson({ phone: asha.phone });
});

test("a removed customer leaves nothing open that could trip the kitchen's work", async () => {
  const { kitchen, asha, order: neverEnded, sendOut, nirav } = await openFriday();
  await sendOut([neverEnded]);
  await asha.schedule({ startDate: '2027-02-15' });
  await asha.act('skipDelivery', '2027-02-15');
  await asha.call('requestDeletion');
  await kitchen.setClock('2027-02-06', '02:30');
  await kitchen.runJobs();

  assert.deepEqual(new Set(statusesOf(await kitchen.all('deliveries'))), new Set(['cancelled']));
  assert.equal((await nirav.call('retireSlot', { slotId: 'lunch' })).finished, true);
  await assertBooksBalance(kitchen);
});

async function payAfterLeaving() {
  const shop = await openShop();
  const nirav = await addOperator(shop);
  const placed = await order(shop.asha);
  assert.equal((await shop.asha.call('previewDeletion')).openPayments, 1);
  await shop.asha.call('requestDeletion');
  await shop.settle(placed, 'paid');
  await shop.runJobs('settleOpenOrders', 'retryMessages');
  return { shop, nirav, placed };
}

test('money that arrives after the request goes to the kitchen to refund', async () => {
  const { shop, nirav, placed } = await payAfterLeaving();
  const { status, problem, needsReview, amountPaise } = await shop.paymentOf(placed);
  assert.deepEqual([status, problem, needsReview], ['paid', 'account-closed', true]);
  assert.deepEqual(await shop.counts('invoices', 'deliveries', 'notifications'), [1, 0, 0]);
  await nirav.call('voidPass', {
    passId: placed.orderId,
    refundPaise: amountPaise,
    reason: 'Left',
  });
  assert.equal((await shop.paymentOf(placed)).needsReview, false);
});

test('it can still be refunded, with one credit note, once the removal has erased the pass', async () => {
  const { shop, nirav, placed } = await payAfterLeaving();
  const refund = () =>
    nirav.call('settlePaymentReview', { paymentId: placed.orderId, settledAs: 'refunded' });
  await assert.rejects(refund(), { message: 'The customer still has this pass, so void it.' });

  await shop.setClock('2027-02-06', '02:30');
  await shop.runJobs('removeAccounts');
  await Promise.all([refund(), refund()]);
  const { needsReview, refundedPaise, amountPaise } = await shop.paymentOf(placed);
  assert.deepEqual([needsReview, refundedPaise], [false, amountPaise]);
  assert.deepEqual(
    (await shop.all('creditNotes')).map(({ number, totalPaise }) => [number, totalPaise]),
    [['CN/26-27/000001', amountPaise]],
  );
});

test('a rider finishes their trip first, and their waiting drops go back to the kitchen', async () => {
  const { kitchen, order: carried, imran, sendOut, assign } = await openFriday();
  const bina = await addCustomer(kitchen, ['salad-5']);
  const { deliveryId: waiting } = await bina.extra('2027-01-09');
  await sendOut([carried]);
  await assign([{ id: waiting }]);
  assert.match((await imran.call('previewDeletion')).obstacle, /^You have 1 drop on the road/);
  await assert.rejects(imran.call('requestDeletion'), { reason: 'on-a-trip' });

  await imran.call('markDelivered', { deliveryId: carried.id });
  await imran.call('requestDeletion');
  const { status, riderId } = await kitchen.store.get('deliveries', waiting);
  assert.deepEqual([status, riderId], ['scheduled', null]);
  const [{ summary }] = await kitchen.all('staffActions', { staffId: imran.uid });
  assert.match(summary, /1 drop in the kitchen will need another rider/);
  await assert.rejects(imran.call('countMyDrops'), { reason: 'not-allowed' });
});

test('of two operators who leave at once, the last must stay', async () => {
  const kitchen = await openKitchen({ catalogue: false });
  const operators = [await addOperator(kitchen), await addOperator(kitchen, 'Mira Joshi')];
  const outcomes = await Promise.allSettled(operators.map((one) => one.call('requestDeletion')));
  assert.deepEqual(statusesOf(outcomes), ['fulfilled', 'rejected']);

  const last = outcomes.findIndex(({ reason }) => reason?.reason === 'last-operator');
  assert.match((await operators[last].call('previewDeletion')).obstacle, /at least one operator/);
});
