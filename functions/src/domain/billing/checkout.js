import * as v from 'valibot';
import { couponCode } from './coupons.js';
import { form, id, optional, requestId, text, wholeNumber } from '../fields.js';
import { gstin } from './gstin.js';

/** How long an order that nobody pays stays open, holding its coupon use. */
export const IDLE_MINUTES = 30;
/** How long late money is looked for. */
export const RECHECK_DAYS = 3;

const productId = id('Choose a pass');
const orderId = id("We couldn't find that order");

const withCompany = (entries) =>
  v.pipe(
    form({
      ...entries,
      companyName: optional(text('the company name', 100)),
      gstin: optional(gstin),
    }),
    v.forward(
      v.check(
        (input) => !input.gstin || Boolean(input.companyName),
        'Enter the company that this GSTIN belongs to',
      ),
      ['companyName'],
    ),
  );

export const couponForm = form({ couponCode: optional(couponCode) });
export const companyForm = withCompany({});

export const quoteInput = form({ productId, couponCode });

export const orderInput = withCompany({
  productId,
  couponCode: optional(couponCode),
  requestId,
  shownPaise: optional(wholeNumber(0, Number.MAX_SAFE_INTEGER, 'That total is not an amount')),
  retryOf: optional(orderId),
});

export const confirmationInput = form({
  orderId,
  gaveUp: v.optional(v.boolean('Say whether the payment was given up'), false),
});
