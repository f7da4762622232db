// What an invoice says, from its frozen record alone. `layout.js` sets it on the page.
import { amountInWords } from '../../domain/amountInWords.js';
import { BOWL_NAMES } from '../../domain/bowls.js';
import { dateOf } from '../../domain/calendar.js';
import { phoneInWords } from '../../domain/phone.js';
import { counted, fullDate, rupees } from '../../domain/wording.js';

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
  name: companyName ?? name,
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

export const invoiceContent = (invoice) => ({
  title: 'Tax invoice',
  number: invoice.number,
  issuedAt: invoice.issuedAt,
  facts: [
    ['Invoice number', invoice.number],
    ['Invoice date', fullDate(dateOf(invoice.issuedAt))],
    ['Place of supply', `${invoice.placeOfSupply.state} (${invoice.placeOfSupply.code})`],
    ['Reverse charge', invoice.reverseCharge ? 'Yes' : 'No'],
  ],
  seller: sellerOf(invoice.seller),
  buyer: buyerOf(invoice.buyer),
  rows: rowsOf(invoice),
  sums: [
    ['Taxable value', toThePaisa(invoice.taxablePaise)],
    [`CGST at ${invoice.gstPercent / 2}%`, toThePaisa(invoice.cgstPaise)],
    [`SGST at ${invoice.gstPercent / 2}%`, toThePaisa(invoice.sgstPaise)],
  ],
  total: ['Total paid', toThePaisa(invoice.totalPaise)],
  notes: [
    ['Amount in words', amountInWords(invoice.totalPaise)],
    ['Payment reference', invoice.paymentId],
  ],
});
