import { stringify } from 'csv-stringify/sync';
import { dateOf, instantOf } from '../domain/calendar.js';
import { firstDayOf, monthAfter, salesSummary } from '../domain/billing/sales.js';

const startOf = (month) => new Date(instantOf(firstDayOf(month)));

async function documentsOf(store, month) {
  async function issuedIn(collection) {
    const since = store.query(collection).where('issuedAt', '>=', startOf(month));
    const documents = await store.find(since.where('issuedAt', '<', startOf(monthAfter(month))));
    return documents.sort((a, b) => a.number.localeCompare(b.number));
  }
  const [invoices, creditNotes] = await Promise.all(['invoices', 'creditNotes'].map(issuedIn));
  return { invoices, creditNotes };
}

export async function getSales({ store, now }, { month }) {
  const documents = await documentsOf(store, month);
  return { ...salesSummary(month, documents, dateOf(now)), creditNotes: documents.creditNotes };
}

const isCreditNote = (document) => Boolean(document.invoice);

const signedRupees = (figure) => (document) =>
  (isCreditNote(document) ? -document[figure] : document[figure]) / 100;

// A spreadsheet would read "007" as a number and "24/7" as a date.
const asText = (typed) => (!typed || /\p{L}/u.test(typed) ? typed : `'${typed}`);

// Each has a word before it, since a coupon such as DEC25 would turn into a date on its own.
const remarksOn = ({ paymentId, couponCode, reason, reference }) =>
  Object.entries({ Payment: paymentId, Coupon: couponCode, Refund: reference, Reason: reason })
    .flatMap(([label, value]) => (value ? `${label}: ${value}` : []))
    .join('. ');

const COLUMNS = {
  Date: ({ issuedAt }) => dateOf(issuedAt),
  Document: (document) => (isCreditNote(document) ? 'Credit note' : 'Invoice'),
  Number: ({ number }) => number,
  'Original invoice': ({ invoice }) => invoice?.number,
  'Original date': ({ invoice }) => invoice && dateOf(invoice.issuedAt),
  Customer: ({ buyer }) => asText(buyer.name),
  Company: ({ buyer }) => asText(buyer.companyName),
  GSTIN: ({ buyer }) => buyer.gstin,
  Supply: ({ buyer }) => (buyer.gstin ? 'B2B' : 'B2C'),
  'Place of supply': ({ placeOfSupply }) => `${placeOfSupply.code}-${placeOfSupply.state}`,
  Pass: ({ item }) => asText(item.name),
  SAC: ({ sac }) => sac,
  'GST rate': ({ gstPercent }) => gstPercent,
  'Taxable value': signedRupees('taxablePaise'),
  CGST: signedRupees('cgstPaise'),
  SGST: signedRupees('sgstPaise'),
  Total: signedRupees('totalPaise'),
  Remarks: remarksOn,
};

/** A month's invoices and then its credit notes, which are negative so that a column sums to the net. */
export async function getSalesRegister({ store }, { month }) {
  const { invoices, creditNotes } = await documentsOf(store, month);
  const rows = [...invoices, ...creditNotes].map((document) =>
    Object.values(COLUMNS).map((cellOf) => cellOf(document)),
  );
  const text = stringify([Object.keys(COLUMNS), ...rows], {
    // Without the mark, Excel doesn't read the file as UTF-8 and garbles Gujarati.
    bom: true,
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: 'windows',
    cast: { number: (figure) => figure.toFixed(2) },
  });
  return { name: `Katori-sales-${month}.csv`, mimeType: 'text/csv', text };
}
