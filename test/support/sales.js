// The invariants of money, worked out from the raw records and not with the code that keeps them.
import assert from 'node:assert/strict';

const COLLECTIONS = [
  ...['users', 'passes', 'coupons', 'payments'],
  ...['invoices', 'invoiceCounters', 'creditNotes', 'creditNoteCounters'],
];

const sorted = (records, describe) => records.map(describe).sort();

function assertHasNoGap(series, documents, counters) {
  const given = counters.flatMap(({ id: year, last }) =>
    Array.from({ length: last }, (_, i) => `${series}/${year}/${String(i + 1).padStart(6, '0')}`),
  );
  const numbers = sorted(documents, ({ number }) => number);
  assert.deepEqual(numbers, given.sort(), `The ${series} numbers have a gap or a repeat`);
}

/** Fails unless payments, passes, invoices, credit notes and coupons all tell the same story. */
export async function assertSalesBalance(kitchen) {
  const [users, passes, coupons, payments, invoices, invoiceCounters, notes, noteCounters] =
    await Promise.all(COLLECTIONS.map((name) => kitchen.all(name)));
  // A removed account takes its passes with it, and leaves its tax records.
  const isKept = ({ userId }) => users.some(({ id }) => id === userId);
  const paid = payments.filter(({ status }) => status === 'paid');
  const sold = passes.filter(({ isMakeGood }) => !isMakeGood);
  const voided = sold.filter(({ voidedAt }) => voidedAt);

  assert.deepEqual(
    sorted(sold, (pass) => `${pass.paymentId} ${pass.userId} ${pass.creditsTotal}`),
    sorted(paid.filter(isKept), ({ id, userId, product }) => `${id} ${userId} ${product.meals}`),
    'Each paid payment must have one pass',
  );
  assert.deepEqual(
    sorted(invoices, ({ paymentId, totalPaise }) => `${paymentId} ${totalPaise}`),
    sorted(paid, ({ id, amountPaise }) => `${id} ${amountPaise}`),
    'Each paid payment must have one invoice',
  );
  assert.deepEqual(
    sorted(notes.filter(isKept), ({ paymentId }) => paymentId),
    sorted(voided, ({ paymentId }) => paymentId),
    'Each voided pass must have one credit note',
  );
  assertHasNoGap('KT', invoices, invoiceCounters);
  assertHasNoGap('CN', notes, noteCounters);

  for (const { number, taxablePaise, cgstPaise, sgstPaise, totalPaise } of [
    ...invoices,
    ...notes,
  ]) {
    assert.equal(taxablePaise + cgstPaise + sgstPaise, totalPaise, `${number} doesn't add up`);
  }
  for (const { code, held, used } of coupons) {
    const orders = payments.filter(({ couponCode }) => couponCode === code);
    const counts = ['created', 'paid'].map((one) => orders.filter((o) => o.status === one).length);
    assert.deepEqual([held, used], counts, `${code} miscounts its orders`);
  }
}
