import { confirmationInput, orderInput, quoteInput } from '../domain/checkout.js';
import { PDF_FUNCTION } from '../platform/pdf/document.js';
import { confirmPayment } from './confirmation.js';
import { retryInvoices, sendInvoice } from './invoicePdf/send.js';
import { createOrder } from './orders.js';
import { quoteOrder } from './quotes.js';
import { recheckFailedOrders, settleOpenOrders } from './rechecks.js';

const access = ['customer'];

export const calls = {
  quoteOrder: { access, input: quoteInput, run: quoteOrder },
  createOrder: { access, input: orderInput, run: createOrder },
  confirmPayment: { access, input: confirmationInput, run: confirmPayment },
};

export const jobs = {
  settleOpenOrders: { schedule: 'every 2 minutes', run: settleOpenOrders },
  recheckFailedOrders: { schedule: 'every 20 minutes', run: recheckFailedOrders },
  retryInvoices: { schedule: 'every 5 minutes', options: PDF_FUNCTION, run: retryInvoices },
};

export const triggers = {
  sendInvoice: { createdIn: 'invoices', options: PDF_FUNCTION, run: sendInvoice },
};
