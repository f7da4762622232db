import assert from 'node:assert/strict';
import { test } from 'node:test';
import { purchaseInWords } from '#domain/billing/purchaseWords';
import { buyPass } from '../../dev/seed/purchases.js';
import { addCustomer } from '../support/booking.js';
import { openKitchen } from '../support/kitchen.js';
import { assertBooksBalance } from '../support/ledger.js';
import { readPdf } from '../support/pdf.js';
import { addOperator, payTwice, payWrongly } from '../support/people.js';
import { assertSalesBalance } from '../support/sales.js';
import { letDown } from '../support/wallet.js';

async function openDesk() {
  const kitchen = await openKitchen();
  const [nirav, asha] = [await addOperator(kitchen), await addCustomer(kitchen)];
  return {
    kitchen,
    nirav,
    asha,
    buy: async (person = asha) => (await buyPass(kitchen, person, 'salad-20')).passId,
    refund: (passId, more) =>
      nirav.call('voidPass', { passId, refundPaise: '₹3,380', reason: 'Moved away', ...more }),
    settle: (paymentId, settledAs) => nirav.call('settlePaymentReview', { paymentId, settledAs }),
    each: async (collection, field, equals) =>
      (await kitchen.all(collection, equals)).map((record) => record[field]).sort(),
  };
}

test('voiding twice ends the pass and its bookings once, with one credit note and one message', async () => {
  const { kitchen, asha, buy, refund, each } = await openDesk();
  const passId = await buy();
  await asha.schedule();
  await Promise.all([refund(passId), refund(passId)]);
  await assert.rejects(refund(passId, { refundPaise: '100' }), {
    message: 'This pass is already void, with ₹3,380 returned.',
  });

  assert.deepEqual(await each('creditNotes', 'number'), ['CN/26-27/000001']);
  for (const figure of ['totalPaise', 'taxablePaise', 'cgstPaise', 'sgstPaise']) {
    assert.deepEqual(await each('creditNotes', figure), await each('invoices', figure));
  }
  assert.deepEqual(await each('outbox', 'body', { link: `credit-notes/${passId}` }), [
    'We have returned ₹3,380. 6 deliveries were cancelled with it. The credit note is in your Wallet.',
  ]);
  assert.deepEqual(await each('staffActions', 'action'), ['voidPass']);
  assert.equal(await asha.creditsLeft(), 0);
  assert.equal(purchaseInWords(await kitchen.store.get('payments', passId)).state, 'refunded');
  await assertBooksBalance(kitchen);
});

test('a refund sent before a cutoff is recorded after it, with evenIfUsed', async () => {
  const { kitchen, asha, buy, refund, each } = await openDesk();
  const passId = await buy();
  await asha.schedule();
  await kitchen.setClock('2027-01-08', '00:31');

  const expected =
    'Voided, except 1 meal past the cutoff. Credit note CN/26-27/000001 records ₹3,380 returned.';
  assert.equal((await refund(passId, { evenIfUsed: true })).message, expected);
  assert.equal((await refund(passId, { evenIfUsed: true })).message, expected);
  assert.deepEqual(await each('outbox', 'body', { link: `credit-notes/${passId}` }), [
    'We have returned ₹3,380. 5 deliveries were cancelled with it. The cutoff has passed for Fri 8 Jan, so that still comes. The credit note is in your Wallet.',
  ]);
  await assertBooksBalance(kitchen);
  await assertSalesBalance(kitchen);
});

test('a refused void changes nothing and takes no number', async () => {
  const { kitchen, asha, buy, refund, each } = await openDesk();
  const passId = await buy();
  await asha.schedule();
  await assert.rejects(refund(passId, { refundPaise: '3380.01' }), /They paid ₹3,380/);
  await assert.rejects(refund(passId, { refundPaise: '0' }), /amount that you returned/);
  await assert.rejects(refund(passId, { refundPaise: '-5' }), { reason: 'bad-input' });
  await assert.rejects(refund(passId, { reason: '' }), { message: 'Enter a reason' });
  await assert.rejects(refund('unknown'), { reason: 'not-found' });
  await kitchen.setClock('2027-01-08', '00:30');
  await assert.rejects(refund(passId), { reason: 'pass-used' });
  assert.equal(await asha.creditsLeft(), 14);

  await letDown(asha, '2027-01-08');
  const [gift] = await asha.passes({ isMakeGood: true });
  await assert.rejects(refund(gift.id), { reason: 'not-sold' });
  assert.deepEqual(await each('creditNoteCounters', 'last'), []);
  await assertBooksBalance(kitchen);
});

