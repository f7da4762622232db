import { taxIn } from './tax.js';

const PLACE_OF_SUPPLY = { state: 'Gujarat', code: '24' };

/** "26-27" for any date from 1 April 2026 to 31 March 2027. */
export function financialYearOf(date) {
  const first = Number(date.slice(0, 4)) - (date.slice(5) < '04-01' ? 1 : 0);
  return [first, first + 1].map((year) => String(year).slice(2)).join('-');
}

const numberIn = (series) => (financialYear, serial) =>
  `${series}/${financialYear}/${String(serial).padStart(6, '0')}`;

export const invoiceNumber = numberIn('KT');
export const creditNoteNumber = numberIn('CN');

/** Whether the business settings, which may be null, hold all that an invoice must state. */
export const canInvoice = (business) =>
  ['name', 'address', 'gstin', 'fssai', 'sac'].every((field) => business?.[field]) &&
  Number.isFinite(business.gstPercent);

/** Copies all that the invoice states, so that no later edit changes it. `address` may be null. */
export function invoiceRecord({ payment, number, business, user, address }) {
  const { pricePaise, ...item } = payment.product;
  return {
    userId: payment.userId,
    paymentId: payment.id,
    number,
    issuedAt: payment.paidAt,
    seller: {
      name: business.name,
      address: business.address,
      gstin: business.gstin,
      fssai: business.fssai,
    },
    buyer: {
      name: user.name,
      phone: user.phone,
      email: user.email,
      address: address && `${address.line1}, ${address.area}, Ahmedabad ${address.pincode}`,
      companyName: payment.companyName,
      gstin: payment.gstin,
    },
    item,
    sac: business.sac,
    placeOfSupply: PLACE_OF_SUPPLY,
    reverseCharge: false,
    pricePaise,
    discountPaise: payment.discountPaise,
    couponCode: payment.couponCode,
    totalPaise: payment.amountPaise,
    gstPercent: business.gstPercent,
    ...taxIn(payment.amountPaise, business.gstPercent),
    pdfUrl: `invoiceFiles/${payment.invoiceId}`,
    sentAt: null,
  };
}
