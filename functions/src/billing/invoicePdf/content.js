// What an invoice or a credit note says, from its frozen record alone. `layout.js` sets it on the page.
import { amountInWords } from '../../domain/billing/amountInWords.js';
import { BOWL_NAMES } from '../../domain/bowls.js';
import { dateOf } from '../../domain/calendar.js';
import { phoneInWords } from '../../domain/accounts/phone.js';
import { counted, fullDate, rupees } from '../../domain/wording.js';
import { toPrintableName } from '../../platform/pdf/fonts.js';

const toThePaisa = (paise) => `${rupees(paise)}${paise % 100 ? '' : '.00'}`;
const present = (...lines) => lines.filter(Boolean);

const sellerOf = ({ name, address, gstin, fssai }) => ({
  heading: 'Sold by',
  name,
  lines: [address],
  numbers: [`GSTIN ${gstin}`, `FSSAI licence ${fssai}`],
});

const buyerOf = ({ name, companyName, address, phone, email, gstin }) => ({
  heading: 'Billed to',
  name: companyName ?? toPrintableName(name),
  lines: present(companyName && name, address, phone && phoneInWords(phone), email),
  numbers: present(gstin && `GSTIN ${gstin}`),
});

function rowsOf({ item, sac, pricePaise, discountPaise, couponCode }) {
  const { one, many } = BOWL_NAMES[item.type];
  const pass = {
    name: item.name,
    detail: `Meal pass for ${counted(item.meals, one, many)}, valid for ${counted(item.validityDays, 'day')}`,
    figures: [sac, 1, toThePaisa(pricePaise)],
  };
  const discount = {
    name: 'Discount',
    detail: `Coupon ${couponCode}`,
    figures: ['', '', toThePaisa(-discountPaise)],
  };
  return present(pass, discountPaise > 0 && discount);
}

const dayOf = ({ issuedAt }) => fullDate(dateOf(issuedAt));

const contentOf = (document, kind) => ({
  number: document.number,
  issuedAt: document.issuedAt,
  facts: [
    [`${kind} number`, document.number],
    [`${kind} date`, dayOf(document)],
    ['Place of supply', `${document.placeOfSupply.state} (${document.placeOfSupply.code})`],
    ['Reverse charge', document.reverseCharge ? 'Yes' : 'No'],
  ],
  seller: sellerOf(document.seller),
  buyer: buyerOf(document.buyer),
  sums: [
    ['Taxable value', toThePaisa(document.taxablePaise)],
    [`CGST at ${document.gstPercent / 2}%`, toThePaisa(document.cgstPaise)],
    [`SGST at ${document.gstPercent / 2}%`, toThePaisa(document.sgstPaise)],
  ],
});

export const invoiceContent = (invoice) => ({
  ...contentOf(invoice, 'Invoice'),
  title: 'Tax invoice',
  rows: rowsOf(invoice),
  total: ['Total paid', toThePaisa(invoice.totalPaise)],
  notes: [
    ['Amount in words', amountInWords(invoice.totalPaise)],
    ['Payment reference', invoice.paymentId],
  ],
});

export function creditNoteContent(note) {
  const { invoice, item, sac, reason, reference, totalPaise } = note;
  return {
    ...contentOf(note, 'Credit note'),
    title: 'Credit note',
    rows: [
      { name: `Refund of ${item.name}`, detail: reason, figures: [sac, 1, toThePaisa(totalPaise)] },
    ],
    total: ['Total returned', toThePaisa(totalPaise)],
    notes: present(
      ['Against invoice', `${invoice.number} of ${dayOf(invoice)}`],
      ['Paid on that invoice', toThePaisa(invoice.totalPaise)],
      ['Amount returned, in words', amountInWords(totalPaise)],
      reference && ['Refund reference', reference],
    ),
  };
}
