import { confirmationInput, orderInput, quoteInput } from '../domain/billing/checkout.js';
import { creditNoteInput, settlementInput, voidInput } from '../domain/billing/refunds.js';
import { monthInput } from '../domain/billing/sales.js';
import { PDF_FUNCTION } from '../platform/pdf/document.js';
import { confirmPayment } from './confirmation.js';
import { retryInvoices, sendInvoice } from './invoicePdf/send.js';
import { createOrder } from './orders.js';
import { quoteOrder } from './quotes.js';
import { recheckFailedOrders, settleOpenOrders } from './rechecks.js';
import { getCreditNotePdf, voidAndRefund } from './refunds.js';
import { getSales, getSalesRegister } from './register.js';
import { settlePaymentReview } from './reviews.js';

const customer = ['customer'];
const kitchen = ['kitchen'];

export const calls = {
  quoteOrder: { access: customer, input: quoteInput, run: quoteOrder },
  createOrder: { access: customer, input: orderInput, run: createOrder },
  confirmPayment: { access: customer, input: confirmationInput, run: confirmPayment },
  voidPass: { access: kitchen, input: voidInput, run: voidAndRefund },
  settlePaymentReview: { access: kitchen, input: settlementInput, run: settlePaymentReview },
  getSales: { access: kitchen, input: monthInput, run: getSales },
  getSalesRegister: { access: kitchen, input: monthInput, run: getSalesRegister },
  getCreditNotePdf: {
    access: [...customer, ...kitchen],
    input: creditNoteInput,
    options: PDF_FUNCTION,
    run: getCreditNotePdf,
  },
};

export const jobs = {
  settleOpenOrders: { schedule: 'every 2 minutes', run: settleOpenOrders },
  recheckFailedOrders: { schedule: 'every 20 minutes', run: recheckFailedOrders },
  retryInvoices: { schedule: 'every 5 minutes', options: PDF_FUNCTION, run: retryInvoices },
};

export const triggers = {
  sendInvoice: { createdIn: 'invoices', options: PDF_FUNCTION, run: sendInvoice },
};
