import * as v from 'valibot';
import { form, id, line, optional, text, typedRupees } from '../fields.js';
import { passId } from '../support/support.js';
import { taxIn } from './tax.js';
import { rupees } from '../wording.js';

const TEN_LAKH_RUPEES = 100_000_000;

/** Each way to settle a payment under review, bar voiding its pass, with the problem that it suits. */
export const SETTLEMENTS = {
  kept: ['paid-twice', 'account-closed'],
  refunded: ['paid-twice', 'account-closed'],
  returned: ['wrong-amount'],
  completed: ['wrong-amount'],
};

export const settlementInput = form({
  paymentId: id('Choose a payment'),
  settledAs: v.picklist(Object.keys(SETTLEMENTS), 'Choose how it was settled'),
});

export const voidInput = form({
  passId,
  refundPaise: typedRupees('the amount', { min: 0, max: TEN_LAKH_RUPEES }),
  reason: text('a reason', 120),
  reference: optional(line('the reference', 40)),
  evenIfUsed: v.nullish(v.boolean('Answer yes or no'), false),
});

export const creditNoteInput = form({ creditNoteId: id('Choose a credit note') });

/** Why this much can't be returned on a pass that cost `paidPaise`, or null. */
export function refundProblem(refundPaise, paidPaise) {
  if (refundPaise > paidPaise) return `They paid ${rupees(paidPaise)}, so return no more than that`;
  return refundPaise === 0 && paidPaise > 0 ? 'Enter the amount that you returned' : null;
}

/** The share of `paidPaise` that bought the unspent credits, rounded up for the customer. */
export const getUnusedPaise = ({ paidPaise, creditsTotal }, spentCredits) =>
  Math.ceil((paidPaise * (creditsTotal - spentCredits)) / creditsTotal);

/** Reverses `refundPaise` of an invoice, at the invoice's own rate and between its own parties. */
export function creditNoteRecord({ invoice, number, issuedAt, refundPaise, reason, reference }) {
  const { userId, paymentId, seller, buyer, item, sac, placeOfSupply, gstPercent } = invoice;
  return {
    userId,
    paymentId,
    number,
    issuedAt,
    invoice: { number: invoice.number, issuedAt: invoice.issuedAt, totalPaise: invoice.totalPaise },
    seller,
    buyer,
    item,
    sac,
    placeOfSupply,
    reverseCharge: invoice.reverseCharge,
    reason,
    reference,
    totalPaise: refundPaise,
    gstPercent,
    ...taxIn(refundPaise, gstPercent),
  };
}
