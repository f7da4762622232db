// This runs after the purchase is committed, so nothing here can undo one.
import { DAY, MINUTE } from '../../domain/calendar.js';
import { sweep } from '../../platform/sweep.js';
import { invoiceContent } from './content.js';
import { taxDocumentPdf } from './layout.js';
import { invoiceMail } from './mail.js';

// Longer than an attempt can last, so that two never overlap.
const SHORTEST_WAIT = 5 * MINUTE;
const KEEP_MAILING_FOR = 7 * DAY;

/** Each wait is as long as all those before it together. */
const isDue = ({ sentAt, triedAt, issuedAt }, now) =>
  !sentAt && (!triedAt || now - triedAt >= Math.max(SHORTEST_WAIT, triedAt - issuedAt));

/** Triggers can repeat, and can meet the job. Only the run that gets the invoice here goes on. */
const claim = ({ store, now }, invoiceId) =>
  store.transact(async (tx) => {
    const invoice = await tx.peek('invoices', invoiceId);
    if (!invoice || !isDue(invoice, now)) return null;
    tx.swap('invoices', invoiceId, { triedAt: now });
    return invoice;
  });

async function storedPdf({ store, now }, invoice) {
  const stored = await store.get('invoiceFiles', invoice.id);
  if (stored) return stored.base64;
  const base64 = (await taxDocumentPdf(invoiceContent(invoice))).toString('base64');
  await store.batch((batch) => {
    batch.set('invoiceFiles', invoice.id, { userId: invoice.userId, base64 });
    batch.update('invoices', invoice.id, { pdfAt: now });
  });
  return base64;
}

async function wantsMail({ store, now }, { buyer, issuedAt, userId }) {
  if (!buyer.email || now - issuedAt > KEEP_MAILING_FOR) return false;
  const user = await store.get('users', userId);
  return Boolean(user) && !user.deletionRequestedAt;
}

/** Makes and stores an invoice's PDF, and e-mails it if the buyer gave an address. */
export async function sendInvoice(ctx, invoiceId) {
  const { store, providers, now } = ctx;
  const invoice = await claim(ctx, invoiceId);
  if (!invoice) return;
  const base64 = await storedPdf(ctx, invoice);
  const mailed = await wantsMail(ctx, invoice);
  if (mailed) await providers.mail.send(invoiceMail(invoice, base64));
  await store.update('invoices', invoiceId, { sentAt: now, mailed });
}

export function retryInvoices(ctx) {
  const query = ctx.store.query('invoices').where('sentAt', '==', null);
  return sweep(ctx.store, { name: 'retryInvoices', query, concurrency: 4 }, ({ id }) =>
    sendInvoice(ctx, id),
  );
}
