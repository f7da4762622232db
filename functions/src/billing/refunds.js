import { voidPass } from '../booking/passes.js';
import { creditNoteRecord, refundProblem } from '../domain/billing/refunds.js';
import { Refusal } from '../domain/refusal.js';
import { counted, rupees } from '../domain/wording.js';
import { recordStaffAction } from '../platform/audit.js';
import { foundFor } from '../platform/found.js';
import { queueMessage } from '../platform/outbox.js';
import { creditNoteContent } from './invoicePdf/content.js';
import { taxDocumentPdf } from './invoicePdf/layout.js';
import { takeCreditNoteNumber } from './numbers.js';

function buildResult({ paymentId, number, totalPaise }, { spentCredits }) {
  const usage = spentCredits ? `, except ${counted(spentCredits, 'meal')} past the cutoff` : '';
  return {
    creditNoteId: paymentId,
    message: `Voided${usage}. Credit note ${number} records ${rupees(totalPaise)} returned.`,
  };
}

function notifyCustomer(tx, now, note, { cancelledDates, warnings }) {
  const { userId, paymentId, item, totalPaise } = note;
  const cancelled = counted(cancelledDates.length, 'delivery was', 'deliveries were');
  const sentences = [
    totalPaise ? `We have returned ${rupees(totalPaise)}.` : 'It was free, so no money is due.',
    cancelledDates.length > 0 && `${cancelled} cancelled with it.`,
    ...warnings,
    'The credit note is in your Wallet.',
  ];
  queueMessage(tx, now, {
    key: `refund_${paymentId}`,
    userId,
    kind: 'account',
    title: `Your ${item.name} pass is refunded`,
    body: sentences.filter(Boolean).join(' '),
    link: `credit-notes/${paymentId}`,
  });
}

/** The transaction must have peeked at the note's place, and found it empty. */
export async function issueCreditNote(tx, now, invoice, refund) {
  const number = await takeCreditNoteNumber(tx, now);
  const note = creditNoteRecord({ ...refund, invoice, number, issuedAt: now });
  tx.swap('creditNotes', invoice.paymentId, note);
  return note;
}

/** Ends a pass and records the money that the operator has sent back. */
export const voidAndRefund = (ctx, { passId, evenIfUsed, ...refund }) =>
  ctx.store.transact(async (tx) => {
    const { caller, now } = ctx;
    const { userId, paymentId, name } = foundFor(caller, await tx.peek('passes', passId), 'pass');
    const report = await voidPass(ctx, tx, { userId, passId, evenIfUsed });
    const [first, invoice] = await Promise.all([
      tx.peek('creditNotes', paymentId),
      tx.peek('invoices', paymentId),
    ]);
    if (first?.totalPaise === refund.refundPaise) return buildResult(first, report);
    if (first) {
      const message = `This pass is already void, with ${rupees(first.totalPaise)} returned.`;
      throw new Refusal('voided', message);
    }
    const problem = refundProblem(refund.refundPaise, invoice.totalPaise);
    if (problem) throw new Refusal('bad-input', problem, { field: 'refundPaise' });

    const note = await issueCreditNote(tx, now, invoice, refund);
    tx.update('payments', paymentId, { refundedPaise: note.totalPaise, needsReview: false });
    notifyCustomer(tx, now, note, report);
    recordStaffAction(tx, ctx, {
      action: 'voidPass',
      summary: `Voided ${name} and returned ${rupees(note.totalPaise)} (${note.number}): ${note.reason}`,
      customerId: userId,
    });
    return buildResult(note, report);
  });

/** The record is frozen, so its page is drawn when asked for and never stored. */
export async function getCreditNotePdf({ store, caller }, { creditNoteId }) {
  const creditNote = foundFor(caller, await store.get('creditNotes', creditNoteId), 'credit note');
  const pdf = await taxDocumentPdf(creditNoteContent(creditNote));
  return { creditNote, base64: pdf.toString('base64') };
}
