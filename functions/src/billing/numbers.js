import { dateOf } from '../domain/calendar.js';
import {
  creditNoteNumber,
  financialYearOf,
  invoiceNumber,
} from '../domain/billing/invoiceRecord.js';

// A number is taken in the commit that makes its document, so a series has no gaps.
const nextIn = (counters, numberOf) => async (tx, now) => {
  const year = financialYearOf(dateOf(now));
  const last = ((await tx.peek(counters, year))?.last ?? 0) + 1;
  tx.swap(counters, year, { last });
  return numberOf(year, last);
};

export const takeInvoiceNumber = nextIn('invoiceCounters', invoiceNumber);
export const takeCreditNoteNumber = nextIn('creditNoteCounters', creditNoteNumber);