test('credit notes issued together have consecutive numbers, which restart on 1 April', async () => {
  const { kitchen, buy, refund, each } = await openDesk();
  const [last, ...passIds] = await Promise.all(
    [1, 2, 3, 4].map(async () => buy(await kitchen.addPerson())),
  );
  await kitchen.setClock('2027-03-31', '23:59');
  await kitchen.runJobs('expirePasses');
  await Promise.all(passIds.map((passId) => refund(passId)));
  await kitchen.setClock('2027-04-01', '00:00');
  await refund(last);
  assert.deepEqual(await each('creditNotes', 'number'), [
    'CN/26-27/000001',
    'CN/26-27/000002',
    'CN/26-27/000003',
    'CN/27-28/000001',
  ]);
  await assertBooksBalance(kitchen);
});

test("a credit note keeps its invoice's rate, and opens for its customer and the kitchen alone", async () => {
  const { kitchen, nirav, asha, buy, refund } = await openDesk();
  const creditNoteId = await buy();
  await kitchen.store.update('settings', 'business', { gstPercent: 18 });
  await kitchen.setClock('2027-01-09', '10:00');
  await refund(creditNoteId, { refundPaise: '2,100', reference: 'UTR 4471' });

  const { base64 } = await asha.call('getCreditNotePdf', { creditNoteId });
  const { text, pages } = await readPdf(Buffer.from(base64, 'base64'));
  assert.equal(pages.length, 1);
  assert.match(text, /CN\/26-27\/000001 Credit note date 9 Jan 2027/);
  assert.match(text, /Moved away.*KT\/26-27\/000001 of 7 Jan 2027.*UTR 4471/);
  assert.match(
    text,
    /₹2,000\.00 CGST at 2\.5% ₹50\.00 SGST at 2\.5% ₹50\.00 Total returned ₹2,100/,
  );
  assert.equal((await nirav.call('getCreditNotePdf', { creditNoteId })).base64, base64);
  const bina = await kitchen.addPerson();
  await assert.rejects(bina.call('getCreditNotePdf', { creditNoteId }), { reason: 'not-found' });
});

test('a double payment is settled by a void, or by leaving the pass', async () => {
  const { kitchen, asha, refund, settle, each } = await openDesk();
  const bina = await addCustomer(kitchen);
  const [ashas, binas] = [await payTwice(kitchen, asha), await payTwice(kitchen, bina)];
  await assert.rejects(settle(ashas, 'returned'), { reason: 'bad-input' });
  await refund(ashas);
  await assert.rejects(settle(ashas, 'kept'), { reason: 'settled' });
  await settle(binas, 'kept');
  assert.deepEqual(await each('payments', 'id', { needsReview: true }), []);
  assert.deepEqual([await asha.creditsLeft(), await bina.creditsLeft()], [20, 40]);
  await assertBooksBalance(kitchen);
});

test('a wrong amount is returned, or squared for its pass, and stays settled', async () => {
  const { kitchen, asha, settle, each } = await openDesk();
  const bina = await addCustomer(kitchen);
  const short = await payWrongly(kitchen, asha, 33800);
  const over = await payWrongly(kitchen, bina, 340000);
  await kitchen.store.update('users', asha.uid, { deletionRequestedAt: 1 });
  await assert.rejects(settle(short, 'completed'), { reason: 'leaving' });
  await Promise.all([1, 2].flatMap(() => [settle(short, 'returned'), settle(over, 'completed')]));
  await assert.rejects(settle(over, 'returned'), { reason: 'settled' });
  await kitchen.runJobs('recheckFailedOrders');

  assert.deepEqual(await each('payments', 'id', { needsReview: true }), []);
  assert.deepEqual([await asha.creditsLeft(), await bina.creditsLeft()], [0, 20]);
  assert.deepEqual(await each('invoices', 'totalPaise'), [338000]);
  assert.deepEqual(await each('staffActions', 'summary'), [
    'Returned ₹20 and gave the Salad 20 pass',
    'Returned ₹338, a wrong amount for Salad 20',
  ]);
  const titles = await each('outbox', 'title');
  assert.deepEqual(
    titles.filter((title) => title.includes('returned')),
    ['We have returned ₹20', 'We have returned ₹338'],
  );
  await assertBooksBalance(kitchen);
});
